import { coloursOpenTo, type Profile } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { listMembers } from './queries.ts';

export const saveProfile = async (
  writer: Writer,
  { colour, ...secrets }: Profile,
): Promise<void> => {
  const { db, vault, familyId, userId, revision } = writer;
  if (!coloursOpenTo(userId, await listMembers(writer)).includes(colour)) {
    throw invalid('colour', 'Another member already has this color');
  }

  const { id } = await db
    .selectFrom('profiles')
    .select('id')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('profiles')
    .set({ colour, revision, sealed: vault.seal(id, secrets) })
    .where('id', '=', id)
    .execute();
  await announce(writer, 'family.changed', { everyone: true });
};

import { mayRevoke } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { forbidden, Refusal } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';

export const closeInvite = async (
  writer: Pick<Writer, 'db' | 'familyId' | 'revision'>,
  id: string,
  status: 'accepted' | 'declined' | 'revoked',
): Promise<void> => {
  const { db, revision } = writer;
  await db.updateTable('invites').set({ status, revision }).where('id', '=', id).execute();
  await announce(writer, 'family.changed');
};

export const revokeInvite = async (writer: Writer, id: string): Promise<void> => {
  const { createdBy, status } = await writer.db
    .selectFrom('invites')
    .select(['createdBy', 'status'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  if (!mayRevoke(writer, { createdBy })) throw forbidden();
  if (status === 'accepted') {
    const message = 'This invite has already been accepted. The owner can remove the new member.';
    throw new Refusal(409, 'invite_accepted', message);
  }
  if (status === 'pending') await closeInvite(writer, id, 'revoked');
};

import type { Family } from '@twinporch/domain';

import type { Reader, Writer } from '../database/store.ts';
import { notAMember, notFound } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';

type FamilyState = { family: Family; revision: number; accessRevision: number };

export const readFamily = async (
  { db, vault, userId }: Reader,
  id: string,
): Promise<FamilyState> => {
  const row = await db
    .selectFrom('families')
    .innerJoin('memberships as mine', 'mine.familyId', 'families.id')
    .innerJoin('memberships as owner', 'owner.familyId', 'families.id')
    .selectAll('families')
    .select(['mine.accessRevision', 'owner.userId as ownerId'])
    .where('families.id', '=', id)
    .where('mine.userId', '=', userId)
    .where('owner.role', '=', 'owner')
    .executeTakeFirstOrThrow(notAMember);

  const { ownerId, timezone, trialEndsAt, entitlement, revision, accessRevision } = row;
  const family = { id, ...vault.open(row), ownerId, timezone, trialEndsAt, entitlement };
  return { family, revision, accessRevision };
};

type Locked = Pick<Family, 'timezone' | 'entitlement' | 'trialEndsAt'> & { revision: number };

/** Takes the family's lock, as `store.write` does, for work outside row-level security. */
export const raiseRevision = ({ db }: Reader, familyId: string): Promise<Locked> =>
  db
    .updateTable('families')
    .set(row => ({ revision: row('revision', '+', 1) }))
    .where('id', '=', familyId)
    .returning(['revision', 'timezone', 'entitlement', 'trialEndsAt'])
    .executeTakeFirstOrThrow(notFound);

export const renameFamily = async (writer: Writer, name: string): Promise<Family> => {
  const { db, vault, familyId } = writer;
  await db
    .updateTable('families')
    .set({ sealed: vault.seal(familyId, { name }) })
    .where('id', '=', familyId)
    .execute();
  await announce(writer, 'family.changed', { everyone: true });
  return (await readFamily(writer, familyId)).family;
};

export const deleteFamily = async (writer: Writer): Promise<void> => {
  // First, while there are still members to address. The news goes out at the commit.
  await announce(writer, 'family.changed', { everyone: true });
  await writer.db.deleteFrom('families').where('id', '=', writer.familyId).execute();
};

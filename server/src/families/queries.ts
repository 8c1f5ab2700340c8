import { randomUUID } from 'node:crypto';

import { DAY, defaultHousehold, toIso, TRIAL_DAYS } from '@twinporch/domain';
import type { Family, NewFamily } from '@twinporch/domain';

import type { Reader } from '../database/store.ts';
import { notAMember } from '../http/refusal.ts';
import { addMember } from '../members/addMember.ts';

const FIRST_REVISION = 1;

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

/** Runs outside row-level security, because the founder is not yet a member of anything. */
export const foundFamily = async (
  founder: Reader,
  { name, displayName, timezone }: NewFamily,
): Promise<Family> => {
  const id = randomUUID();
  await founder.db
    .insertInto('families')
    .values({
      id,
      timezone,
      trialEndsAt: toIso(founder.now + TRIAL_DAYS * DAY),
      entitlement: 'trial',
      revision: FIRST_REVISION,
      sealed: founder.vault.seal(id, { name }),
    })
    .execute();
  await addMember(
    { ...founder, familyId: id, revision: FIRST_REVISION, timezone, role: 'owner' },
    { displayName, household: defaultHousehold(displayName) },
  );
  return (await readFamily(founder, id)).family;
};

import { randomUUID } from 'node:crypto';

import { DAY, defaultHousehold, toIso, TRIAL_DAYS } from '@twinporch/domain';
import type { Family, NewFamily } from '@twinporch/domain';

import { lockUser } from '../account/lockUser.ts';
import type { Reader } from '../database/store.ts';
import { addMember } from '../members/addMember.ts';
import { readFamily } from './queries.ts';

const FIRST_REVISION = 1;

const foundedEarlier = (
  { db, userId }: Reader,
  clientId: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('families')
    .innerJoin('memberships', 'memberships.familyId', 'families.id')
    .select('families.id')
    .where('memberships.userId', '=', userId)
    .where('families.clientId', '=', clientId)
    .executeTakeFirst();

const insertFamily = async (
  founder: Reader,
  { name, displayName, timezone, clientId }: NewFamily,
): Promise<{ id: string }> => {
  const id = randomUUID();
  await founder.db
    .insertInto('families')
    .values({
      id,
      clientId,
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
  return { id };
};

/** Runs outside row-level security, because the founder is not yet a member of anything. */
export const foundFamily = async (founder: Reader, fields: NewFamily): Promise<Family> => {
  await lockUser(founder);
  const earlier = fields.clientId && (await foundedEarlier(founder, fields.clientId));
  const { id } = earlier || (await insertFamily(founder, fields));
  return (await readFamily(founder, id)).family;
};

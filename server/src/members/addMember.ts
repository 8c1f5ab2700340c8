import { randomUUID } from 'node:crypto';

import { MAX_MEMBERS, MEMBER_COLOURS, toIso, type MemberColour } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { Refusal } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { addAssignments } from './assignChildren.ts';
import { listMembers, type ListedMember } from './queries.ts';
import type { ProfileSecrets } from './tables.ts';

const MAX_FAMILIES = 20;

const checkRoom = async ({ db, userId }: Writer, members: ListedMember[]): Promise<void> => {
  if (members.length >= MAX_MEMBERS) {
    throw new Refusal(409, 'family_full', `A family can have at most ${MAX_MEMBERS} members.`);
  }
  const families = await db
    .selectFrom('memberships')
    .select('familyId')
    .where('userId', '=', userId)
    .execute();
  if (families.length >= MAX_FAMILIES) {
    throw new Refusal(409, 'too_many_families', `You can be in at most ${MAX_FAMILIES} families.`);
  }
};

const firstFreeColour = (members: ListedMember[]): MemberColour => {
  const taken = members.map(member => member.colour);
  return Object.values(MEMBER_COLOURS).find(hue => !taken.includes(hue)) ?? MEMBER_COLOURS.indigo;
};

/** Makes the writer a member in its role. Runs outside row-level security, after `lockUser`. */
export const addMember = async (
  newcomer: Writer,
  profile: ProfileSecrets,
  childIds: string[] = [],
): Promise<void> => {
  const { db, vault, familyId, userId, role, revision, now } = newcomer;
  const members = await listMembers(newcomer);
  await checkRoom(newcomer, members);

  const id = randomUUID();
  const colour = firstFreeColour(members);
  const details = { id, colour, revision, sealed: vault.seal(id, profile) };

  await db
    .insertInto('profiles')
    .values({ ...details, familyId, userId })
    .onConflict(conflict => conflict.columns(['familyId', 'userId']).doUpdateSet(details))
    .execute();
  await db
    .insertInto('memberships')
    .values({ familyId, userId, role, joinedAt: toIso(now), accessRevision: revision })
    .execute();
  await addAssignments(newcomer, userId, childIds);
  await announce(newcomer, 'family.changed', { everyone: true });
};

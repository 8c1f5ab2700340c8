import { randomUUID } from 'node:crypto';

import { MEMBER_COLOURS, toIso, type MemberColour } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { announce } from '../live/broadcast.ts';
import { peopleSince } from './queries.ts';
import type { ProfileSecrets } from './tables.ts';

const firstFreeColour = async (writer: Writer): Promise<MemberColour> => {
  const { members } = await peopleSince(writer, { familyId: writer.familyId, since: 0 });
  const taken = members.map(member => member.colour);
  return Object.values(MEMBER_COLOURS).find(hue => !taken.includes(hue)) ?? MEMBER_COLOURS.indigo;
};

/** Makes the writer a member in its role. Runs outside row-level security. */
export const addMember = async (
  newcomer: Writer,
  profile: ProfileSecrets,
  childIds: string[] = [],
): Promise<void> => {
  const { db, vault, familyId, userId, role, revision, now } = newcomer;
  const id = randomUUID();
  const colour = await firstFreeColour(newcomer);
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
  for (const childId of childIds) {
    await db.insertInto('caregiverChildren').values({ familyId, userId, childId }).execute();
  }
  await announce(newcomer, 'family.changed', { everyone: true });
};

import { defaultHousehold, inviteStatusAt } from '@twinporch/domain';
import type { Invite, InvitePreview } from '@twinporch/domain';

import { lockUser } from '../account/lockUser.ts';
import { hashToken } from '../auth/tokens.ts';
import { familyChildIds } from '../children/checks.ts';
import { checkEntitled, type Reader } from '../database/store.ts';
import { raiseRevision } from '../families/queries.ts';
import { Refusal } from '../http/refusal.ts';
import { addMember } from '../members/addMember.ts';
import { listMembers, type ListedMember } from '../members/queries.ts';
import { closeInvite } from './closeInvite.ts';

// All of this runs outside row-level security: the token is the guest's only right.

type PendingInvite = Invite & { familyName: string; inviter: ListedMember; alreadyMember: boolean };

/** A member is also told the family, so that the app can offer to open it. */
const noLongerValid = (familyId?: string): Refusal =>
  new Refusal(410, 'invite_gone', 'This invite is no longer valid', { familyId });

const findPendingInvite = async (guest: Reader, token: string): Promise<PendingInvite> => {
  const { sealed, ...invite } = await guest.db
    .selectFrom('invites')
    .innerJoin('families', 'families.id', 'invites.familyId')
    .selectAll('invites')
    .select('families.sealed')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow(() => noLongerValid());

  const { familyId } = invite;
  const members = await listMembers({ ...guest, familyId });
  const inviter = members.find(member => member.userId === invite.createdBy);
  const alreadyMember = members.some(member => member.userId === guest.userId);
  if (!inviter || inviteStatusAt(invite, guest.now) !== 'pending') {
    throw noLongerValid(alreadyMember ? familyId : undefined);
  }
  const familyName = guest.vault.open({ id: familyId, sealed }).name;
  return { ...invite, familyName, inviter, alreadyMember };
};

/** Asked under the family's lock, so that of two guests only the first finds the invite pending. */
const checkStillPending = async ({ db }: Reader, id: string): Promise<void> => {
  await db
    .selectFrom('invites')
    .select('id')
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow(() => noLongerValid());
};

export const previewInvite = async (guest: Reader, token: string): Promise<InvitePreview> => {
  const invite = await findPendingInvite(guest, token);
  const { familyId, familyName, role, inviter, alreadyMember } = invite;
  return { familyId, familyName, role, inviterName: inviter.displayName, alreadyMember };
};

/** Returns the family's id. Someone who is already a member leaves the invite unspent. */
export const acceptInvite = async (
  guest: Reader,
  token: string,
  displayName: string,
): Promise<string> => {
  await lockUser(guest);
  const invite = await findPendingInvite(guest, token);
  const { id, familyId, role, childIds, inviter, alreadyMember } = invite;
  if (alreadyMember) return familyId;

  const family = await raiseRevision(guest, familyId);
  await checkStillPending(guest, id);
  checkEntitled(family, guest.now, 'You can join once this family’s owner has subscribed.');

  const newcomer = { ...guest, ...family, familyId, role };
  const household = role === 'caregiver' ? inviter.household : defaultHousehold(displayName);
  const remainingChildIds = (await familyChildIds(newcomer)).filter(childId =>
    childIds.includes(childId),
  );
  await addMember(newcomer, { displayName, household }, remainingChildIds);
  await closeInvite(newcomer, id, 'accepted');
  return familyId;
};

export const declineInvite = async (guest: Reader, token: string): Promise<void> => {
  const { id, familyId, alreadyMember } = await findPendingInvite(guest, token);
  if (alreadyMember) return;

  const { revision } = await raiseRevision(guest, familyId);
  await checkStillPending(guest, id);
  await closeInvite({ db: guest.db, familyId, revision }, id, 'declined');
};

import { defaultHousehold, inviteStatusAt, type Invite } from '@twinporch/domain';

import { hashToken } from '../auth/tokens.ts';
import { familyChildIds } from '../children/checks.ts';
import type { Reader } from '../database/store.ts';
import { Refusal } from '../http/refusal.ts';
import { addMember } from '../members/addMember.ts';
import { peopleSince } from '../members/queries.ts';

const findPendingInvite = async ({ db, now }: Reader, token: string): Promise<Invite> => {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (invite && inviteStatusAt(invite, now) === 'pending') return invite;
  throw new Refusal(410, 'invite_gone', 'This invite is no longer valid');
};

/** Runs outside row-level security: the token is the guest's only right. Returns the family's id. */
export const acceptInvite = async (
  guest: Reader,
  token: string,
  displayName: string,
): Promise<string> => {
  const { familyId } = await findPendingInvite(guest, token);
  const family = await guest.db
    .updateTable('families')
    .set(row => ({ revision: row('revision', '+', 1) }))
    .where('id', '=', familyId)
    .returning(['revision', 'timezone'])
    .executeTakeFirstOrThrow();
  // Read again under the family's lock, so that of two guests only the first finds it pending.
  const invite = await findPendingInvite(guest, token);

  const { members } = await peopleSince(guest, { familyId, since: 0 });
  if (members.some(member => member.userId === guest.userId)) return familyId;

  const newcomer = { ...guest, ...family, familyId, role: invite.role };
  const inviter = members.find(member => member.userId === invite.createdBy);
  const household =
    invite.role === 'caregiver' && inviter ? inviter.household : defaultHousehold(displayName);
  const childIds = (await familyChildIds(newcomer)).filter(id => invite.childIds.includes(id));

  await addMember(newcomer, { displayName, household }, childIds);
  await guest.db
    .updateTable('invites')
    .set({ status: 'accepted', revision: family.revision })
    .where('id', '=', invite.id)
    .execute();
  return familyId;
};

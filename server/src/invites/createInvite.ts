import { randomUUID } from 'node:crypto';

import { assignedChildIds, DAY, INVITE_DAYS, toIso } from '@twinporch/domain';
import type { Access, Invite } from '@twinporch/domain';

import { hashToken } from '../auth/tokens.ts';
import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { Refusal } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { invitesSince } from './queries.ts';

const MAX_PENDING_INVITES = 20;

const checkRoomForInvite = async (writer: Writer): Promise<void> => {
  const pending = await invitesSince(writer, { familyId: writer.familyId, since: 0 });
  if (pending.length >= MAX_PENDING_INVITES) {
    const message = `A family can have at most ${MAX_PENDING_INVITES} pending invites. Revoke one first.`;
    throw new Refusal(409, 'too_many_invites', message);
  }
};

export const createInvite = async (
  writer: Writer,
  access: Access,
  token: string,
): Promise<Invite> => {
  await checkOwnChildren(writer, access.childIds, 'childIds');
  await checkRoomForInvite(writer);
  const invite: Invite = {
    id: randomUUID(),
    familyId: writer.familyId,
    role: access.role,
    childIds: assignedChildIds(access),
    createdBy: writer.userId,
    expiresAt: toIso(writer.now + INVITE_DAYS * DAY),
    status: 'pending',
  };
  await writer.db
    .insertInto('invites')
    .values({ ...invite, tokenHash: hashToken(token), revision: writer.revision })
    .execute();
  await announce(writer, 'family.changed');
  return invite;
};

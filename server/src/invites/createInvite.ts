import { randomUUID } from 'node:crypto';

import { DAY, INVITE_DAYS, toIso, type Invite, type InviteFields } from '@twinporch/domain';

import { hashToken } from '../auth/tokens.ts';
import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { announce } from '../live/broadcast.ts';

export const createInvite = async (
  writer: Writer,
  { role, childIds }: InviteFields,
  token: string,
): Promise<Invite> => {
  await checkOwnChildren(writer, childIds, 'childIds');
  const invite: Invite = {
    id: randomUUID(),
    familyId: writer.familyId,
    role,
    childIds: role === 'caregiver' ? childIds : [],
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

import { z } from 'zod';

import { toInstant, type Instant, type IsoInstant } from '../time/instants.ts';
import type { Access, Member } from './member.ts';

export const INVITE_DAYS = 7;

export type InviteStatus = 'pending' | 'accepted' | 'declined' | 'revoked' | 'expired';

export type Invite = Access & {
  id: string;
  familyId: string;
  createdBy: string;
  expiresAt: IsoInstant;
  status: InviteStatus;
};

/** What the holder of a link learns before answering. */
export type InvitePreview = Pick<Invite, 'familyId' | 'role'> & {
  familyName: string;
  inviterName: string;
  alreadyMember: boolean;
};

/** An invite runs out without anything being written, so ask here and not the stored field. */
export const inviteStatusAt = (invite: Invite, now: Instant): InviteStatus =>
  invite.status === 'pending' && now >= toInstant(invite.expiresAt) ? 'expired' : invite.status;

export const mayRevoke = (
  { role, userId }: Pick<Member, 'role' | 'userId'>,
  { createdBy }: Pick<Invite, 'createdBy'>,
): boolean => role === 'owner' || userId === createdBy;

// A token has 43 characters. One that was cut short is still read, so that its holder is told.
const INVITE_LINK = /\/invite\/([\w-]{1,43})/i;

/** Finds the token of a web or app link, also in a message that wraps it over several lines. */
export const inviteTokenIn = (text: string): string | null =>
  INVITE_LINK.exec(text.replace(/\s/g, ''))?.[1] ?? null;

export const pastedInviteSchema = z
  .object({
    link: z
      .string()
      .transform(inviteTokenIn)
      .pipe(z.string('Paste the whole invite link that you were sent')),
  })
  .transform(({ link }) => ({ token: link }));

import { z } from 'zod';

import { childIdsField } from '../fields.ts';
import { toInstant, type Instant, type IsoInstant } from '../time/instants.ts';

export const INVITE_DAYS = 7;

export const inviteSchema = z.object({
  role: z.enum(['coparent', 'caregiver'], 'Choose co-parent or caregiver'),
  childIds: childIdsField.default([]),
});

export type InviteFields = z.output<typeof inviteSchema>;

export type InviteStatus = 'pending' | 'accepted' | 'declined' | 'revoked' | 'expired';

export type Invite = InviteFields & {
  id: string;
  familyId: string;
  createdBy: string;
  expiresAt: IsoInstant;
  status: InviteStatus;
};

/** An invite runs out without anything being written, so ask here and not the stored field. */
export const inviteStatusAt = (invite: Invite, now: Instant): InviteStatus =>
  invite.status === 'pending' && now >= toInstant(invite.expiresAt) ? 'expired' : invite.status;

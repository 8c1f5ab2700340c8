import type { Invite } from '@twinporch/domain';

export type InviteTables = { invites: Invite & { tokenHash: Buffer; revision: number } };

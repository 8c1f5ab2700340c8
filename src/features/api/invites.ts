import type { Access, Invite, InvitePreview } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

/** The server keeps only a hash of the token, so this is the one time that it gives the link. */
export type NewInvite = Invite & { link: string };

export const createInvite = (http: Http, familyId: string, access: Access): Promise<NewInvite> =>
  bodyOf(http.post('/invites', { familyId, ...access }));

export const revokeInvite = (http: Http, id: string): Promise<void> =>
  bodyOf(http.delete(`/invites/${id}`));

export const previewInvite = (http: Http, token: string): Promise<InvitePreview> =>
  bodyOf(http.post('/invites/preview', { token }));

export const acceptInvite = (http: Http, token: string, displayName: string): Promise<unknown> =>
  bodyOf(http.post('/invites/accept', { token, displayName }));

export const declineInvite = (http: Http, token: string): Promise<void> =>
  bodyOf(http.post('/invites/decline', { token }));

import type { AccessRevisions, Account } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export type SignedInAccount = Account & { token: string };

export const requestCode = (http: Http, email: string): Promise<void> =>
  bodyOf(http.post('/auth/code', { email }));

export const answerCode = (http: Http, email: string, code: string): Promise<SignedInAccount> =>
  bodyOf(http.post('/auth/verify', { email, code }));

/** Names its token, because the phone may already have let the session go. */
export const closeSession = (http: Http, token: string): Promise<void> =>
  bodyOf(http.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } }));

export const fetchAccount = (http: Http): Promise<Account & { accessRevisions: AccessRevisions }> =>
  bodyOf(http.get('/me'));

export const deleteAccount = (http: Http): Promise<void> => bodyOf(http.delete('/me'));

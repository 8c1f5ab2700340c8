import type { Changes, Family, NewFamily } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createFamily = (http: Http, family: NewFamily): Promise<Family> =>
  bodyOf(http.post('/families', family));

export const fetchChanges = (http: Http, familyId: string, since: number): Promise<Changes> =>
  bodyOf(http.get(`/families/${familyId}/changes`, { params: { since } }));

export const renameFamily = (http: Http, familyId: string, name: string): Promise<Family> =>
  bodyOf(http.put(`/families/${familyId}`, { name }));

export const deleteFamily = (http: Http, familyId: string): Promise<void> =>
  bodyOf(http.delete(`/families/${familyId}`));

export const sendReceipt = (http: Http, familyId: string, receipt: string): Promise<Family> =>
  bodyOf(http.put(`/families/${familyId}/subscription`, { receipt }));

import type { Changes, Family, NewFamily } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createFamily = (http: Http, family: NewFamily): Promise<Family> =>
  bodyOf(http.post('/families', family));

export const fetchChanges = (http: Http, familyId: string, since: number): Promise<Changes> =>
  bodyOf(http.get(`/families/${familyId}/changes`, { params: { since } }));

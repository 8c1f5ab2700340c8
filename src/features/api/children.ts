import type { Child, ChildEdit } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createChild = (http: Http, familyId: string, fields: ChildEdit): Promise<Child> =>
  bodyOf(http.post('/children', { familyId, ...fields }));

export const updateChild = (http: Http, id: string, fields: ChildEdit): Promise<Child> =>
  bodyOf(http.put(`/children/${id}`, fields));

export const deleteChild = (http: Http, id: string): Promise<void> =>
  bodyOf(http.delete(`/children/${id}`));

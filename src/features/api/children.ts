import type { Child, ChildFields } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createChild = (http: Http, familyId: string, fields: ChildFields): Promise<Child> =>
  bodyOf(http.post('/children', { familyId, ...fields }));

export const updateChild = (http: Http, id: string, fields: ChildFields): Promise<Child> =>
  bodyOf(http.put(`/children/${id}`, fields));

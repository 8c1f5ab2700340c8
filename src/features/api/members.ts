import type { Access, Member, Profile } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

const pathOf = ({ familyId, userId }: Member): string => `/families/${familyId}/members/${userId}`;

export const saveProfile = (http: Http, familyId: string, profile: Profile): Promise<void> =>
  bodyOf(http.put(`/families/${familyId}/profile`, profile));

export const changeRole = (http: Http, member: Member, access: Access): Promise<void> =>
  bodyOf(http.put(`${pathOf(member)}/role`, access));

export const assignChildren = (http: Http, caregiver: Member, childIds: string[]): Promise<void> =>
  bodyOf(http.put(`${pathOf(caregiver)}/children`, { childIds }));

export const transferOwnership = (http: Http, { familyId, userId }: Member): Promise<void> =>
  bodyOf(http.put(`/families/${familyId}/owner`, { userId }));

export const removeMember = (http: Http, member: Member): Promise<void> =>
  bodyOf(http.delete(pathOf(member)));

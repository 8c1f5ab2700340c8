import { createSelector } from '@reduxjs/toolkit';
import { isParent, sortedBy } from '@twinporch/domain';
import type { Child, Family, Member, Person } from '@twinporch/domain';

import type { StoreState } from '../store/store.ts';
import type { Overview } from './records.ts';

/** A family's screens are mounted only while it is loaded. */
export const selectOverview = (state: StoreState): Overview => {
  if (!state.records.overview) throw new Error('No family is loaded');
  return state.records.overview;
};

export const selectFamily = (state: StoreState): Family => selectOverview(state).family;

export const selectFamilyId = (state: StoreState): string => selectFamily(state).id;

export const selectZone = (state: StoreState): string => selectFamily(state).timezone;

/** In the order in which they joined. */
export const selectMembers = (state: StoreState): Member[] => selectOverview(state).members;

export const selectParents = createSelector(selectMembers, (members): Member[] =>
  members.filter(member => isParent(member.role)),
);

export const selectMe = (state: StoreState): Member => {
  const me = selectMembers(state).find(({ userId }) => userId === state.session.account?.user.id);
  if (!me) throw new Error('The user is not in the loaded family');
  return me;
};

/** Members and former members, by user id. */
export const selectPeople = createSelector(
  [selectMembers, (state: StoreState) => selectOverview(state).formerMembers],
  (members, formerMembers): Record<string, Person> =>
    Object.fromEntries([...formerMembers, ...members].map(person => [person.userId, person])),
);

/** Eldest first, then those without a birth date by name. */
export const selectChildren = createSelector(
  (state: StoreState) => selectOverview(state).children,
  (children): Child[] =>
    sortedBy(children, child => `${child.birthDate ?? 'unknown'} ${child.name}`),
);

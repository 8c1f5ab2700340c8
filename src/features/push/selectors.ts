import { createSelector } from '@reduxjs/toolkit';

import type { StoreState } from '../store/store.ts';

/** In front of the person, and not behind the lock. */
export const selectIsInUse = ({ lock }: StoreState): boolean => !lock.locked && !lock.outOfFocus;

export const selectIsPushOff = ({ push }: StoreState): boolean => push.permission === 'denied';

export const selectHasSomethingToRemindOf = createSelector(
  (state: StoreState) => state.records,
  ({ medications, tasks, events }): boolean =>
    [medications, tasks, events].some(records => Object.keys(records).length > 0),
);

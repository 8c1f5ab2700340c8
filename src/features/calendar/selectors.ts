import { createSelector } from '@reduxjs/toolkit';
import { eventsForChild, type FamilyEvent } from '@twinporch/domain';

import { selectChildren } from '../records/selectors.ts';
import type { StoreState } from '../store/store.ts';

/** The child filter's choice. Null stands for all children. */
const chosenChild = (_: StoreState, childId: string | null): string | null => childId;

export const selectEvents = createSelector(
  (state: StoreState) => state.records.events,
  (events): FamilyEvent[] => Object.values(events),
);

export const selectShownEvents = createSelector(
  [selectEvents, chosenChild],
  (events, childId): FamilyEvent[] => (childId ? eventsForChild(events, childId) : events),
);

export const selectShownChildIds = createSelector(
  [selectChildren, chosenChild],
  (children, childId): string[] => (childId ? [childId] : children.map(child => child.id)),
);

import { createSelector } from '@reduxjs/toolkit';
import type { FamilyEvent } from '@twinporch/domain';

import { selectEvents } from '../calendar/selectors.ts';

export const selectCustodyBlocks = createSelector(selectEvents, (events): FamilyEvent[] =>
  events.filter(event => event.type === 'custody'),
);

import { createSelector } from '@reduxjs/toolkit';
import { isCustodyBlock, type FamilyEvent } from '@twinporch/domain';

import { selectEvents } from '../calendar/selectors.ts';

export const selectCustodyBlocks = createSelector(selectEvents, (events): FamilyEvent[] =>
  events.filter(isCustodyBlock),
);

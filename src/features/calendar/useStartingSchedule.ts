import {
  currentSchedule,
  isCustodyBlock,
  mondayOf,
  nightsOfPattern,
  type CustodySchedule,
} from '@twinporch/domain';
import { useState } from 'react';

import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useToday } from '../time/useNow.ts';
import { selectEvents, selectShownChildIds } from './selectors.ts';

/** What the custody schedule shows when it opens: the family's own rotation, if it has one. */
export const useStartingSchedule = (parentIds: string[]): CustodySchedule => {
  const zone = useSelect(selectZone);
  const events = useSelect(selectEvents);
  const childIds = useSelect(state => selectShownChildIds(state, null));
  const today = useToday();

  const [schedule] = useState(() => {
    const current = currentSchedule(events, childIds, today, zone);
    if (current?.nights.every(parentId => parentIds.includes(parentId))) return current;

    // A first schedule covers this whole week. A later one leaves the days that have passed.
    const startDate = events.some(isCustodyBlock) ? today : mondayOf(today);
    const nights = nightsOfPattern('alternatingWeeks', parentIds);
    return { nights, startDate, transferTime: '17:00', childIds, location: '' };
  });
  return schedule;
};

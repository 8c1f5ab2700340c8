import { calendarDays, firstDayOf, plusDays, weekdayOf } from '@twinporch/domain';
import type { CalendarDay, PlainDate, PlainMonth } from '@twinporch/domain';
import { useMemo } from 'react';

import { useServices } from '../../shared/device/ServicesContext.ts';
import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectShownChildIds, selectShownEvents } from './selectors.ts';
import { useEventsFrom } from './useEventsFrom.ts';

/** Every month gets as many rows as the longest needs, so that swiping moves nothing below it. */
export const GRID_WEEKS = 6;

type Days = { days: CalendarDay[]; childIds: string[]; loaded: boolean };

export const useCalendarDays = (first: PlainDate, weeks: number, childId: string | null): Days => {
  const zone = useSelect(selectZone);
  const events = useSelect(state => selectShownEvents(state, childId));
  const childIds = useSelect(state => selectShownChildIds(state, childId));
  const loaded = useEventsFrom(first);

  const days = useMemo(
    () => calendarDays(events, childIds, { first, last: plusDays(first, 7 * weeks - 1) }, zone),
    [events, childIds, first, weeks, zone],
  );
  return { days, childIds, loaded };
};

/** The days of a month's grid, which starts on the phone's first weekday. */
export const useGridDays = (month: PlainMonth, childId: string | null): Days => {
  const { firstWeekday } = useServices().locale();
  const first = firstDayOf(month);
  const daysBefore = (weekdayOf(first) - firstWeekday + 7) % 7;
  return useCalendarDays(plusDays(first, -daysBefore), GRID_WEEKS, childId);
};

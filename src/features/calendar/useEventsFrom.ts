import { monthOf, plusDays, type PlainDate } from '@twinporch/domain';

import { useShelves } from '../records/useShelves.ts';

/** True once the store has the events from the date on. Shelves go by UTC, which can be a day behind. */
export const useEventsFrom = (date: PlainDate): boolean =>
  useShelves('events', monthOf(plusDays(date, -1)));

import { occurrenceOn, onlyOccurrence, type Occurrence, type PlainDate } from '@twinporch/domain';

import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';

/** Null once it is deleted. An event that does not repeat is followed to whatever day it moves. */
export const useOccurrence = (eventId: string | undefined, date: PlainDate): Occurrence | null => {
  const zone = useSelect(selectZone);
  const event = useSelect(state => (eventId ? state.records.events[eventId] : undefined));
  if (!event) return null;
  return event.rrule ? occurrenceOn(event, date, zone) : onlyOccurrence(event, zone);
};

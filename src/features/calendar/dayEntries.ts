import { sortedBy } from '@twinporch/domain';
import type { CalendarDay, Instant, Occurrence, PlainDate, Transfer } from '@twinporch/domain';

/** Some children's time with a parent, as far as it falls on one day. */
export type DayStay = {
  childIds: string[];
  parentId: string;
  /** Null when it began on an earlier day. */
  start: Instant | null;
  /** Null when it goes on through the night. */
  end: Instant | null;
  /** Set when it begins with one. */
  transfer?: Transfer;
};

/** A row of a day's list: an event's occurrence, or a stay and the block that it belongs to. */
export type DayEntry = { key: string; date: PlainDate; occurrence: Occurrence; stay?: DayStay };

const stayEntries = (day: CalendarDay): DayEntry[] => {
  const entries = new Map<string, Required<DayEntry>>();
  for (const { block, childId, parentId, ...span } of day.stays) {
    const start = span.start >= day.start ? span.start : null;
    const end = span.end < day.end ? span.end : null;
    const transfer = day.transfers.find(
      ({ at, childIds }) => at === start && childIds.includes(childId),
    );

    const key = [day.date, block.event.id, start, end, transfer?.childIds].join();
    const childIds = [...(entries.get(key)?.stay.childIds ?? []), childId];
    const stay = { childIds, parentId, start, end, transfer };
    entries.set(key, { key, date: day.date, occurrence: block, stay });
  }
  return [...entries.values()];
};

/** In the order of the day. A stay that lasts all of it is background, and comes last. */
export const dayEntries = (day: CalendarDay): DayEntry[] => {
  const eventEntries: DayEntry[] = day.occurrences.map(occurrence => ({
    key: [day.date, occurrence.event.id, occurrence.date].join(),
    date: day.date,
    occurrence,
  }));
  return sortedBy([...stayEntries(day), ...eventEntries], ({ occurrence, stay }) => {
    if (!stay) return occurrence.start;
    return stay.start ?? (stay.end ? day.start : day.end);
  });
};

/** A stay from an earlier day is news only where it ends with no other stay taking over. */
export const isNewOn = (day: CalendarDay, { stay }: DayEntry): boolean => {
  if (!stay || stay.start !== null) return true;
  const isTakenOver = day.stays.some(
    ({ start, childId }) => start === stay.end && stay.childIds.includes(childId),
  );
  return stay.end !== null && !isTakenOver;
};

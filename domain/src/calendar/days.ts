import { groupedBy } from '../lists.ts';
import { daysFrom, plusDays, type PlainDate } from '../time/dates.ts';
import type { Span } from '../time/instants.ts';
import { spanOfDays } from '../time/zones.ts';
import { isCustodyBlock, type FamilyEvent } from './event.ts';
import { occurrencesIn, spansOverlap, type Occurrence } from './occurrences.ts';
import { custodyTimeline, type Stay } from './timeline.ts';
import { transfersAlong, type Transfer } from './transfers.ts';

/** Who has some children through a day, in order. Null is time that is not scheduled. */
export type Lane = { childIds: string[]; parentIds: (string | null)[] };

export type CalendarDay = Span & {
  date: PlainDate;
  /** Everything but custody. */
  occurrences: Occurrence[];
  stays: Stay[];
  transfers: Transfer[];
  /** One for each group of children who spend the day alike. None in a family without custody blocks. */
  lanes: Lane[];
  /** One lane speaks for all the children shown. */
  together: boolean;
};

/** The events to show for one child: their part of custody blocks, their events and the whole family's. */
export const eventsForChild = (events: readonly FamilyEvent[], childId: string): FamilyEvent[] =>
  events
    .filter(({ childIds }) => childIds.length === 0 || childIds.includes(childId))
    .map(event => (isCustodyBlock(event) ? { ...event, childIds: [childId] } : event));

const parentsThrough = (day: Span, stays: Stay[]): Lane['parentIds'] => {
  const parentIds: Lane['parentIds'] = [];
  let coveredUntil = day.start;
  for (const { start, end, parentId } of stays) {
    if (start > coveredUntil) parentIds.push(null);
    if (parentIds.at(-1) !== parentId) parentIds.push(parentId);
    coveredUntil = end;
  }
  return coveredUntil < day.end ? [...parentIds, null] : parentIds;
};

const lanesOf = (day: Span, stays: Stay[], childIds: string[]): Lane[] => {
  const staysByChild = groupedBy(stays, stay => stay.childId);
  const lanes: Lane[] = [];
  for (const childId of childIds) {
    const parentIds = parentsThrough(day, staysByChild.get(childId) ?? []);
    const shared = lanes.find(lane => lane.parentIds.join() === parentIds.join());
    if (shared) shared.childIds.push(childId);
    else lanes.push({ childIds: [childId], parentIds });
  }
  return lanes;
};

/** A child who lives in one home gets no empty lane beside siblings who move. */
const childrenWithLanes = (
  childIds: string[],
  timeline: Stay[],
  events: readonly FamilyEvent[],
): string[] => {
  if (timeline.length > 0) return childIds.filter(id => timeline.some(stay => stay.childId === id));
  return events.some(isCustodyBlock) ? childIds : [];
};

/** What the calendar shows on each day from `first` to `last`. Lanes follow the order of `childIds`. */
export const calendarDays = (
  events: readonly FamilyEvent[],
  childIds: string[],
  { first, last }: { first: PlainDate; last: PlainDate },
  zone: string,
): CalendarDay[] => {
  const span = spanOfDays(first, last, zone);
  const others = events.filter(event => !isCustodyBlock(event));
  const occurrences = occurrencesIn(others, span, zone);
  const timeline = custodyTimeline(events, { start: span.start - 1, end: span.end }, zone);
  const transfers = transfersAlong(timeline, span.start);
  const laneChildIds = childrenWithLanes(childIds, timeline, events);

  return Array.from({ length: daysFrom(first, last) + 1 }, (_, index) => {
    const date = plusDays(first, index);
    const day = spanOfDays(date, date, zone);
    const stays = timeline.filter(stay => spansOverlap(stay, day));
    const lanes = lanesOf(day, stays, laneChildIds);
    return {
      ...day,
      date,
      occurrences: occurrences.filter(occurrence => spansOverlap(occurrence, day)),
      stays,
      transfers: transfers.filter(({ at }) => at >= day.start && at < day.end),
      lanes,
      together: lanes[0]?.childIds.length === childIds.length,
    };
  });
};

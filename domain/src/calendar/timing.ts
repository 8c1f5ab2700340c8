import { distinct } from '../lists.ts';
import { fromDayNumber } from '../time/dates.ts';
import { DAY, toIso, type Span } from '../time/instants.ts';
import { instantToWall, wallToInstant, type WallReading } from '../time/zones.ts';
import type { Timing } from './event.ts';
import { storedSpan } from './occurrences.ts';
import { daysBetweenRepeats } from './repeat.ts';
import { dayOf, seriesOf, toSpan, wallSpanOn, type WallSpan } from './series.ts';

type Repetition = Omit<Timing, 'start' | 'end'>;

export const NO_REPEAT: Omit<Repetition, 'allDay'> = { rrule: null, until: null, exceptions: [] };

const isSkipped = (wall: WallReading, zone: string): boolean =>
  instantToWall(wallToInstant(wall, zone), zone) !== wall;

/**
 * The timing of an event whose first occurrence the wall clock shows as `first`.
 *
 * A series takes its wall times from its stored instants, and no instant reads as a skipped time.
 * So a series that opens on one is stored as starting a repeat earlier, with that day excepted.
 */
export const timingFrom = (first: WallSpan, repetition: Repetition, zone: string): Timing => {
  const { allDay, rrule, until, exceptions } = repetition;
  if (rrule && !allDay && (isSkipped(first.start, zone) || isSkipped(first.end, zone))) {
    const step = daysBetweenRepeats(rrule) * DAY;
    const earlier = { start: first.start - step, end: first.end - step };
    const earlierDate = fromDayNumber(dayOf(earlier.start));
    return timingFrom(earlier, { ...repetition, exceptions: [earlierDate, ...exceptions] }, zone);
  }
  const { start, end } = toSpan(first, zone);
  return {
    start: toIso(start),
    end: toIso(end),
    allDay,
    rrule,
    until,
    exceptions: distinct(exceptions).sort(),
  };
};

/** The series' first day that is no exception. It is past the last day if nothing is left. */
export const openingDay = (timing: Timing, zone: string): number => {
  const { firstDay, stepDays } = seriesOf(timing, zone);
  let day = firstDay;
  while (timing.exceptions.includes(fromDayNumber(day))) day += stepDays;
  return day;
};

export const everOccurs = (timing: Timing, zone: string): boolean =>
  openingDay(timing, zone) <= seriesOf(timing, zone).lastDay;

/** The series without the occurrences that start on the day or later. */
export const stoppedBefore = <Event extends Timing>(event: Event, day: number): Event => {
  const until = fromDayNumber(day - 1);
  return { ...event, until, exceptions: event.exceptions.filter(date => date <= until) };
};

/** A span that holds every occurrence. */
export const lifespanOf = (timing: Timing, zone: string): Span => {
  const first = storedSpan(timing);
  if (!timing.rrule) return first;
  const series = seriesOf(timing, zone);
  // A day to either side covers any zone and any clock change.
  return { start: first.start - DAY, end: wallSpanOn(series, series.lastDay).end + DAY };
};

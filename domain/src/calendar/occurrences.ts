import { fromDayNumber, toDayNumber, type PlainDate } from '../time/dates.ts';
import { DAY, toInstant, type Span } from '../time/instants.ts';
import { dateAt } from '../time/zones.ts';
import type { FamilyEvent, Timing } from './event.ts';
import { daysTouching, isInStep, seriesOf, toSpan, wallSpanOn } from './series.ts';
import type { Series } from './series.ts';

/** One time that an event happens. `date`, the day it starts on, names it within its series. */
export type Occurrence<Event = FamilyEvent> = Span & { event: Event; date: PlainDate };

export const spansOverlap = (first: Span, second: Span): boolean =>
  first.start < second.end && second.start < first.end;

export const storedSpan = ({ start, end }: Timing): Span => ({
  start: toInstant(start),
  end: toInstant(end),
});

export const onlyOccurrence = <Event extends Timing>(
  event: Event,
  zone: string,
): Occurrence<Event> => {
  const { start, end } = storedSpan(event);
  return { event, date: dateAt(start, zone), start, end };
};

/** The occurrence on one of the series' days, unless that day is an exception. */
export const repeatOn = <Event extends Timing>(
  event: Event,
  series: Series,
  day: number,
  zone: string,
): Occurrence<Event> | null => {
  const date = fromDayNumber(day);
  if (event.exceptions.includes(date)) return null;
  const { start, end } = toSpan(wallSpanOn(series, day), zone);
  return { event, date, start, end };
};

/** One event's occurrences that reach into the span. The cost follows the span, not the event's age. */
export const occurrencesOf = <Event extends Timing>(
  event: Event,
  span: Span,
  zone: string,
): Occurrence<Event>[] => {
  if (!event.rrule) {
    return spansOverlap(storedSpan(event), span) ? [onlyOccurrence(event, zone)] : [];
  }
  const series = seriesOf(event, zone);
  const occurrences: Occurrence<Event>[] = [];
  // No wall clock is a whole day away from UTC.
  for (const day of daysTouching(series, { start: span.start - DAY, end: span.end + DAY })) {
    const occurrence = repeatOn(event, series, day, zone);
    if (occurrence && spansOverlap(occurrence, span)) occurrences.push(occurrence);
  }
  return occurrences;
};

/** All occurrences that reach into the span, earliest start first. */
export const occurrencesIn = (
  events: readonly FamilyEvent[],
  span: Span,
  zone: string,
): Occurrence[] =>
  events
    .flatMap(event => occurrencesOf(event, span, zone))
    .sort((first, second) => first.start - second.start);

/** The occurrence that starts on the date, if there is one. */
export const occurrenceOn = <Event extends Timing>(
  event: Event,
  date: PlainDate,
  zone: string,
): Occurrence<Event> | null => {
  const series = seriesOf(event, zone);
  const day = toDayNumber(date);
  if (day < series.firstDay || day > series.lastDay || !isInStep(series, day)) return null;
  return event.rrule ? repeatOn(event, series, day, zone) : onlyOccurrence(event, zone);
};

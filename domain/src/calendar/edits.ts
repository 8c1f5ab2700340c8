import { z } from 'zod';

import { dateField } from '../fields.ts';
import { distinct } from '../lists.ts';
import { plusDays, toDayNumber, type PlainDate } from '../time/dates.ts';
import { isRegularBlock } from './event.ts';
import type { CalendarChange, Draft, EventFields, FamilyEvent } from './event.ts';
import { isInStep, nextDayInStep, seriesOf, wallSpanOn, type Series } from './series.ts';
import { everOccurs, NO_REPEAT, openingDay, stoppedBefore, timingFrom } from './timing.ts';

export const EDIT_SCOPES = ['this', 'following', 'all'] as const;

export type EditScope = (typeof EDIT_SCOPES)[number];

/** Which occurrences an edit or a deletion is for. `date` names the one that it was made from. */
export const reachSchema = z
  .object({ scope: z.enum(EDIT_SCOPES).default('all'), date: dateField.optional() })
  .refine(({ scope, date }) => scope === 'all' || date, {
    path: ['date'],
    error: 'Give the date of the occurrence',
  });

export type Reach = z.output<typeof reachSchema>;

export const planNewEvent = (fields: EventFields): CalendarChange => ({
  placed: [{ ...fields, id: null }],
  remains: [],
  replaced: [],
});

/** What is left of an event without the occurrences in reach: one series, or nothing. */
const remainsOf = (event: FamilyEvent, { scope, date }: Reach, zone: string): Draft[] => {
  if (!event.rrule || !date || scope === 'all') return [];
  const rest =
    scope === 'this'
      ? { ...event, exceptions: [...event.exceptions, date].sort() }
      : stoppedBefore(event, toDayNumber(date));
  return everOccurs(rest, zone) ? [rest] : [];
};

export const planDeletion = (event: FamilyEvent, reach: Reach, zone: string): CalendarChange => ({
  placed: [],
  remains: remainsOf(event, reach, zone),
  replaced: [event],
});

/**
 * Exceptions follow a series to another weekday. Whole repeats do not count as a move: a series
 * that now starts a week later still skips Thanksgiving.
 */
const movedExceptions = (
  exceptions: PlainDate[],
  { from, to, days }: { from: Series; to: Series; days: number },
): PlainDate[] =>
  distinct(
    exceptions.map(date =>
      isInStep(to, toDayNumber(date)) ? date : plusDays(date, days % from.stepDays),
    ),
  );

/** The same times and length, from another first day. */
const startingOn = (day: number, fields: EventFields, zone: string): EventFields => ({
  ...fields,
  ...timingFrom(wallSpanOn(seriesOf(fields, zone), day), fields, zone),
});

const editedAsWhole = (event: FamilyEvent, fields: EventFields, zone: string): EventFields => {
  const [from, to] = [seriesOf(event, zone), seriesOf(fields, zone)];
  const days = to.firstDay - from.firstDay;
  return { ...fields, exceptions: movedExceptions(fields.exceptions, { from, to, days }) };
};

/** Applies to the occurrences in reach what was done to the one on `date`. */
const editedFromOccurrence = (
  event: FamilyEvent,
  fields: EventFields,
  { scope, date }: Required<Reach>,
  zone: string,
): EventFields => {
  if (!fields.rrule) return fields;
  const editedDay = openingDay(fields, zone);
  if (scope === 'this') return startingOn(editedDay, { ...fields, ...NO_REPEAT }, zone);

  const [from, to] = [seriesOf(event, zone), seriesOf(fields, zone)];
  const days = editedDay - toDayNumber(date);
  const inReach = event.exceptions.filter(exception => scope === 'all' || exception > date);
  const edited = { ...fields, exceptions: movedExceptions(inReach, { from, to, days }) };
  if (scope === 'following') return startingOn(editedDay, edited, zone);

  // The first occurrence moves as far as the edited one, and falls in step with it.
  return startingOn(nextDayInStep(to, openingDay(event, zone) + days), edited, zone);
};

/** With a date in `reach`, `fields` describe that occurrence. Without one, the whole event. */
export const planEdit = (
  event: FamilyEvent,
  fields: EventFields,
  { scope, date }: Reach,
  zone: string,
): CalendarChange => {
  // A swap lies over the regular schedule, which has to be whole again when the swap is deleted.
  if (date && isRegularBlock(event) && fields.isSwap) return planNewEvent(fields);

  const edited =
    event.rrule && date
      ? editedFromOccurrence(event, fields, { scope, date }, zone)
      : editedAsWhole(event, fields, zone);
  const remains = remainsOf(event, { scope, date }, zone);
  // What remains of the series keeps its id.
  const id = remains.length > 0 ? null : event.id;
  return { placed: [{ ...edited, id }], remains, replaced: [event] };
};

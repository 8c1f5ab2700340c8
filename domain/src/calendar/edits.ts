import { z } from 'zod';

import { dateField } from '../fields.ts';
import { distinct } from '../lists.ts';
import { plusDays, toDayNumber, type PlainDate } from '../time/dates.ts';
import { isRegularBlock } from './event.ts';
import type { CalendarChange, Draft, EventFields, FamilyEvent } from './event.ts';
import { nextDayInStep, seriesOf, wallSpanOn, type Series } from './series.ts';
import { everOccurs, openingDay, stoppedBefore, timingFrom } from './timing.ts';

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
const carryOver = (dates: PlainDate[], from: Series, to: Series, movedDays: number): PlainDate[] =>
  distinct(
    dates.map(date => {
      const day = toDayNumber(date);
      return nextDayInStep(to, day) === day ? date : plusDays(date, movedDays % from.stepDays);
    }),
  );

const asWholeSeries = (event: FamilyEvent, fields: EventFields, zone: string): EventFields => {
  const before = seriesOf(event, zone);
  const after = seriesOf(fields, zone);
  const movedDays = after.firstDay - before.firstDay;
  return { ...fields, exceptions: carryOver(fields.exceptions, before, after, movedDays) };
};

/** Applies to the occurrences in reach what was done to the one on `date`. */
const spreadEdit = (
  event: FamilyEvent,
  fields: EventFields,
  { scope, date }: Required<Reach>,
  zone: string,
): EventFields => {
  if (!fields.rrule) return fields;
  const after = seriesOf(fields, zone);
  const editedDay = openingDay(fields, zone);
  const startingOn = (day: number, draft: EventFields): EventFields => ({
    ...draft,
    ...timingFrom(wallSpanOn(after, day), draft, zone),
  });
  if (scope === 'this') {
    return startingOn(editedDay, { ...fields, rrule: null, until: null, exceptions: [] });
  }

  const movedDays = editedDay - toDayNumber(date);
  const inReach = event.exceptions.filter(exception => scope === 'all' || exception > date);
  const exceptions = carryOver(inReach, seriesOf(event, zone), after, movedDays);
  const firstDay = scope === 'all' ? openingDay(event, zone) + movedDays : editedDay;
  return startingOn(nextDayInStep(after, firstDay), { ...fields, exceptions });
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
      ? spreadEdit(event, fields, { scope, date }, zone)
      : asWholeSeries(event, fields, zone);
  const remains = remainsOf(event, { scope, date }, zone);
  const id = remains.length > 0 ? null : event.id;
  return { placed: [{ ...edited, id }], remains, replaced: [event] };
};

import { z } from 'zod';

import { fromDayNumber, toDayNumber, toWallTime } from '../time/dates.ts';
import type { PlainDate, WallTime } from '../time/dates.ts';
import { DAY } from '../time/instants.ts';
import { wallAt } from '../time/zones.ts';
import type { EventFields } from './event.ts';
import { eventFaults, eventSchema, toEventFields } from './eventSchema.ts';
import type { Occurrence } from './occurrences.ts';
import { dayOf, seriesOf, wallSpanOn, type WallSpan } from './series.ts';
import { timingFrom } from './timing.ts';

/** When an occurrence is, as the family's clock and calendar read. An all-day end is inclusive. */
type FormTimes = {
  startDate: PlainDate;
  startTime: WallTime;
  endDate: PlainDate;
  endTime: WallTime;
};

/** An event as the editor holds it. No value depends on the phone's zone. */
export type EventForm = Omit<EventFields, 'start' | 'end' | 'exceptions'> & FormTimes;

/** What an all-day event's times become when it is given some. */
const MORNING_HOUR = { startTime: '09:00', endTime: '10:00' };

const FORM_FIELDS: Record<PropertyKey, keyof EventForm> = { start: 'startDate', end: 'endDate' };

const timedSpanOf = (times: FormTimes): WallSpan => ({
  start: wallAt(times.startDate, times.startTime),
  end: wallAt(times.endDate, times.endTime),
});

const allDaySpanOf = (times: FormTimes): WallSpan => ({
  start: wallAt(times.startDate, '00:00'),
  end: wallAt(times.endDate, '00:00') + DAY,
});

const timesOf = ({ start, end }: WallSpan): FormTimes => ({
  startDate: fromDayNumber(dayOf(start)),
  startTime: toWallTime(start - dayOf(start) * DAY),
  endDate: fromDayNumber(dayOf(end)),
  endTime: toWallTime(end - dayOf(end) * DAY),
});

export const timesLasting = (date: PlainDate, time: WallTime, length: number): FormTimes => {
  const start = wallAt(date, time);
  return timesOf({ start, end: start + length });
};

/** A new start takes the end along. */
export const timesMovedTo = (date: PlainDate, time: WallTime, times: FormTimes): FormTimes => {
  const { start, end } = timedSpanOf(times);
  return timesLasting(date, time, end - start);
};

export const formOfOccurrence = ({ event, date }: Occurrence, zone: string): EventForm => {
  const { id, familyId, updatedBy, updatedAt, start, end, exceptions, ...fields } = event;
  const wall = wallSpanOn(seriesOf(event, zone), toDayNumber(date));
  return event.allDay
    ? { ...fields, ...timesOf({ start: wall.start, end: wall.end - DAY }), ...MORNING_HOUR }
    : { ...fields, ...timesOf(wall) };
};

export const fieldsOfForm = (form: EventForm, zone: string): EventFields => {
  const { startDate, startTime, endDate, endTime, ...fields } = form;
  const first = form.allDay ? allDaySpanOf(form) : timedSpanOf(form);
  const timing = timingFrom(first, { ...form, exceptions: [] }, zone);
  return toEventFields({ ...fields, ...timing }, zone);
};

/** The server's own checks, with each message at the form's field. */
export const eventFormSchema = (zone: string): z.ZodType<EventFields, EventForm> =>
  z.custom<EventForm>().transform((form, context) => {
    const fields = fieldsOfForm(form, zone);
    const issues = eventSchema.safeParse(fields).error?.issues ?? [];
    const faults = issues.map(({ path: [field = ''], message }) => ({ field, message }));

    for (const { field, message } of [...faults, ...eventFaults(fields, zone)]) {
      context.addIssue({ code: 'custom', path: [FORM_FIELDS[field] ?? field], message });
    }
    return fields;
  });

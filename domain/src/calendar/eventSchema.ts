import { z } from 'zod';

import {
  childIdsField,
  dateField,
  idField,
  instantField,
  notesField,
  titleField,
  typedText,
} from '../fields.ts';
import { distinct, sortedBy } from '../lists.ts';
import { DAY, toInstant, toIso } from '../time/instants.ts';
import { dateAt, spanOfDays } from '../time/zones.ts';
import { EVENT_TYPES, type EventFields, type EventType } from './event.ts';
import { daysBetweenRepeats, MAX_INTERVAL_WEEKS } from './repeat.ts';
import { seriesOf } from './series.ts';

const MAX_EVENT_DAYS = 366;
const MAX_LOCATION_LENGTH = 200;
const MAX_EVENT_REMINDERS = 10;
const TRANSFER_REMINDER_MIN = 60;
export const MAX_EVENT_REMINDER_MIN = 7 * 24 * 60;
export const MAX_EXCEPTIONS = 1000;

const RRULE = /^FREQ=(DAILY|WEEKLY(;INTERVAL=[1-9]\d*)?)$/;
const REMINDER_RANGE = 'A reminder comes from 0 minutes to 7 days before';

const rruleField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    rrule => RRULE.test(rrule) && daysBetweenRepeats(rrule) <= 7 * MAX_INTERVAL_WEEKS,
    `An event can repeat daily, or every 1 to ${MAX_INTERVAL_WEEKS} weeks`,
  );

const offsetsField = z
  .array(z.int(REMINDER_RANGE).min(0, REMINDER_RANGE).max(MAX_EVENT_REMINDER_MIN, REMINDER_RANGE))
  .max(MAX_EVENT_REMINDERS, `Choose at most ${MAX_EVENT_REMINDERS} reminders`)
  .transform(offsets => sortedBy(distinct(offsets), offset => offset));

const exceptionsField = z
  .array(dateField)
  .max(MAX_EXCEPTIONS, `A repeating event can skip at most ${MAX_EXCEPTIONS} days`);

export const locationField = typedText(MAX_LOCATION_LENGTH).default('');

/** Each field by itself. The rules between fields need the family's zone: see `eventFaults`. */
export const eventSchema = z.object({
  type: z.enum(EVENT_TYPES, 'Choose a type'),
  title: titleField,
  childIds: childIdsField.default([]),
  start: instantField,
  end: instantField,
  allDay: z.boolean().default(false),
  rrule: rruleField.nullable().default(null),
  until: dateField.nullable().default(null),
  exceptions: exceptionsField.optional(),
  custodyParentId: idField.nullable().default(null),
  isSwap: z.boolean().optional(),
  location: locationField,
  notes: notesField,
  reminderOffsetsMin: offsetsField.optional(),
});

export type EventRequest = z.output<typeof eventSchema>;

export const defaultReminderOffsets = (type: EventType): number[] =>
  type === 'custody' ? [TRANSFER_REMINDER_MIN] : [];

const wholeDays = ({ start, end }: EventRequest, zone: string): Partial<EventFields> => {
  if (end <= start) return {};
  const days = spanOfDays(dateAt(toInstant(start), zone), dateAt(toInstant(end) - 1, zone), zone);
  return { start: toIso(days.start), end: toIso(days.end) };
};

/** Fills in what was left out, drops what does not apply, and widens an all-day event to midnights. */
export const toEventFields = (request: EventRequest, zone: string): EventFields => {
  const { type, rrule, exceptions = [], isSwap = false } = request;
  return {
    ...request,
    ...(request.allDay && wholeDays(request, zone)),
    until: rrule ? request.until : null,
    exceptions: rrule ? distinct(exceptions).sort() : [],
    custodyParentId: type === 'custody' ? request.custodyParentId : null,
    isSwap: type === 'custody' && isSwap,
    reminderOffsetsMin: request.reminderOffsetsMin ?? defaultReminderOffsets(type),
  };
};

type Fault = { field: keyof EventFields; message: string };

export const eventFaults = (event: EventFields, zone: string): Fault[] => {
  const { firstDay, lastDay, stepDays, length } = seriesOf(event, zone);
  const faults: Fault[] = [];
  const fault = (field: Fault['field'], message: string): void => {
    faults.push({ field, message });
  };

  if (event.end <= event.start) fault('end', 'The end must be later than the start');
  if (length > MAX_EVENT_DAYS * DAY) fault('end', `An event lasts at most ${MAX_EVENT_DAYS} days`);
  if (lastDay < firstDay) fault('until', 'The last day cannot be before the start');

  if (event.type === 'custody') {
    if (event.childIds.length === 0) fault('childIds', 'Choose at least one child');
    if (!event.custodyParentId) fault('custodyParentId', 'Choose who has the children');
    if (event.isSwap && event.rrule) fault('rrule', 'A swap cannot repeat');
  } else if (event.rrule && length > stepDays * DAY) {
    // Of a custody block, the overlap check says this.
    fault('end', 'The event must end before it repeats');
  }
  return faults;
};

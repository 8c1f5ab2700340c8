import { MAX_EVENT_REMINDER_MIN } from '../calendar/eventSchema.ts';
import { SLOT_REACH } from '../doses/slots.ts';
import { distinct, sortedBy } from '../lists.ts';
import { DAY, MINUTE, toInstant, type Instant, type Span } from '../time/instants.ts';
import {
  childrenSeenBy,
  doseSubjects,
  eventSubjects,
  taskSubjects,
  transferSubjects,
} from './subjects.ts';
import type { Agenda, Subject } from './subjects.ts';

/** How far ahead `remindersAt` looks. */
export const REMINDER_HORIZON = DAY;

/** With an offset of 0 a reminder is due as its subject passes, so it needs time to go out. */
const ON_THE_DOT_GRACE = 5 * MINUTE;

/** What one person is to hear, at any time from `dueAt` up to `staleAt`. */
export type Reminder = Omit<Subject, 'readers' | 'offsetsMin' | 'passesAt' | 'childIds'> & {
  userId: string;
  /** Only those that the reader may see. */
  childIds: string[];
  dueAt: Instant;
  staleAt: Instant;
};

const slotSpanAt = (now: Instant): Span => ({
  start: now - SLOT_REACH,
  end: now + REMINDER_HORIZON,
});

/** An agenda needs no more than the events, doses and tasks of these times. */
export const agendaBoundsAt = (
  now: Instant,
): { events: Span; dosesFrom: Instant; tasksFrom: Instant } => ({
  events: {
    start: now - ON_THE_DOT_GRACE,
    end: now + REMINDER_HORIZON + MAX_EVENT_REMINDER_MIN * MINUTE,
  },
  dosesFrom: slotSpanAt(now).start - SLOT_REACH,
  tasksFrom: now - ON_THE_DOT_GRACE,
});

/** Each offset's reminder goes stale when the next is due, so two that were missed go out as one. */
const remindersOf = (subject: Subject): Reminder[] => {
  const { readers, offsetsMin, passesAt, childIds, ...about } = subject;
  if (toInstant(about.enteredAt) > about.at) return [];

  const dueTimes = sortedBy(
    distinct(offsetsMin).map(minutes => about.at - minutes * MINUTE),
    dueAt => dueAt,
  );
  const lastChance = passesAt ?? about.at + (offsetsMin.includes(0) ? ON_THE_DOT_GRACE : 0);

  return dueTimes.flatMap((dueAt, position) =>
    readers.map(reader => ({
      ...about,
      userId: reader.userId,
      childIds: childrenSeenBy(reader, childIds),
      dueAt,
      staleAt: dueTimes[position + 1] ?? lastChance,
    })),
  );
};

/** The reminders that are due and not stale, and those due within the horizon, earliest first. */
export const remindersAt = (agenda: Agenda, now: Instant, zone: string): Reminder[] => {
  const eventSpan = agendaBoundsAt(now).events;
  const reminders = [
    ...transferSubjects(agenda, eventSpan, zone),
    ...doseSubjects(agenda, slotSpanAt(now), now, zone),
    ...taskSubjects(agenda),
    ...eventSubjects(agenda, eventSpan, zone),
  ]
    .flatMap(remindersOf)
    .filter(({ dueAt, staleAt }) => now < staleAt && dueAt < now + REMINDER_HORIZON);
  return sortedBy(reminders, reminder => reminder.dueAt);
};

import { DateTime } from 'luxon';

import { daysFrom } from '../time/dates.ts';
import type { Instant } from '../time/instants.ts';
import { dateAt, timeAt } from '../time/zones.ts';
import type { Reminder } from './reminders.ts';

const dayOf = (at: Instant, now: Instant, zone: string): string => {
  const daysAhead = daysFrom(dateAt(now, zone), dateAt(at, zone));
  const date = DateTime.fromMillis(at, { zone, locale: 'en-US' });
  return ['today', 'tomorrow'][daysAhead] ?? `on ${date.toFormat('cccc, LLL d')}`;
};

const whenOf = ({ at, allDay }: Reminder, now: Instant, zone: string): string => {
  const day = dayOf(at, now, zone);
  if (allDay) return day;
  return day === 'today' ? `at ${timeAt(at, zone)}` : `at ${timeAt(at, zone)} ${day}`;
};

/**
 * `children` reads like "Mia and Leo". Titles, notes and medications' names can tell of a child's
 * health, so no reminder carries them.
 */
export const reminderText = (
  reminder: Reminder,
  children: string,
  now: Instant,
  zone: string,
): string => {
  const when = whenOf(reminder, now, zone);
  switch (reminder.category) {
    case 'custody':
      return `Custody transfer for ${children} ${when}`;
    case 'medication':
      return `Medication due for ${children}`;
    case 'task':
      return `A task is due ${when}`;
    case 'event':
      return children ? `Event for ${children} ${when}` : `Event ${when}`;
  }
};

import { groupedBy } from '../lists.ts';
import { HOUR, toInstant, type Instant } from '../time/instants.ts';
import { REMINDER_HORIZON, type Reminder } from './reminders.ts';

// An all-day event's reminder lasts longest: to the end of a day that may have 25 hours.
const REMEMBERED_FOR = 25 * HOUR;

type Moment = Pick<Reminder, 'userId' | 'category' | 'at'>;

/** The note that a reminder was handed over for delivery. It holds ids and times alone. */
export type QueuedReminder = Moment & { subjectId: string; queuedAt: Instant };

/** What one look at a family's reminders comes to. */
type Look = { toQueue: QueuedReminder[]; toRemember: QueuedReminder[]; nextLookAt: Instant };

const momentKey = ({ userId, category, at }: Moment): string => `${userId} ${category} ${at}`;

/** The reminder that a note stands for now: none once it is moved, cancelled or stale. */
export const reminderBehind = (
  queued: QueuedReminder,
  reminders: readonly Reminder[],
): Reminder | undefined => {
  const ofMoment = reminders.filter(reminder => momentKey(reminder) === momentKey(queued));
  const ofSubject = ofMoment.filter(reminder => reminder.subjectId === queued.subjectId);
  // An occurrence that is edited alone goes on as another event, and takes the note with it.
  const isReplaced = queued.category === 'event' && ofSubject.length === 0;
  const candidates = isReplaced
    ? ofMoment.filter(reminder => toInstant(reminder.enteredAt) >= queued.queuedAt)
    : ofSubject;
  return candidates.find(reminder => reminder.dueAt <= queued.queuedAt);
};

/** Picks the due reminders that no earlier look has queued, however often it is asked. */
export const lookAtReminders = (
  reminders: readonly Reminder[],
  remembered: readonly QueuedReminder[],
  now: Instant,
): Look => {
  const byMoment = groupedBy(reminders, momentKey);
  const queuedBefore = new Set(
    remembered.map(queued => reminderBehind(queued, byMoment.get(momentKey(queued)) ?? [])),
  );
  const toQueue = reminders
    .filter(reminder => reminder.dueAt <= now && !queuedBefore.has(reminder))
    .map(({ userId, category, subjectId, at }) => ({
      userId,
      category,
      subjectId,
      at,
      queuedAt: now,
    }));

  return {
    toQueue,
    toRemember: [...remembered.filter(({ at }) => now < at + REMEMBERED_FOR), ...toQueue],
    nextLookAt: reminders.find(({ dueAt }) => dueAt > now)?.dueAt ?? now + REMINDER_HORIZON,
  };
};

import type { WallTime } from '../time/dates.ts';

export const REMINDER_CATEGORIES = ['custody', 'medication', 'task', 'event'] as const;

export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export type NotificationPrefs = Record<ReminderCategory, { push: boolean; email: boolean }> & {
  quietStart: WallTime | null;
  quietEnd: WallTime | null;
};

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  custody: { push: true, email: true },
  medication: { push: true, email: true },
  task: { push: true, email: true },
  event: { push: true, email: true },
  quietStart: null,
  quietEnd: null,
};

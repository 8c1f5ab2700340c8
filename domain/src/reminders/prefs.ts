import { z } from 'zod';

import { timeField } from '../fields.ts';
import type { Instant } from '../time/instants.ts';
import { timeAt } from '../time/zones.ts';

export const REMINDER_CATEGORIES = ['custody', 'medication', 'task', 'event'] as const;

export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export const REMINDER_CHANNELS = ['push', 'email'] as const;

export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

const channelsField = z.object({ push: z.boolean(), email: z.boolean() });

export const notificationPrefsSchema = z
  .object({
    custody: channelsField,
    medication: channelsField,
    task: channelsField,
    event: channelsField,
    quietStart: timeField.nullable().default(null),
    quietEnd: timeField.nullable().default(null),
  })
  .refine(({ quietStart, quietEnd }) => (quietStart === null) === (quietEnd === null), {
    path: ['quietEnd'],
    error: 'Quiet hours need a start and an end',
  })
  .refine(({ quietStart, quietEnd }) => quietStart === null || quietStart !== quietEnd, {
    path: ['quietEnd'],
    error: 'Choose two different times',
  });

export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  custody: { push: true, email: true },
  medication: { push: true, email: true },
  task: { push: true, email: true },
  event: { push: true, email: true },
  quietStart: null,
  quietEnd: null,
};

/** Quiet hours include their start and not their end, and may cross midnight. */
export const isQuietAt = (
  { quietStart, quietEnd }: NotificationPrefs,
  now: Instant,
  zone: string,
): boolean => {
  if (!quietStart || !quietEnd) return false;
  const time = timeAt(now, zone);
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
};

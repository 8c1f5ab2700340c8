import { z } from 'zod';

import { REMINDER_CATEGORIES } from './prefs.ts';

const MAX_PUSH_TOKEN_LENGTH = 512;

const inFamily = z.object({ familyId: z.string() });

const pushTargetSchema = z.discriminatedUnion('opens', [
  inFamily.extend({ opens: z.literal('event'), eventId: z.string(), date: z.string() }),
  inFamily.extend({ opens: z.literal('task'), taskId: z.string() }),
  inFamily.extend({ opens: z.literal('medications'), childId: z.string() }),
  inFamily.extend({ opens: z.literal('doseHistory'), childId: z.string() }),
]);

/** For reading back a message that the system kept with its notification. */
export const pushMessageSchema = z.object({
  category: z.enum(REMINDER_CATEGORIES),
  text: z.string(),
  target: pushTargetSchema,
});

/** What a tap on a notification opens. */
export type PushTarget = z.output<typeof pushTargetSchema>;

export type PushMessage = z.output<typeof pushMessageSchema>;

export const deviceSchema = z.object({
  pushToken: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'This is not a push token'),
  platform: z.enum(['ios', 'android']),
});

export type DeviceFields = z.output<typeof deviceSchema>;

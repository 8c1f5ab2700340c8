import type { ReminderCategory } from './prefs.ts';

/** What a tap on a notification opens. Strings only, since the system stores it. */
export type PushTarget = { familyId: string; recordId: string; date: string };

export type PushMessage = { category: ReminderCategory; text: string; target: PushTarget };

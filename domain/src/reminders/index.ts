export * from './prefs.ts';
export * from './push.ts';
export * from './queued.ts';
export * from './reminders.ts';
export type { Agenda } from './subjects.ts';
export * from './wording.ts';

export * from './prefs.ts';
export * from './push.ts';

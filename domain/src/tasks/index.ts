export * from './groups.ts';
export * from './status.ts';
export * from './task.ts';

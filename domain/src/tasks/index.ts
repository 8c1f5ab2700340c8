export * from './status.ts';
export * from './task.ts';

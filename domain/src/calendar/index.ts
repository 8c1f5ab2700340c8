export * from './event.ts';
export { occurrenceOn, occurrencesIn, type Occurrence } from './occurrences.ts';
export * from './repeat.ts';
export * from './timeline.ts';
export * from './transfers.ts';

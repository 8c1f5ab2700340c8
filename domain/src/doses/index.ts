export * from './amount.ts';
export * from './dose.ts';
export * from './doubleDoses.ts';
export * from './givenTime.ts';
export * from './history.ts';
export * from './medication.ts';
export { revisedMedication } from './schedule.ts';
export * from './slots.ts';
export * from './warnings.ts';

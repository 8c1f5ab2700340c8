export * from './dose.ts';
export * from './medication.ts';

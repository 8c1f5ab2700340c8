export const MAX_INTERVAL_WEEKS = 52;

export const DAILY = 'FREQ=DAILY';
export const WEEKLY = 'FREQ=WEEKLY';

export const everyWeeks = (weeks: number): string =>
  weeks === 1 ? WEEKLY : `${WEEKLY};INTERVAL=${weeks}`;

/** How many days lie between the starts of two occurrences. */
export const daysBetweenRepeats = (rrule: string): number =>
  rrule === DAILY ? 1 : 7 * Number(rrule.split('INTERVAL=')[1] ?? 1);

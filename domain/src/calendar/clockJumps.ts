import { IANAZone } from 'luxon';

import { FIRST_YEAR, LAST_YEAR } from '../fields.ts';
import { DAY, HOUR, type Span } from '../time/instants.ts';
import { remembered } from '../time/remembered.ts';
import type { Series } from './series.ts';

const WEEK = 7 * DAY;

// Every zone puts its clocks forward at night, and by two hours at most.
const NIGHT_START = 22 * HOUR;
const NIGHT_END = 5 * HOUR;
const LONGEST_JUMP = 2 * HOUR;

/** The weeks of the whole calendar in which the zone's clocks go forward. */
export const weeksWithJump = remembered((zone: string): Span[] => {
  const clock = IANAZone.create(zone);
  const weeks: Span[] = [];
  const first = Date.UTC(FIRST_YEAR, 0);
  let offset = clock.offset(first);
  for (let start = first; start < Date.UTC(LAST_YEAR + 1, 0); start += WEEK) {
    const nextOffset = clock.offset(start + WEEK);
    // The extra day holds what a jump in the week's last hours pushes forward.
    if (nextOffset > offset) weeks.push({ start, end: start + WEEK + DAY });
    offset = nextOffset;
  }
  return weeks;
});

const isAtNight = (time: number): boolean => time >= NIGHT_START || time < NIGHT_END;

/** Whether skipped time could push the end of one series' occurrence past the start of another's. */
export const jumpCouldPush = (ending: Series, starting: Series): boolean => {
  const endTime = (ending.startTime + ending.length) % DAY;
  const gap = (starting.startTime - endTime + DAY) % DAY;
  if (gap >= LONGEST_JUMP) return false;

  const couldMoveWhole = ending.length <= LONGEST_JUMP && isAtNight(ending.startTime);
  // An end and a start that read the same move together.
  return couldMoveWhole || (gap > 0 && isAtNight(endTime));
};

import {
  plusDays,
  sinceMidnight,
  toDayNumber,
  type PlainDate,
  type WallTime,
} from '../time/dates.ts';
import { DAY, HOUR, type Instant } from '../time/instants.ts';
import { dateAt, instantAt, instantToWall } from '../time/zones.ts';

const LAST_NIGHT = 12 * HOUR;

/** A time picked alone is today's, unless yesterday's was only hours ago: 23:30 picked at 00:20. */
export const likelyDayOf = (time: WallTime, now: Instant, zone: string): PlainDate => {
  const today = dateAt(now, zone);
  const yesterday = plusDays(today, -1);
  return now - instantAt(yesterday, time, zone) <= LAST_NIGHT ? yesterday : today;
};

/** When a picked time was. In an hour that occurs twice, it is read on the clock that runs now. */
export const givenInstant = (
  day: PlainDate,
  time: WallTime,
  now: Instant,
  zone: string,
): Instant => {
  const wall = toDayNumber(day) * DAY + sinceMidnight(time);
  const byCurrentClock = now - (instantToWall(now, zone) - wall);
  const hasHappened = byCurrentClock <= now && instantToWall(byCurrentClock, zone) === wall;
  return hasHappened ? byCurrentClock : instantAt(day, time, zone);
};

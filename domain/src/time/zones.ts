import { IANAZone } from 'luxon';

import { fromDayNumber, sinceMidnight, toDayNumber, toWallTime } from './dates.ts';
import type { PlainDate, WallTime } from './dates.ts';
import { DAY, MINUTE, type Instant, type Span } from './instants.ts';
import { remembered } from './remembered.ts';

/** What a wall clock and calendar read, counted in milliseconds as if the zone were UTC. */
export type WallReading = number;

/** Turns instants into one zone's wall readings, and back. */
type WallClock = {
  read: (instant: Instant) => WallReading;
  /** A time that a clock change skips moves forward. One that occurs twice means the first. */
  instantOf: (wall: WallReading) => Instant;
};

export const wallClockOf = remembered((zone: string): WallClock => {
  // Asking the system is slow, above all on a phone, so it is asked about UTC midnights, and about
  // other minutes only on a day when clocks change.
  const offsetInMinute = remembered(
    (minute: number) => IANAZone.create(zone).offset(minute * MINUTE) * MINUTE,
  );
  const offsetAtMidnight = (day: number): number => offsetInMinute((day * DAY) / MINUTE);

  /** The offset that holds through a day and its two neighbours, or null if clocks change then. */
  const steadyOffset = remembered((day: number) => {
    const offset = offsetAtMidnight(day - 1);
    return offset === offsetAtMidnight(day + 2) ? offset : null;
  });

  const offsetAt = (instant: Instant): number => {
    const day = Math.floor(instant / DAY);
    const offset = offsetAtMidnight(day);
    return offset === offsetAtMidnight(day + 1)
      ? offset
      : offsetInMinute(Math.floor(instant / MINUTE));
  };
  const read: WallClock['read'] = instant => instant + offsetAt(instant);

  const instantNearChange = (wall: WallReading): Instant => {
    const byEarlierClock = wall - offsetAt(wall - DAY);
    if (read(byEarlierClock) === wall) return byEarlierClock;

    const byLaterClock = wall - offsetAt(wall + DAY);
    return read(byLaterClock) === wall ? byLaterClock : byEarlierClock;
  };

  return {
    read,
    instantOf: wall => {
      const offset = steadyOffset(Math.floor(wall / DAY));
      return offset === null ? instantNearChange(wall) : wall - offset;
    },
  };
});

export const isKnownZone = (zone: string): boolean => IANAZone.isValidZone(zone);

export const instantToWall = (instant: Instant, zone: string): WallReading =>
  wallClockOf(zone).read(instant);

export const wallToInstant = (wall: WallReading, zone: string): Instant =>
  wallClockOf(zone).instantOf(wall);

export const wallAt = (date: PlainDate, time: WallTime): WallReading =>
  toDayNumber(date) * DAY + sinceMidnight(time);

export const instantAt = (date: PlainDate, time: WallTime, zone: string): Instant =>
  wallToInstant(wallAt(date, time), zone);

export const dateAt = (instant: Instant, zone: string): PlainDate =>
  fromDayNumber(Math.floor(instantToWall(instant, zone) / DAY));

export const timeAt = (instant: Instant, zone: string): WallTime =>
  toWallTime(instantToWall(instant, zone) % DAY);

/** From the local midnight that starts `first` to the one that ends `last`. */
export const spanOfDays = (first: PlainDate, last: PlainDate, zone: string): Span => ({
  start: wallToInstant(toDayNumber(first) * DAY, zone),
  end: wallToInstant((toDayNumber(last) + 1) * DAY, zone),
});

/** "america/new_york" as "America/New_York". The system's older name for a zone is not taken. */
export const inProperCase = (zone: string): string => {
  const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: zone }).resolvedOptions();
  return timeZone.toLowerCase() === zone.toLowerCase() ? timeZone : zone;
};

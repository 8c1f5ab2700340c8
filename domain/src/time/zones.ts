import { IANAZone } from 'luxon';

import { fromDayNumber, sinceMidnight, toDayNumber, toWallTime } from './dates.ts';
import type { PlainDate, WallTime } from './dates.ts';
import { DAY, MINUTE, type Instant, type Span } from './instants.ts';

/** What a wall clock and calendar read, counted in milliseconds as if the zone were UTC. */
export type WallReading = number;

// Asking the system for an offset is slow, above all on a phone, so each day is asked about once.
const midnightOffsets = new Map<string, Map<number, number>>();

const lookUpOffset = (instant: Instant, zone: string): number =>
  IANAZone.create(zone).offset(instant) * MINUTE;

const offsetAtUtcMidnight = (dayNumber: number, zone: string): number => {
  const known = midnightOffsets.get(zone)?.get(dayNumber);
  if (known !== undefined) return known;

  const offset = lookUpOffset(dayNumber * DAY, zone);
  const offsets = midnightOffsets.get(zone) ?? new Map<number, number>();
  midnightOffsets.set(zone, offsets.set(dayNumber, offset));
  return offset;
};

const offsetAt = (instant: Instant, zone: string): number => {
  const dayNumber = Math.floor(instant / DAY);
  const offset = offsetAtUtcMidnight(dayNumber, zone);
  const clocksChange = offset !== offsetAtUtcMidnight(dayNumber + 1, zone);
  return clocksChange ? lookUpOffset(instant, zone) : offset;
};

export const isKnownZone = (zone: string): boolean => IANAZone.isValidZone(zone);

export const instantToWall = (instant: Instant, zone: string): WallReading =>
  instant + offsetAt(instant, zone);

/** A time that a clock change skips moves forward. One that occurs twice means the first. */
export const wallToInstant = (wall: WallReading, zone: string): Instant => {
  const byEarlierClock = wall - offsetAt(wall - DAY, zone);
  if (instantToWall(byEarlierClock, zone) === wall) return byEarlierClock;

  const byLaterClock = wall - offsetAt(wall + DAY, zone);
  return instantToWall(byLaterClock, zone) === wall ? byLaterClock : byEarlierClock;
};

export const instantAt = (date: PlainDate, time: WallTime, zone: string): Instant =>
  wallToInstant(toDayNumber(date) * DAY + sinceMidnight(time), zone);

export const dateAt = (instant: Instant, zone: string): PlainDate =>
  fromDayNumber(Math.floor(instantToWall(instant, zone) / DAY));

export const timeAt = (instant: Instant, zone: string): WallTime =>
  toWallTime(instantToWall(instant, zone) % DAY);

/** From the local midnight that starts `first` to the one that ends `last`. */
export const spanOfDays = (first: PlainDate, last: PlainDate, zone: string): Span => ({
  start: wallToInstant(toDayNumber(first) * DAY, zone),
  end: wallToInstant((toDayNumber(last) + 1) * DAY, zone),
});

import { LAST_YEAR } from '../fields.ts';
import { toDayNumber } from '../time/dates.ts';
import { DAY, toInstant, type Span } from '../time/instants.ts';
import { instantToWall, wallClockOf, type WallReading } from '../time/zones.ts';
import type { Timing } from './event.ts';
import { daysBetweenRepeats } from './repeat.ts';

/** An event's timing on the wall clock, where every day has 24 hours. Days are day numbers. */
export type Series = {
  firstDay: number;
  /** No occurrence starts after this day. */
  lastDay: number;
  stepDays: number;
  /** How long after midnight an occurrence starts. */
  startTime: number;
  length: number;
};

export type WallSpan = { start: WallReading; end: WallReading };

const END_OF_CALENDAR = toDayNumber(`${LAST_YEAR}-12-31`);

export const dayOf = (wall: WallReading): number => Math.floor(wall / DAY);

export const seriesOf = (timing: Timing, zone: string): Series => {
  const { allDay, rrule, until } = timing;
  const start = toInstant(timing.start);
  const end = toInstant(timing.end);
  const wallStart = instantToWall(start, zone);
  const wallEnd = instantToWall(end, zone);
  const firstDay = dayOf(wallStart);
  const untilDay = until ? toDayNumber(until) : END_OF_CALENDAR;
  // Where a clock change skips midnight, an all-day event's instants read 01:00.
  const length = allDay ? (dayOf(wallEnd) - firstDay) * DAY : wallEnd - wallStart;

  return {
    firstDay,
    lastDay: rrule ? untilDay : firstDay,
    stepDays: rrule ? daysBetweenRepeats(rrule) : 1,
    startTime: allDay ? 0 : wallStart - firstDay * DAY,
    // Within an hour that occurs twice, the end can read earlier than the start.
    length: length > 0 ? length : end - start,
  };
};

/** The day lies a whole number of repeats before or after the series' first. */
export const isInStep = ({ firstDay, stepDays }: Series, day: number): boolean =>
  (day - firstDay) % stepDays === 0;

/** `day` itself, if it is in step. */
export const nextDayInStep = ({ firstDay, stepDays }: Series, day: number): number =>
  firstDay + Math.ceil((day - firstDay) / stepDays) * stepDays;

/** The day of the first occurrence that ends after `wall`, whatever the series' last day. */
export const firstDayEndingAfter = (series: Series, wall: WallReading): number => {
  const earliest = dayOf(wall - series.startTime - series.length) + 1;
  return nextDayInStep(series, Math.max(series.firstDay, earliest));
};

/** The days of the occurrences that reach into the span, exceptions included. */
export const daysTouching = (series: Series, span: WallSpan): number[] => {
  const lastDay = Math.min(series.lastDay, dayOf(span.end - series.startTime - 1));
  const days: number[] = [];
  for (let day = firstDayEndingAfter(series, span.start); day <= lastDay; day += series.stepDays) {
    days.push(day);
  }
  return days;
};

export const wallSpanOn = ({ startTime, length }: Series, day: number): WallSpan => {
  const start = day * DAY + startTime;
  return { start, end: start + length };
};

/** A skipped start that moves forward to the end, or past it, takes the end along. */
export const toSpan = (wall: WallSpan, zone: string): Span => {
  const clock = wallClockOf(zone);
  const start = clock.instantOf(wall.start);
  const end = clock.instantOf(wall.end);
  return { start, end: end > start ? end : start + wall.end - wall.start };
};

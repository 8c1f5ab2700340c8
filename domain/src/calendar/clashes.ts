import type { Instant, Span } from '../time/instants.ts';
import { jumpCouldPush, weeksWithJump } from './clockJumps.ts';
import type { Timing } from './event.ts';
import { occurrencesOf, repeatOn, spansOverlap, storedSpan } from './occurrences.ts';
import { daysTouching, firstDayEndingAfter, seriesOf, wallSpanOn } from './series.ts';

const greatestCommonDivisor = (first: number, second: number): number =>
  second === 0 ? first : greatestCommonDivisor(second, first % second);

const leastCommonMultiple = (first: number, second: number): number =>
  (first * second) / greatestCommonDivisor(first, second);

const sharedStart = (first: Span | null, second: Span | null): Instant | null =>
  first && second && spansOverlap(first, second) ? Math.max(first.start, second.start) : null;

const earlier = (first: Instant | null, second: Instant | null): Instant | null =>
  first === null || second === null ? (first ?? second) : Math.min(first, second);

const clashWithOneOff = (oneOff: Timing, other: Timing, zone: string): Instant | null => {
  const span = storedSpan(oneOff);
  return sharedStart(span, occurrencesOf(other, span, zone)[0] ?? null);
};

/**
 * On the wall clock, two series fall the same way again after a cycle of both their steps. So the
 * walk ends once a whole cycle passes without their meeting, and otherwise at the first meeting
 * that no exception or clock change undoes.
 */
const clashOnWallClock = (walked: Timing, other: Timing, zone: string): Instant | null => {
  const series = seriesOf(walked, zone);
  const otherSeries = seriesOf(other, zone);
  const { stepDays } = series;
  // The rarer series has fewer occurrences to walk.
  if (stepDays < otherSeries.stepDays) return clashOnWallClock(other, walked, zone);

  const cycle = leastCommonMultiple(stepDays, otherSeries.stepDays);
  const otherStart = wallSpanOn(otherSeries, otherSeries.firstDay).start;
  const firstDay = firstDayEndingAfter(series, otherStart);
  let lastChance = firstDay + cycle;

  for (let day = firstDay; day <= Math.min(series.lastDay, lastChance); day += stepDays) {
    for (const otherDay of daysTouching(otherSeries, wallSpanOn(series, day))) {
      if (walked === other && otherDay === day) continue;
      lastChance = day + cycle;
      const occurrence = repeatOn(walked, series, day, zone);
      if (!occurrence) break;
      const clash = sharedStart(occurrence, repeatOn(other, otherSeries, otherDay, zone));
      if (clash !== null) return clash;
    }
  }
  return null;
};

/** A block that ends at a skipped 02:30 runs to 03:30, into one that starts at 03:00. */
const clashByClockJump = (first: Timing, second: Timing, zone: string): Instant | null => {
  const firstSeries = seriesOf(first, zone);
  const secondSeries = seriesOf(second, zone);
  if (!jumpCouldPush(firstSeries, secondSeries) && !jumpCouldPush(secondSeries, firstSeries)) {
    return null;
  }
  for (const week of weeksWithJump(zone)) {
    for (const occurrence of occurrencesOf(first, week, zone)) {
      const met = occurrencesOf(second, occurrence, zone).find(
        ({ date }) => first !== second || date !== occurrence.date,
      );
      if (met) return sharedStart(occurrence, met);
    }
  }
  return null;
};

/**
 * The first instant that occurrences of both events cover, however far ahead. Given one event
 * twice, the first that two of its own occurrences cover.
 */
export const firstClash = (first: Timing, second: Timing, zone: string): Instant | null => {
  if (!first.rrule) return first === second ? null : clashWithOneOff(first, second, zone);
  if (!second.rrule) return clashWithOneOff(second, first, zone);
  return earlier(clashOnWallClock(first, second, zone), clashByClockJump(first, second, zone));
};

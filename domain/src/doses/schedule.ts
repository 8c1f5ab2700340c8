import { distinct, sortedBy } from '../lists.ts';
import { plusDays } from '../time/dates.ts';
import { DAY, toInstant, toIso, type Instant, type Span } from '../time/instants.ts';
import { dateAt, instantAt } from '../time/zones.ts';
import type { DoseSchedule, Medication } from './medication.ts';

// No screen or reminder looks at slots before yesterday.
const FORMER_SCHEDULE_DAYS = 3;
const MAX_FORMER_SCHEDULES = 50;

/** A stopped medication has no times. */
export const scheduleOf = ({ active, times, startDate, endDate }: Medication): DoseSchedule => ({
  times: active ? times : [],
  startDate,
  endDate,
});

/** In order. Two times that a clock change folds into one instant count once. */
export const scheduledInstants = (
  { times, startDate, endDate }: DoseSchedule,
  span: Span,
  zone: string,
): Instant[] => {
  const instants: Instant[] = [];
  const lastDay = dateAt(span.end, zone);
  // A day early, because a clock change at midnight can push a time into the next day.
  for (let day = plusDays(dateAt(span.start, zone), -1); day <= lastDay; day = plusDays(day, 1)) {
    if (day < startDate || (endDate && day > endDate)) continue;
    instants.push(...times.map(time => instantAt(day, time, zone)));
  }
  const inSpan = instants.filter(instant => instant >= span.start && instant < span.end);
  return sortedBy(distinct(inSpan), instant => instant);
};

const isSameSchedule = (first: DoseSchedule, second: DoseSchedule): boolean =>
  first.times.join() === second.times.join() &&
  first.startDate === second.startDate &&
  first.endDate === second.endDate;

/** Applies an edit, a stop or a restart from now on, and remembers the schedule until now. */
export const revisedMedication = (
  before: Medication,
  changes: Partial<Medication>,
  now: Instant,
): Medication => {
  const after = { ...before, ...changes, updatedAt: toIso(now) };
  if (isSameSchedule(scheduleOf(before), scheduleOf(after))) return after;

  const ended = { ...scheduleOf(before), from: before.scheduleFrom, until: toIso(now) };
  const formerSchedules = [...before.formerSchedules, ended]
    .filter(({ until }) => now - toInstant(until) <= FORMER_SCHEDULE_DAYS * DAY)
    .slice(-MAX_FORMER_SCHEDULES);
  return { ...after, scheduleFrom: toIso(now), formerSchedules };
};

import { z } from 'zod';

import { childIdsField, dateField, idField, timeField } from '../fields.ts';
import { weekdayOf } from '../time/dates.ts';
import { DAY } from '../time/instants.ts';
import { instantAt, wallAt } from '../time/zones.ts';
import { custodyTitle, type CalendarChange, type Draft, type FamilyEvent } from './event.ts';
import { defaultReminderOffsets, locationField } from './eventSchema.ts';
import { everyWeeks } from './repeat.ts';
import { blocksToReplace, remainsBefore } from './replacement.ts';
import { timingFrom } from './timing.ts';

export const SCHEDULE_NIGHTS = 14;

/** Which of two parents has each of 14 nights, Monday first. */
export const CUSTODY_PATTERNS = [
  { name: 'alternatingWeeks', nights: 'AAAAAAA BBBBBBB' },
  { name: '2-2-3', nights: 'AABBAAA BBAABBB' },
  { name: '2-2-5-5', nights: 'AABBAAA AABBBBB' },
  { name: '3-4-4-3', nights: 'AAABBBB AAAABBB' },
  { name: '4-3', nights: 'AAAABBB AAAABBB' },
  { name: 'everyOtherWeekend', nights: 'AAAABBA AAAAAAA' },
] as const;

export type CustodyPattern = (typeof CUSTODY_PATTERNS)[number]['name'];

/** The first of the parents has the pattern's A nights, and the second its B nights. */
export const nightsOfPattern = (name: CustodyPattern, parentIds: string[]): string[] =>
  CUSTODY_PATTERNS.filter(pattern => pattern.name === name)
    .flatMap(pattern => [...pattern.nights.replace(' ', '')])
    .flatMap(letter => parentIds['AB'.indexOf(letter)] ?? []);

export const custodyScheduleSchema = z.object({
  /** A parent for each night of two weeks, Monday first. `startDate` lies in the first week. */
  nights: z.array(idField).length(SCHEDULE_NIGHTS, `Give a parent for ${SCHEDULE_NIGHTS} nights`),
  startDate: dateField,
  transferTime: timeField,
  childIds: childIdsField.refine(ids => ids.length > 0, 'Choose at least one child'),
  location: locationField,
});

export type CustodySchedule = z.output<typeof custodyScheduleSchema>;

/** Nights in a row with one parent, counted from the schedule's start. */
type Run = { parentId: string; from: number; to: number; rrule: string | null };

/** One round of the rotation, from the start date's night on. Two weeks that are alike are one. */
const cycleOf = ({ nights, startDate }: CustodySchedule): string[] => {
  const firstNight = weekdayOf(startDate) - 1;
  const fromStart = [...nights.slice(firstNight), ...nights.slice(0, firstNight)];
  const weeksAreAlike = nights.every((parentId, night) => parentId === nights[night % 7]);
  return weeksAreAlike ? fromStart.slice(0, 7) : fromStart;
};

const runsOf = (cycle: string[]): Run[] => {
  const rrule = everyWeeks(cycle.length / 7);
  const runs: Run[] = [];
  for (const [night, parentId] of cycle.entries()) {
    const current = runs.at(-1);
    if (current?.parentId === parentId) current.to += 1;
    else runs.push({ parentId, from: night, to: night + 1, rrule });
  }

  // A schedule that starts in the middle of a run has that part once, and the whole run after.
  const [first, ...later] = runs;
  const last = later.pop();
  if (!first || last?.parentId !== first.parentId) return runs;
  return [{ ...first, rrule: null }, ...later, { ...last, to: last.to + first.to }];
};

const blockOf = (run: Run, schedule: CustodySchedule, title: string, zone: string): Draft => {
  const opening = wallAt(schedule.startDate, schedule.transferTime);
  const first = { start: opening + run.from * DAY, end: opening + run.to * DAY };
  return {
    ...timingFrom(first, { allDay: false, rrule: run.rrule, until: null, exceptions: [] }, zone),
    id: null,
    type: 'custody',
    title,
    childIds: schedule.childIds,
    custodyParentId: run.parentId,
    isSwap: false,
    location: schedule.location,
    notes: '',
    reminderOffsetsMin: defaultReminderOffsets('custody'),
  };
};

/** Ordinary repeating blocks, in the place of the children's regular ones from the first transfer on. */
export const planSchedule = (
  events: readonly FamilyEvent[],
  schedule: CustodySchedule,
  nameOf: (parentId: string) => string,
  zone: string,
): CalendarChange => {
  const { childIds, startDate, transferTime } = schedule;
  const takeover = { childIds, at: instantAt(startDate, transferTime, zone) };
  const replaced = blocksToReplace(events, takeover, zone);
  return {
    placed: runsOf(cycleOf(schedule)).map(run =>
      blockOf(run, schedule, custodyTitle(nameOf(run.parentId)), zone),
    ),
    remains: replaced.flatMap(block => remainsBefore(block, takeover, zone)),
    replaced,
  };
};

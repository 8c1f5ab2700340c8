import { randomUUID } from 'node:crypto';

import { dateAt, nightsOfPattern, planSchedule, timeAt } from '@twinporch/domain';

import { isoAt, NEW_YORK } from './time.ts';

/** An event for Mia between two New York times, each as `at` takes it. */
export const anEvent = (start: string, end: string, fields = {}) => ({
  id: `event from ${start}`,
  familyId: 'riveras',
  type: 'activity',
  title: 'Soccer practice',
  childIds: ['mia'],
  start: isoAt(start),
  end: isoAt(end),
  allDay: false,
  rrule: null,
  until: null,
  exceptions: [],
  custodyParentId: null,
  isSwap: false,
  location: '',
  notes: '',
  reminderOffsetsMin: [],
  updatedBy: 'alex',
  updatedAt: isoAt('2026-01-01 09:00'),
  ...fields,
});

export const aBlock = (custodyParentId: string, start: string, end: string, fields = {}) =>
  anEvent(start, end, {
    id: `${custodyParentId} from ${start}`,
    type: 'custody',
    title: 'Custody',
    custodyParentId,
    reminderOffsetsMin: [60],
    ...fields,
  });

/** The reverse of `at`: '2027-03-14 03:30'. */
export const wallText = (instant: number, zone = NEW_YORK) =>
  `${dateAt(instant, zone)} ${timeAt(instant, zone)}`;

/** The calendar once a change is saved. */
export const afterChange = (events, { placed, remains, replaced }) => [
  ...events.filter(event => !replaced.includes(event)),
  ...[...remains, ...placed].map(draft => ({ ...draft, id: draft.id ?? randomUUID() })),
];

/** The calendar once Mia has a schedule in which Alex is parent A and Sam parent B. */
export const withSchedule = (events, pattern, startDate: string, fields = {}) => {
  const nights = nightsOfPattern(pattern, ['alex', 'sam']);
  const schedule = { nights, startDate, transferTime: '17:00', childIds: ['mia'], location: '' };
  return afterChange(events, planSchedule(events, { ...schedule, ...fields }, String, NEW_YORK));
};

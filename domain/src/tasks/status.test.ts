import { at, isoAt } from '../../../tests/support/time.ts';
import { afterStatusChange, believedChangeTime } from './status.ts';

const OPEN = { status: 'open', completedBy: null, completedAt: null };
const DONE_BY_SAM = { status: 'done', completedBy: 'sam', completedAt: isoAt('08:00') };

test('a completion names who made it and when', () => {
  const change = { status: 'done', changedAt: isoAt('08:00') };

  expect(afterStatusChange(OPEN, change, 'sam')).toEqual(DONE_BY_SAM);
});

test('a second completion changes nothing', () => {
  const change = { status: 'done', changedAt: isoAt('07:00') };

  expect(afterStatusChange(DONE_BY_SAM, change, 'alex')).toEqual(DONE_BY_SAM);
});

test('a reopening clears the completion that the person saw', () => {
  const change = { status: 'open', changedAt: isoAt('09:00'), seenCompletedBy: 'sam' };

  expect(afterStatusChange(DONE_BY_SAM, change, 'alex')).toEqual(OPEN);
});

test("taking back one's own tick leaves a completion from the other home", () => {
  const change = { status: 'open', changedAt: isoAt('09:00'), seenCompletedBy: 'alex' };

  expect(afterStatusChange(DONE_BY_SAM, change, 'alex')).toEqual(DONE_BY_SAM);
});

test.each([
  ['2027-01-05 18:00', '2027-01-05 18:00'],
  ['2027-01-07 09:05', '2027-01-07 09:00'],
  ['2020-01-01 00:00', '2026-12-31 09:00'],
])('at 09:00 on 7 January, a change dated %s counts from %s', (claimed, believed) => {
  expect(believedChangeTime(at(claimed), at('09:00'))).toBe(at(believed));
});

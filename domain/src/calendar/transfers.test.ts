import { aBlock, wallText, withSchedule } from '../../../tests/support/events.ts';
import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { spanOfDays } from '../time/zones.ts';
import { parentAt } from './timeline.ts';
import { placeOfTransfer, transfersIn } from './transfers.ts';

const transfersFrom = (events, first, last) =>
  transfersIn(events, spanOfDays(first, last, NEW_YORK), NEW_YORK);
const movesFrom = (events, first, last) =>
  transfersFrom(events, first, last).map(move => [
    wallText(move.at),
    move.fromParentId,
    move.toParentId,
  ]);

const alexsWeek = aBlock('alex', '2027-01-04 17:00', '2027-01-11 17:00');

test('a child belongs to the receiving parent from the very instant of a transfer', () => {
  const events = withSchedule([], '2-2-3', '2027-01-04');

  expect(parentAt(events, 'mia', at('2027-01-06 17:00') - 1, NEW_YORK)).toBe('alex');
  expect(parentAt(events, 'mia', at('2027-01-06 17:00'), NEW_YORK)).toBe('sam');
});

test('a block that is under way when the span starts makes no transfer', () => {
  expect(movesFrom([alexsWeek], '2027-01-05', '2027-01-31')).toEqual([]);
});

test('two adjoining blocks of one parent make no transfer', () => {
  const nextWeek = aBlock('alex', '2027-01-11 17:00', '2027-01-18 17:00');

  expect(movesFrom([alexsWeek, nextWeek], '2027-01-05', '2027-01-31')).toEqual([]);
});

test('a block after a gap makes a transfer from nobody', () => {
  const later = aBlock('alex', '2027-01-15 17:00', '2027-01-17 17:00');

  expect(movesFrom([alexsWeek, later], '2027-01-05', '2027-01-31')).toEqual([
    ['2027-01-15 17:00', null, 'alex'],
  ]);
});

test('a swap makes a transfer at its start and another at its end', () => {
  const swap = aBlock('sam', '2027-01-09 10:00', '2027-01-10 18:00', { isSwap: true });

  expect(movesFrom([alexsWeek, swap], '2027-01-05', '2027-01-31')).toEqual([
    ['2027-01-09 10:00', 'alex', 'sam'],
    ['2027-01-10 18:00', 'sam', 'alex'],
  ]);
});

test('a swap for one child leaves their sibling where they are', () => {
  const both = { ...alexsWeek, childIds: ['mia', 'leo'] };
  const swap = aBlock('sam', '2027-01-09 10:00', '2027-01-10 18:00', { isSwap: true });

  expect(parentAt([both, swap], 'leo', at('2027-01-09 12:00'), NEW_YORK)).toBe('alex');
});

test('children who move together by a block each make one transfer, with the reminders of both', () => {
  const leosWeek = { ...alexsWeek, id: 'leo', childIds: ['leo'], reminderOffsetsMin: [15] };

  expect(transfersFrom([alexsWeek, leosWeek], '2027-01-04', '2027-01-04')).toMatchObject([
    { childIds: ['mia', 'leo'], reminderOffsetsMin: [60, 15] },
  ]);
});

test('the end of a swap does not borrow the place where the regular block starts', () => {
  const fromSchool = { ...alexsWeek, location: 'School' };
  const swap = aBlock('sam', '2027-01-09 10:00', '2027-01-10 18:00', {
    isSwap: true,
    location: 'Station',
  });

  const transfers = transfersFrom([fromSchool, swap], '2027-01-04', '2027-01-10');

  expect(transfers.map(placeOfTransfer)).toEqual(['School', 'Station', '']);
});

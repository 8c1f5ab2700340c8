import { aBlock } from '../../../tests/support/events.ts';
import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { custodyNow } from './custodyNow.ts';
import { everyWeeks, WEEKLY } from './repeat.ts';

const custodyAt = (time, ...blocks) => custodyNow(blocks, ['mia', 'leo'], at(time), NEW_YORK);

const alexsWeek = aBlock('alex', '2027-01-04 17:00', '2027-01-11 17:00');
const samsWeek = aBlock('sam', '2027-01-11 17:00', '2027-01-18 17:00');

test('the next transfer is found months ahead', () => {
  const summer = aBlock('sam', '2027-07-01 10:00', '2027-07-31 10:00');

  expect(custodyAt('09:00', summer).nextTransfers).toMatchObject([{ at: at('2027-07-01 10:00') }]);
});

test('a child who is always with one parent has no next transfer', () => {
  expect(custodyAt('09:00', { ...alexsWeek, rrule: WEEKLY }).nextTransfers).toEqual([]);
});

test('a stay that lasts to the next transfer ends in no gap', () => {
  expect(custodyAt('09:00', alexsWeek, samsWeek).whereabouts).toMatchObject([{ gapFrom: null }]);
});

test('a sibling without custody blocks is left out', () => {
  expect(custodyAt('09:00', alexsWeek).whereabouts).toMatchObject([{ childIds: ['mia'] }]);
});

describe('with only Sam’s weekends on the calendar', () => {
  const weekends = aBlock('sam', '2027-01-08 17:00', '2027-01-10 17:00', { rrule: everyWeeks(2) });

  test('a weekday is not scheduled', () => {
    expect(custodyAt('2027-01-07 09:00', weekends).whereabouts).toEqual([
      { childIds: ['mia'], parentId: null, gapFrom: null },
    ]);
  });

  test('a weekend says when it ends', () => {
    expect(custodyAt('2027-01-09 09:00', weekends).whereabouts).toEqual([
      { childIds: ['mia'], parentId: 'sam', gapFrom: at('2027-01-10 17:00') },
    ]);
  });

  test('a weekend that a swap makes longer ends with the swap', () => {
    const swap = aBlock('sam', '2027-01-10 12:00', '2027-01-11 18:00', { isSwap: true });

    expect(custodyAt('2027-01-09 09:00', weekends, swap).whereabouts).toMatchObject([
      { gapFrom: at('2027-01-11 18:00') },
    ]);
  });
});

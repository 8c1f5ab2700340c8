import { aBlock, anEvent, withSchedule } from '../../../tests/support/events.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { calendarDays, eventsForChild } from './days.ts';
import { countNights } from './nights.ts';

const BOTH = ['mia', 'leo'];

const daysFrom = (events, first, last) => calendarDays(events, BOTH, { first, last }, NEW_YORK);
const lanesOn = (events, date) => daysFrom(events, date, date)[0].lanes;
const nightsIn2027 = events => countNights(daysFrom(events, '2027-01-01', '2027-12-31'), BOTH);

describe('nights', () => {
  test.each([
    ['alternatingWeeks', 182, 183],
    ['2-2-3', 182, 183],
    ['2-2-5-5', 182, 183],
    ['3-4-4-3', 182, 183],
    ['4-3', 208, 157],
    ['everyOtherWeekend', 313, 52],
  ])('%s splits 2027 into %i and %i', (pattern, alex, sam) => {
    const events = withSchedule([], pattern, '2026-12-21');

    expect(nightsIn2027(events)).toEqual([{ childIds: ['mia'], nights: { alex, sam } }]);
  });

  test('a Thanksgiving swap for Mia makes her 2-2-3 year 180 and 185, and leaves Leo’s', () => {
    const events = withSchedule([], '2-2-3', '2026-12-21', { childIds: BOTH });
    const swap = aBlock('sam', '2027-11-24 18:00', '2027-11-28 18:00', { isSwap: true });

    expect(nightsIn2027([...events, swap])).toEqual([
      { childIds: ['mia'], nights: { alex: 180, sam: 185 } },
      { childIds: ['leo'], nights: { alex: 182, sam: 183 } },
    ]);
  });

  test('a block that ends at midnight has the night before, and not the one after', () => {
    const saturday = aBlock('sam', '2027-01-09 00:00', '2027-01-10 00:00', { childIds: BOTH });

    expect(nightsIn2027([saturday])).toEqual([{ childIds: BOTH, nights: { sam: 1 } }]);
  });
});

describe('lanes', () => {
  const week = aBlock('alex', '2027-01-04 17:00', '2027-01-11 17:00', { childIds: BOTH });

  test('siblings who spend a day alike share one, with its unscheduled part', () => {
    expect(lanesOn([week], '2027-01-04')).toEqual([{ childIds: BOTH, parentIds: [null, 'alex'] }]);
  });

  test('siblings who are apart get one each', () => {
    const dinner = aBlock('sam', '17:00', '20:00', { isSwap: true });

    expect(lanesOn([week, dinner], '2027-01-07')).toEqual([
      { childIds: ['mia'], parentIds: ['alex', 'sam', 'alex'] },
      { childIds: ['leo'], parentIds: ['alex'] },
    ]);
  });

  test('a child without custody blocks gets none', () => {
    expect(lanesOn([{ ...week, childIds: ['leo'] }], '2027-01-07')).toEqual([
      { childIds: ['leo'], parentIds: ['alex'] },
    ]);
  });

  test('a family without custody blocks has none', () => {
    expect(lanesOn([anEvent('17:00', '18:00')], '2027-01-07')).toEqual([]);
  });
});

test('one child’s calendar keeps the events that are for the whole family', () => {
  const events = [['mia'], ['leo'], []].map(childIds => anEvent('17:00', '18:00', { childIds }));

  expect(eventsForChild(events, 'leo').map(event => event.childIds)).toEqual([['leo'], []]);
});

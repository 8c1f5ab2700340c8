import { aBlock, afterChange, anEvent, wallText } from '../../../tests/support/events.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { spanOfDays } from '../time/zones.ts';
import { planDeletion, planEdit } from './edits.ts';
import { fieldsOfForm, formOfOccurrence, timesMovedTo } from './eventForm.ts';
import { occurrenceOn, occurrencesIn } from './occurrences.ts';
import { findOverlap } from './overlap.ts';
import { DAILY, everyWeeks, WEEKLY } from './repeat.ts';

const thursdays = anEvent('17:00', '18:00', { rrule: WEEKLY, until: '2027-01-31' });
const withoutThe21st = { ...thursdays, exceptions: ['2027-01-21'] };

/** Opens the occurrence in the editor, moves it to `start`, and saves. */
const planMove = (event, scope, date, start, fields = {}) => {
  const form = formOfOccurrence(occurrenceOn(event, date, NEW_YORK), NEW_YORK);
  const [startDate, startTime] = start.split(' ');
  const moved = { ...form, ...timesMovedTo(startDate, startTime, form), ...fields };
  return planEdit(event, fieldsOfForm(moved, NEW_YORK), { scope, date }, NEW_YORK);
};

const startsAfter = (change, first = '2027-01-01', last = '2027-02-28') =>
  occurrencesIn(afterChange([], change), spanOfDays(first, last, NEW_YORK), NEW_YORK).map(
    ({ start }) => wallText(start).slice(5),
  );

describe('editing this occurrence', () => {
  test('moves it alone', () => {
    const change = planMove(thursdays, 'this', '2027-01-14', '2027-01-15 09:00');

    expect(startsAfter(change)).toEqual([
      '01-07 17:00',
      '01-15 09:00',
      '01-21 17:00',
      '01-28 17:00',
    ]);
  });

  const weekends = aBlock('sam', '2027-01-08 17:00', '2027-01-10 17:00', { rrule: WEEKLY });

  test('of a custody block does not clash with its own series', () => {
    const change = planMove(weekends, 'this', '2027-01-15', '2027-01-16 10:00');

    expect(findOverlap([weekends], change, NEW_YORK)).toBeNull();
  });

  test('into a swap leaves the series whole', () => {
    const change = planMove(weekends, 'this', '2027-01-15', '2027-01-16 10:00', {
      isSwap: true,
      rrule: null,
    });

    expect(change).toMatchObject({ placed: [{ id: null, isSwap: true }], replaced: [] });
  });
});

test('a one-off block that is edited into a swap stays under it', () => {
  const weekend = aBlock('sam', '2027-01-08 17:00', '2027-01-10 17:00');

  const change = planMove(weekend, 'all', '2027-01-08', '2027-01-09 10:00', { isSwap: true });

  expect(change).toMatchObject({ placed: [{ id: null, isSwap: true }], replaced: [] });
});

describe('editing this and following', () => {
  test('leaves the earlier ones, and a later deletion stays', () => {
    const change = planMove(withoutThe21st, 'following', '2027-01-14', '2027-01-12 16:00');

    expect(startsAfter(change)).toEqual(['01-07 17:00', '01-12 16:00', '01-26 16:00']);
  });

  test('from the first occurrence keeps one event under its id', () => {
    const change = planMove(thursdays, 'following', '2027-01-07', '2027-01-07 16:00');

    expect(change).toMatchObject({ placed: [{ id: thursdays.id }], remains: [] });
  });
});

describe('editing all', () => {
  test('by an hour leaves a deleted occurrence deleted', () => {
    const change = planMove(withoutThe21st, 'all', '2027-01-14', '2027-01-14 18:00');

    expect(startsAfter(change)).toEqual(['01-07 18:00', '01-14 18:00', '01-28 18:00']);
  });

  test.each([
    ['2027-01-16 17:00', ['01-09 17:00', '01-16 17:00', '01-30 17:00']],
    ['2027-01-10 17:00', ['01-03 17:00', '01-10 17:00', '01-24 17:00', '01-31 17:00']],
  ])('to %s takes the deletion to that weekday', (start, starts) => {
    expect(startsAfter(planMove(withoutThe21st, 'all', '2027-01-14', start))).toEqual(starts);
  });

  test('by a whole week leaves the deletion on its date', () => {
    const change = planMove(withoutThe21st, 'all', '2027-01-07', '2027-01-14 17:00');

    expect(startsAfter(change)).toEqual(['01-14 17:00', '01-28 17:00']);
  });

  test('to every 2 weeks keeps the occurrence that was open', () => {
    const change = planMove(thursdays, 'all', '2027-01-28', '2027-01-28 17:00', {
      rrule: everyWeeks(2),
    });

    expect(startsAfter(change)).toEqual(['01-14 17:00', '01-28 17:00']);
  });

  test('without a date also takes the deletion to the new weekday', () => {
    const { start, end } = anEvent('2027-01-08 17:00', '2027-01-08 18:00');

    const change = planEdit(
      withoutThe21st,
      { ...withoutThe21st, start, end },
      { scope: 'all' },
      NEW_YORK,
    );

    expect(startsAfter(change)).toEqual(['01-08 17:00', '01-15 17:00', '01-29 17:00']);
  });
});

test.each(['following', 'all'])(
  'an edit to %s made from a skipped 02:30 keeps the wall time',
  scope => {
    const nightly = anEvent('02:30', '05:00', { rrule: DAILY });
    const form = formOfOccurrence(occurrenceOn(nightly, '2027-03-14', NEW_YORK), NEW_YORK);

    const change = planEdit(
      nightly,
      fieldsOfForm(form, NEW_YORK),
      { scope, date: '2027-03-14' },
      NEW_YORK,
    );

    expect(startsAfter(change, '2027-03-13', '2027-03-15')).toEqual([
      '03-13 02:30',
      '03-14 03:30',
      '03-15 02:30',
    ]);
  },
);

describe('deleting', () => {
  test.each([
    ['this', ['01-07 17:00', '01-21 17:00', '01-28 17:00']],
    ['following', ['01-07 17:00']],
    ['all', []],
  ])('%s from 14 January leaves %j', (scope, starts) => {
    expect(startsAfter(planDeletion(thursdays, { scope, date: '2027-01-14' }, NEW_YORK))).toEqual(
      starts,
    );
  });

  test('the last occurrence that is left deletes the event', () => {
    const single = { ...thursdays, until: '2027-01-13' };

    expect(planDeletion(single, { scope: 'this', date: '2027-01-07' }, NEW_YORK).remains).toEqual(
      [],
    );
  });
});

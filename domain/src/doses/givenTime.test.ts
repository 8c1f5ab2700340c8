import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { toInstant, toIso } from '../time/instants.ts';
import { givenInstant, likelyDayOf } from './givenTime.ts';

test.each([
  ['23:30', '00:20', '2027-01-06'],
  ['21:00', '07:00', '2027-01-06'],
  ['00:10', '00:20', '2027-01-07'],
  ['08:10', '22:00', '2027-01-07'],
  ['09:30', '09:00', '2027-01-07'],
])('%s picked at %s on 7 January is taken for %s', (time, now, day) => {
  expect(likelyDayOf(time, at(now), NEW_YORK)).toBe(day);
});

test.each([
  ['01:20', 'first 01:30', '05:30', '05:20'],
  ['01:30', 'second 01:30', '06:30', '06:30'],
  ['01:50', 'second 01:30', '06:30', '05:50'],
  ['00:50', 'second 01:30', '06:30', '04:50'],
])('on 7 November, %s picked at the %s (%s UTC) is %s UTC', (time, _, nowUtc, givenUtc) => {
  const now = toInstant(`2027-11-07T${nowUtc}:00Z`);

  expect(toIso(givenInstant('2027-11-07', time, now, NEW_YORK))).toBe(
    `2027-11-07T${givenUtc}:00.000Z`,
  );
});

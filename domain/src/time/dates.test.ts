import { daysFrom, plusDays, plusMonths, weekdayOf } from './dates.ts';

test('adding days crosses a leap day', () => {
  expect(plusDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the days to an earlier date are negative', () => {
  expect(daysFrom('2027-01-07', '2027-01-04')).toBe(-3);
});

test('Sunday is weekday 7', () => {
  expect(weekdayOf('2027-01-03')).toBe(7);
});

test('going back a month crosses the new year', () => {
  expect(plusMonths('2027-01', -1)).toBe('2026-12');
});

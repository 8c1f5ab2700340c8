import fc from 'fast-check';
import { DateTime } from 'luxon';

import { HOUR, toInstant, toIso } from './instants.ts';
import { dateAt, instantAt, spanOfDays, timeAt } from './zones.ts';

const NEW_YORK = 'America/New_York';

test('a time that the spring change skips moves forward', () => {
  expect(timeAt(instantAt('2027-03-14', '02:30', NEW_YORK), NEW_YORK)).toBe('03:30');
});

test('a time that occurs twice means the first', () => {
  expect(toIso(instantAt('2027-11-07', '01:30', NEW_YORK))).toBe('2027-11-07T05:30:00.000Z');
});

test('the day of the spring change lasts 23 hours', () => {
  const day = spanOfDays('2027-03-14', '2027-03-14', NEW_YORK);

  expect(day.end - day.start).toBe(23 * HOUR);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const day = spanOfDays('2027-09-05', '2027-09-05', 'America/Santiago');

  expect(timeAt(day.start, 'America/Santiago')).toBe('01:00');
});

test('wall dates and times agree with luxon', () => {
  const zones = fc.constantFrom(NEW_YORK, 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const instants = fc.integer({ min: toInstant('2020-01-01'), max: toInstant('2040-01-01') });

  fc.assert(
    fc.property(zones, instants, (zone, instant) => {
      expect(`${dateAt(instant, zone)} ${timeAt(instant, zone)}`).toBe(
        DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { aBlock, anEvent, wallText } from '../../../tests/support/events.ts';
import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { toIso } from '../time/instants.ts';
import { instantAt, spanOfDays } from '../time/zones.ts';
import { occurrenceOn, occurrencesIn } from './occurrences.ts';
import { DAILY, everyWeeks, WEEKLY } from './repeat.ts';

const during = (event, first, last, zone = NEW_YORK) =>
  occurrencesIn([event], spanOfDays(first, last, zone), zone);
const datesDuring = (event, first, last) => during(event, first, last).map(({ date }) => date);

test('a weekly block from Friday 17:00 still ends at 17:00 on the Sunday that clocks change', () => {
  const weekends = aBlock('sam', '2027-01-08 17:00', '2027-01-10 17:00', { rrule: WEEKLY });

  expect(during(weekends, '2027-03-14', '2027-03-14')).toMatchObject([
    { date: '2027-03-12', end: at('2027-03-14 17:00') },
  ]);
});

test.each([
  ['America/New_York', '02:30', '2027-03-14 03:30', '2027-03-15 02:30'],
  ['Europe/London', '01:30', '2027-03-28 02:30', '2027-03-29 01:30'],
  ['Australia/Lord_Howe', '02:15', '2027-10-03 02:45', '2027-10-04 02:15'],
  ['America/Santiago', '00:30', '2027-09-05 01:30', '2027-09-06 00:30'],
])('in %s a daily %s event is at %s, and then at %s', (zone, time, skipped, next) => {
  const start = toIso(instantAt('2027-01-01', time, zone));
  const end = toIso(instantAt('2027-01-01', '06:00', zone));
  const daily = anEvent('09:00', '10:00', { start, end, rrule: DAILY });

  const occurrences = during(daily, skipped.slice(0, 10), next.slice(0, 10), zone);

  expect(occurrences.map(occurrence => wallText(occurrence.start, zone))).toEqual([skipped, next]);
});

test('a start that is skipped past its end takes the end along', () => {
  const daily = anEvent('02:30', '03:00', { rrule: DAILY });

  expect(occurrenceOn(daily, '2027-03-14', NEW_YORK)).toMatchObject({
    start: at('2027-03-14 03:30'),
    end: at('2027-03-14 04:00'),
  });
});

test('a repeat at a time that occurs twice takes the first', () => {
  const daily = anEvent('01:30', '03:00', { rrule: DAILY });

  expect(toIso(occurrenceOn(daily, '2027-11-07', NEW_YORK).start)).toBe('2027-11-07T05:30:00.000Z');
});

test('an all-day series that opens on a skipped midnight is back at midnight a week later', () => {
  const zone = 'America/Santiago';
  const { start, end } = spanOfDays('2027-09-05', '2027-09-05', zone);
  const sundays = anEvent('09:00', '10:00', {
    start: toIso(start),
    end: toIso(end),
    allDay: true,
    rrule: WEEKLY,
  });

  expect(occurrenceOn(sundays, '2027-09-12', zone)).toMatchObject(
    spanOfDays('2027-09-12', '2027-09-12', zone),
  );
});

test('a daily 20:00 event from 1 February until 4 February occurs four times', () => {
  const daily = anEvent('2027-02-01 20:00', '2027-02-01 21:00', {
    rrule: DAILY,
    until: '2027-02-04',
  });

  expect(during(daily, '2027-01-01', '2027-12-31')).toHaveLength(4);
});

test('an exception leaves out the occurrence that starts on its day', () => {
  const thursdays = anEvent('20:00', '21:00', { rrule: WEEKLY, exceptions: ['2027-01-14'] });

  expect(datesDuring(thursdays, '2027-01-01', '2027-01-21')).toEqual(['2027-01-07', '2027-01-21']);
});

test('every 3 weeks stays in step ten years on', () => {
  const series = anEvent('17:00', '18:00', { rrule: everyWeeks(3) });

  expect(datesDuring(series, '2037-01-01', '2037-01-31')).toEqual(['2037-01-08', '2037-01-29']);
});

test('an event that ends at midnight is not on the next day', () => {
  const evening = anEvent('2027-01-07 20:00', '2027-01-08 00:00');

  expect(during(evening, '2027-01-08', '2027-01-08')).toEqual([]);
});

test.each(['2026-12-31', '2027-01-08', '2027-01-28'])(
  'Thursdays from 7 to 21 January have no occurrence on %s',
  date => {
    const thursdays = anEvent('17:00', '18:00', { rrule: WEEKLY, until: '2027-01-21' });

    expect(occurrenceOn(thursdays, date, NEW_YORK)).toBeNull();
  },
);

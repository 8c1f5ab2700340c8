import { anEvent, wallText } from '../../../tests/support/events.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { spanOfDays } from '../time/zones.ts';
import { eventFormSchema, fieldsOfForm, formOfOccurrence, timesMovedTo } from './eventForm.ts';
import { occurrencesIn, onlyOccurrence } from './occurrences.ts';
import { DAILY } from './repeat.ts';

const formOf = event => formOfOccurrence(onlyOccurrence(event, NEW_YORK), NEW_YORK);
const soccer = formOf(anEvent('17:00', '18:00'));

const messagesFor = form =>
  Object.fromEntries(
    eventFormSchema(NEW_YORK)
      .safeParse(form)
      .error.issues.map(issue => [issue.path, issue.message]),
  );

test('an all-day event shows its last day inclusive', () => {
  const trip = anEvent('2027-03-13 00:00', '2027-03-15 00:00', { allDay: true });

  expect(formOf(trip)).toMatchObject({ startDate: '2027-03-13', endDate: '2027-03-14' });
});

test('a new start takes the end along, over midnight too', () => {
  expect(timesMovedTo('2027-01-09', '23:30', soccer)).toMatchObject({
    endDate: '2027-01-10',
    endTime: '00:30',
  });
});

test('a series that opens on a skipped time keeps its wall time', () => {
  const nightly = { ...soccer, ...timesMovedTo('2027-03-14', '02:30', soccer), rrule: DAILY };

  const march = spanOfDays('2027-03-01', '2027-03-15', NEW_YORK);
  const occurrences = occurrencesIn([fieldsOfForm(nightly, NEW_YORK)], march, NEW_YORK);

  expect(occurrences.map(({ start }) => wallText(start))).toEqual([
    '2027-03-14 03:30',
    '2027-03-15 02:30',
  ]);
});

test('every fault is named at once, at the form’s field', () => {
  expect(
    messagesFor({ ...soccer, type: 'custody', title: ' ', childIds: [], endTime: '17:00' }),
  ).toEqual({
    title: 'Enter a title',
    childIds: 'Choose at least one child',
    custodyParentId: 'Choose who has the children',
    endDate: 'The end must be later than the start',
  });
});

test.each(['0027-01-07', '1850-01-07', '1969-12-31', '9999-12-31'])(
  'a start on %s gets a message',
  date => {
    const form = { ...soccer, ...timesMovedTo(date, '23:30', soccer), rrule: DAILY };

    expect(messagesFor(form).startDate).toMatch(/^Choose a date/);
  },
);

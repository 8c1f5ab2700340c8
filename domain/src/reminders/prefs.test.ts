import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { DEFAULT_NOTIFICATION_PREFS, isQuietAt, notificationPrefsSchema } from './prefs.ts';

const quiet = (quietStart, quietEnd) => ({ ...DEFAULT_NOTIFICATION_PREFS, quietStart, quietEnd });

test.each([
  ['20:59', false],
  ['21:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('with quiet hours from 21:00 to 07:00, %s is quiet: %s', (time, isQuiet) => {
  expect(isQuietAt(quiet('21:00', '07:00'), at(time), NEW_YORK)).toBe(isQuiet);
});

test.each([
  ['12:59', false],
  ['13:00', true],
  ['15:00', false],
])('with quiet hours from 13:00 to 15:00, %s is quiet: %s', (time, isQuiet) => {
  expect(isQuietAt(quiet('13:00', '15:00'), at(time), NEW_YORK)).toBe(isQuiet);
});

test('no time is quiet at first', () => {
  expect(isQuietAt(DEFAULT_NOTIFICATION_PREFS, at('03:00'), NEW_YORK)).toBe(false);
});

test.each([
  ['21:00', null, 'Quiet hours need a start and an end'],
  ['21:00', '21:00', 'Choose two different times'],
  ['21:00', '25:00', 'Choose a time'],
])('quiet hours from %s to %s are refused', (start, end, message) => {
  expect(notificationPrefsSchema.safeParse(quiet(start, end)).error.issues[0].message).toBe(
    message,
  );
});

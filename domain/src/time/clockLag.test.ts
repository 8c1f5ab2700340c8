import { at } from '../../../tests/support/time.ts';
import { clockLagOf } from './clockLag.ts';
import { HOUR, MINUTE } from './instants.ts';

test('a phone that reads 04:00 at 09:00 lags by five hours', () => {
  expect(clockLagOf(at('09:00'), at('04:00'), at('04:00'))).toBe(5 * HOUR);
});

test('a fast phone has a negative lag', () => {
  expect(clockLagOf(at('09:00'), at('09:07'), at('09:07'))).toBe(-7 * MINUTE);
});

test('a few seconds are no lag', () => {
  expect(clockLagOf(at('09:00') - 20_000, at('09:00'), at('09:00'))).toBe(0);
});

test('an answer that waited for hours in a suspended app shows no lag', () => {
  expect(clockLagOf(at('09:00'), at('09:00'), at('14:00'))).toBe(0);
});

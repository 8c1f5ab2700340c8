import { amountField } from './amount.ts';

test.each([
  ['.5', 0.5],
  ['0,5', 0.5],
  ['1,5', 1.5],
  [' 2.50 ', 2.5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['5.', 5],
  ['٢٫٥', 2.5],
  ['２．５', 2.5],
  [10000, 10000],
])('%j is read as %d', (typed, amount) => {
  expect(amountField.parse(typed)).toBe(amount);
});

test.each([
  ['1,000', 'The comma is unclear. Enter 1000 or 1'],
  ['2,500', 'The comma is unclear. Enter 2500 or 2.5'],
  ['', 'Enter an amount, like 5 or 2.5'],
  ['1/2', 'Enter an amount, like 5 or 2.5'],
  ['1e3', 'Enter an amount, like 5 or 2.5'],
  ['2 5', 'Enter an amount, like 5 or 2.5'],
  [null, 'Enter an amount, like 5 or 2.5'],
  ['0', 'Enter an amount above 0'],
  ['-5', 'Enter an amount above 0'],
  ['10000.001', 'Enter at most 10000'],
  [0.0001, 'Use at most 3 decimals'],
])('%j is refused with "%s"', (typed, message) => {
  expect(amountField.safeParse(typed).error.issues[0].message).toBe(message);
});

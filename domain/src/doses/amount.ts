import { z } from 'zod';

import { withAsciiDigits } from '../fields.ts';

const MAX_AMOUNT = 10_000;
const MAX_DECIMALS = 3;

/** "1,000" is a thousand to some people and one to others. "0,125" can only be a fraction. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const ARABIC_DECIMAL_SEPARATOR = '٫';

const tidyNumber = (typed: string): string =>
  withAsciiDigits(typed)
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(/[．。]/, '.')
    .replace('，', ',')
    .trim();

/** A number, or one as people type it: ".5", "0,5" or " 2.50 ". */
export const typedNumber = (whenUnreadable: string) =>
  z.union([z.number(), z.string()], whenUnreadable).transform((value, context): number => {
    if (typeof value === 'number') return value;
    const text = tidyNumber(value);
    const withPoint = Number(text.replace(',', '.'));
    if (AMBIGUOUS_COMMA.test(text)) {
      context.addIssue(`The comma is unclear. Enter ${text.replace(',', '')} or ${withPoint}`);
    } else if (!DECIMAL_NUMBER.test(text)) {
      context.addIssue(whenUnreadable);
    }
    return withPoint;
  });

export const amountField = typedNumber('Enter an amount, like 5 or 2.5').pipe(
  z
    .number(`Enter at most ${MAX_AMOUNT}`)
    .positive('Enter an amount above 0')
    .max(MAX_AMOUNT, `Enter at most ${MAX_AMOUNT}`)
    .refine(
      amount => Number(amount.toFixed(MAX_DECIMALS)) === amount,
      `Use at most ${MAX_DECIMALS} decimals`,
    ),
);

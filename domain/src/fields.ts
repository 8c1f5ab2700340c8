import { z } from 'zod';

import { distinct } from './lists.ts';
import { toInstant, toIso } from './time/instants.ts';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_CHILDREN = 20;
export const FIRST_YEAR = 1980;
export const LAST_YEAR = 2099;

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits in a row from zero, so a digit's place is its value. */
const digitValue = (digit: string): number => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let place = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - place - 1))) place += 1;
  return place % 10;
};

/** Reads digits from any keyboard: "٥" and "５" both become "5". */
export const withAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, digit => String(digitValue(digit)));

/** Text that a person typed. It may be empty. */
export const typedText = (maxLength: number) =>
  z
    .string('Enter some text')
    .trim()
    .normalize()
    .refine(text => [...text].length <= maxLength, `Use at most ${maxLength} characters`)
    .refine(text => !text.includes('\0'), 'Remove the invisible NUL character');

export const requiredText = (maxLength: number, whenEmpty: string) =>
  z.string(whenEmpty).trim().min(1, whenEmpty).pipe(typedText(maxLength));

export const titleField = requiredText(MAX_TITLE_LENGTH, 'Enter a title');

export const notesField = typedText(MAX_NOTES_LENGTH).default('');

export const idField = z.guid('This is not a valid id').toLowerCase();

export const childIdsField = z
  .array(idField)
  .max(MAX_CHILDREN, `Choose at most ${MAX_CHILDREN} children`)
  .transform(distinct);

const inKnownYears = (iso: string): boolean => {
  const year = Number(iso.slice(0, 4));
  return year >= FIRST_YEAR && year <= LAST_YEAR;
};
const OUTSIDE_KNOWN_YEARS = `Choose a date from ${FIRST_YEAR} to ${LAST_YEAR}`;

export const dateField = z.iso.date('Choose a date').refine(inKnownYears, OUTSIDE_KNOWN_YEARS);

export const timeField = z.iso.time({ precision: -1, error: 'Choose a time' });

export const instantField = z.iso
  .datetime({ offset: true, error: 'Choose a date and time' })
  .refine(inKnownYears, OUTSIDE_KNOWN_YEARS)
  .transform(text => toIso(toInstant(text)));

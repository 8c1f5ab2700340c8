import { dateField, instantField, titleField, withAsciiDigits } from './fields.ts';

const messageOf = (field, value) => field.safeParse(value).error?.issues[0].message;

test.each(['0159', '٠١٥٩', '۰۱۵۹', '०१५९', '０１５９'])('%s reads as 0159', typed => {
  expect(withAsciiDigits(typed)).toBe('0159');
});

test('a title loses the spaces around it', () => {
  expect(titleField.parse('  Dentist ')).toBe('Dentist');
});

test('a title of spaces alone is missing', () => {
  expect(messageOf(titleField, '   ')).toBe('Enter a title');
});

test('a title of 121 characters is too long', () => {
  expect(messageOf(titleField, 'a'.repeat(121))).toBe('Use at most 120 characters');
});

test('a character outside the basic plane counts once', () => {
  expect(titleField.safeParse('𠮷'.repeat(120)).success).toBe(true);
});

test('an instant with an offset is stored in UTC', () => {
  expect(instantField.parse('2027-01-08T17:00:00-05:00')).toBe('2027-01-08T22:00:00.000Z');
});

test('the year 9999 is refused with the years that are allowed', () => {
  expect(messageOf(dateField, '9999-01-01')).toBe('Choose a date from 1980 to 2099');
});

test('30 February is not a date', () => {
  expect(messageOf(dateField, '2027-02-30')).toBe('Choose a date');
});

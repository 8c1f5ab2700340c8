import { calendarDays } from '@twinporch/domain';

import { aBlock } from '../../../tests/support/events.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { dayEntries, isNewOn } from './dayEntries.ts';

const weekend = aBlock('sam', '2027-01-08 17:00', '2027-01-10 17:00');

const newsOfWeekend = (...blocks) =>
  calendarDays(blocks, ['mia'], { first: '2027-01-08', last: '2027-01-10' }, NEW_YORK)
    .flatMap(day => dayEntries(day).filter(entry => isNewOn(day, entry)))
    .map(({ date, stay }) => `${date} ${stay.parentId}`);

test('a stay that ends into a gap is news on its first day and its last', () => {
  expect(newsOfWeekend(weekend)).toEqual(['2027-01-08 sam', '2027-01-10 sam']);
});

test('a stay that the other parent takes over is news on its first day alone', () => {
  const week = aBlock('alex', '2027-01-10 17:00', '2027-01-15 17:00');

  expect(newsOfWeekend(weekend, week)).toEqual(['2027-01-08 sam', '2027-01-10 alex']);
});

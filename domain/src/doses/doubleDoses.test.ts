import { aDose } from '../../../tests/support/doses.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { recentDoubleDoses } from './doubleDoses.ts';

const earlier = aDose('2027-01-04 21:15', { id: 'first', doubleDoseIds: ['second'] });
const later = aDose('2027-01-04 21:40', {
  id: 'second',
  doubleDoseIds: ['first'],
  createdAt: isoAt('07:00'),
});

test('a pair is recent for a day after its second dose arrived', () => {
  expect(recentDoubleDoses([later, earlier], at('2027-01-08 06:59'))).toEqual([{ earlier, later }]);
  expect(recentDoubleDoses([later, earlier], at('2027-01-08 07:00'))).toEqual([]);
});

test('a dose marked in error is in no pair', () => {
  expect(recentDoubleDoses([earlier, { ...later, errorAt: isoAt('08:00') }], at('09:00'))).toEqual(
    [],
  );
});

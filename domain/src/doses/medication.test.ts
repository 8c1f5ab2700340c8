import { aMedication, AMOXICILLIN } from '../../../tests/support/doses.ts';
import { medicationSchema, namesakesOf } from './medication.ts';

const parse = fields => medicationSchema.safeParse({ ...AMOXICILLIN, ...fields });

test('times are put in order', () => {
  expect(parse({ times: ['20:00', '08:00'] }).data.times).toEqual(['08:00', '20:00']);
});

test('an as-needed medication has no times', () => {
  expect(parse({ asNeeded: true }).data.times).toEqual([]);
});

test('a limit may be typed or left blank', () => {
  expect(parse({ minGapHours: '6,5', maxDosesPerDay: ' ' }).data).toMatchObject({
    minGapHours: 6.5,
    maxDosesPerDay: null,
  });
});

test('a course may start and end on the same day', () => {
  expect(parse({ endDate: '2027-01-04' }).success).toBe(true);
});

test.each([
  [{ times: [] }, 'Add at least one time, or choose As needed'],
  [{ times: ['08:00', '08:00'] }, 'Add each time only once'],
  [{ endDate: '2027-01-03' }, 'The end date cannot be before the start date'],
  [{ minGapHours: 169 }, 'Enter 1 to 168 hours'],
  [{ maxDosesPerDay: '2.5' }, 'Enter 1 to 24 doses'],
  [{ maxDosesPerDay: 0 }, 'Enter 1 to 24 doses'],
  [{ doseUnit: null }, 'Choose a unit'],
])('%j is refused under its field', (fields, message) => {
  expect(parse(fields).error.issues).toMatchObject([{ path: Object.keys(fields), message }]);
});

test("namesakes are the child's medications of one name, letter case and spaces aside", () => {
  const same = aMedication({ name: 'vitamin  d 3' });
  const others = [
    aMedication({ name: 'Vitamin D' }),
    aMedication({ name: 'Vitamin D3', childId: 'leo' }),
  ];

  expect(namesakesOf({ childId: 'mia', name: 'Vitamin D3' }, [same, ...others])).toEqual([same]);
});

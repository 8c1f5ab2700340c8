import { aDose, aMedication } from '../../../tests/support/doses.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { dosesInBusiestDay, dosesTooClose, lastDoseOf } from './warnings.ts';

const warnsAt = (time, dose, medication = aMedication(), others = []) =>
  dosesTooClose(medication, { medications: [medication, ...others], doses: [dose] }, at(time))
    .length > 0;

test.each([
  ['04:04', false],
  ['04:05', true],
  ['12:05', true],
  ['12:06', false],
])('against a dose at 08:05, whether one at %s warns is %s', (time, warns) => {
  expect(warnsAt(time, aDose('08:05'))).toBe(warns);
});

test('the four hours are elapsed time across a clock change', () => {
  expect(warnsAt('2027-03-14 05:00', aDose('2027-03-14 00:00'))).toBe(true);
  expect(warnsAt('2027-11-07 04:00', aDose('2027-11-07 00:00'))).toBe(false);
});

test('a minimum gap widens the four hours and never narrows them', () => {
  expect(warnsAt('14:05', aDose('08:05'), aMedication({ minGapHours: 6 }))).toBe(true);
  expect(warnsAt('12:05', aDose('08:05'), aMedication({ minGapHours: 2 }))).toBe(true);
});

test("a stopped namesake's dose warns for as long as that one's gap", () => {
  const namesake = aMedication({ id: 'older', name: 'AMOXICILLIN', active: false, minGapHours: 8 });

  expect(
    warnsAt('16:00', aDose('08:05', { medicationId: 'older' }), aMedication(), [namesake]),
  ).toBe(true);
});

test('a renamed medication still warns of its earlier doses', () => {
  expect(warnsAt('09:00', aDose('08:05'), aMedication({ name: 'Amoxil' }))).toBe(true);
});

test('a dose warns under the name it was logged with after its medication is renamed', () => {
  const renamed = aMedication({ id: 'older', name: 'Old bottle' });
  const dose = aDose('08:05', { medicationId: 'older', medicationName: 'amoxicillin' });

  expect(warnsAt('09:00', dose, aMedication(), [renamed])).toBe(true);
});

test('a dose marked in error does not warn', () => {
  expect(warnsAt('09:00', aDose('08:05', { errorAt: isoAt('08:30') }))).toBe(false);
});

test('the nearest dose comes first', () => {
  const [early, near] = [aDose('06:00'), aDose('09:30')];
  const log = { medications: [aMedication()], doses: [early, near] };

  expect(dosesTooClose(aMedication(), log, at('09:00'))).toEqual([near, early]);
});

test('a backdated dose counts with those given after it', () => {
  expect(dosesInBusiestDay([aDose('08:00'), aDose('14:00'), aDose('20:00')], at('02:00'))).toBe(4);
});

test('doses exactly a day apart are not in the same 24 hours', () => {
  expect(
    dosesInBusiestDay([aDose('2027-01-06 08:00'), aDose('2027-01-08 08:00')], at('08:00')),
  ).toBe(1);
});

test('the last dose comes with the count of the last 24 hours', () => {
  const latest = aDose('08:05');
  const doses = [
    aDose('2027-01-06 09:00'),
    latest,
    aDose('2027-01-06 09:01'),
    aDose('08:30', { errorAt: isoAt('08:31') }),
  ];

  expect(lastDoseOf(doses, at('09:00'))).toEqual({ dose: latest, countInDay: 2 });
});

test('a dose from a slightly fast clock is the last dose', () => {
  const ahead = aDose('09:02');

  expect(lastDoseOf([aDose('02:00'), ahead], at('09:00'))).toEqual({ dose: ahead, countInDay: 2 });
});

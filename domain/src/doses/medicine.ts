import { distinct } from '../lists.ts';
import { doseCounts, type Dose } from './dose.ts';
import { isSameName, namesakesOf, type Medication } from './medication.ts';

export type DoseLog = { medications: readonly Medication[]; doses: readonly Dose[] };

/**
 * The child's doses that count under a medication's name: those of the medications that have it
 * now, and those that were logged under it before their medication was renamed.
 */
export const dosesOfMedicine = (
  medication: Medication,
  { medications, doses }: DoseLog,
): Dose[] => {
  const given = doses.filter(dose => dose.childId === medication.childId && doseCounts(dose));
  const ids = namesakesOf(medication, medications).map(({ id }) => id);
  const spellings = distinct(given.map(dose => dose.medicationName)).filter(name =>
    isSameName(name, medication.name),
  );
  return given.filter(
    dose => ids.includes(dose.medicationId) || spellings.includes(dose.medicationName),
  );
};

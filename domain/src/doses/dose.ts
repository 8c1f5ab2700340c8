import type { IsoInstant } from '../time/instants.ts';
import type { DoseUnit } from './medication.ts';

/** The medication's name and unit, and the giver's name and household, are as they were then. */
export type Dose = {
  id: string;
  clientId: string;
  familyId: string;
  childId: string;
  medicationId: string;
  medicationName: string;
  givenAt: IsoInstant;
  amount: number;
  unit: DoseUnit;
  note: string;
  givenBy: string;
  giverName: string;
  household: string;
  createdAt: IsoInstant;
  /** The doses that the giver was warned about and confirmed. */
  confirmedDoseIds: string[];
  /** Who marked the dose "Entered in error", and when. Such a dose no longer counts. */
  errorBy: string | null;
  errorAt: IsoInstant | null;
};

/** Each medication's most recent dose that counts. */
export const latestDoses = (doses: readonly Dose[]): Dose[] => {
  const latest = new Map<string, Dose>();
  for (const dose of doses) {
    const known = latest.get(dose.medicationId);
    if (!dose.errorAt && (!known || dose.givenAt > known.givenAt))
      latest.set(dose.medicationId, dose);
  }
  return [...latest.values()];
};

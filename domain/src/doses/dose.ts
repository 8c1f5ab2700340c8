import { z } from 'zod';

import { idField, instantField, typedText } from '../fields.ts';
import { isParent, type Member } from '../people/member.ts';
import { toIso, type Instant, type IsoInstant } from '../time/instants.ts';
import { amountField } from './amount.ts';
import { medicationNameField, unitField, type DoseUnit } from './medication.ts';

const MAX_DOSE_NOTE_LENGTH = 500;
const MAX_CONFIRMED_DOSES = 1000;

const clientIdField = z.string().regex(/^[!-~]{1,100}$/, 'This is not a valid id');

/** What a person enters in the Log dose sheet, besides the time. */
export const doseEntrySchema = z.object({
  amount: amountField,
  note: typedText(MAX_DOSE_NOTE_LENGTH).default(''),
});

export const newDoseSchema = doseEntrySchema.extend({
  clientId: clientIdField,
  medicationId: idField,
  givenAt: instantField,
  // What the sheet showed, in case the medication was edited before the dose arrived.
  medicationName: medicationNameField.optional(),
  unit: unitField.optional(),
  confirmedDoseIds: z.array(clientIdField).max(MAX_CONFIRMED_DOSES).default([]),
  queued: z.boolean().default(false),
});

export type NewDose = z.output<typeof newDoseSchema>;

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
  /** The doses that the giver was warned about and confirmed, by id or by `clientId`. */
  confirmedDoseIds: string[];
  /** The doses that still count and that this one clashed with while neither giver was warned. */
  doubleDoseIds: string[];
  /** Who marked the dose "Entered in error", and when. Such a dose no longer counts. */
  errorBy: string | null;
  errorAt: IsoInstant | null;
};

export const doseCounts = (dose: Dose): boolean => !dose.errorAt;

/** The doses that count, both ends included. It compares text, so years of doses cost little. */
export const dosesBetween = (doses: readonly Dose[], first: Instant, last: Instant): Dose[] => {
  const [from, to] = [toIso(first), toIso(last)];
  return doses.filter(dose => dose.givenAt >= from && dose.givenAt <= to && doseCounts(dose));
};

export const mayMarkInError = (member: Pick<Member, 'userId' | 'role'>, dose: Dose): boolean =>
  isParent(member.role) || member.userId === dose.givenBy;

/** Each medication's most recent dose that counts. */
export const latestDoses = (doses: readonly Dose[]): Dose[] => {
  const latest = new Map<string, Dose>();
  for (const dose of doses.filter(doseCounts)) {
    const known = latest.get(dose.medicationId);
    if (!known || dose.givenAt > known.givenAt) latest.set(dose.medicationId, dose);
  }
  return [...latest.values()];
};

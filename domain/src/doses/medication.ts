import { z } from 'zod';

import { dateField, MAX_TITLE_LENGTH, notesField, requiredText, timeField } from '../fields.ts';
import { distinct, sortedBy } from '../lists.ts';
import type { PlainDate, WallTime } from '../time/dates.ts';
import type { IsoInstant } from '../time/instants.ts';
import { amountField, typedNumber } from './amount.ts';

export const DOSE_UNITS = ['mg', 'ml', 'tablet', 'drop', 'puff', 'other'] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

export const MAX_TIMES_A_DAY = 24;
const MAX_GAP_HOURS = 7 * 24;

const NOT_A_GAP = `Enter 1 to ${MAX_GAP_HOURS} hours`;
const NOT_A_COUNT = `Enter 1 to ${MAX_TIMES_A_DAY} doses`;

const gapHours = typedNumber(NOT_A_GAP).pipe(z.number(NOT_A_GAP).min(1).max(MAX_GAP_HOURS));
const doseCount = typedNumber(NOT_A_COUNT).pipe(z.int(NOT_A_COUNT).min(1).max(MAX_TIMES_A_DAY));

/** A field that may be left out or left blank. Either way it becomes null. */
const blankable = z
  .union([z.number(), z.string().trim(), z.null()], 'Enter a number')
  .default(null)
  .transform(value => (value === '' ? null : value));

export const medicationNameField = requiredText(MAX_TITLE_LENGTH, 'Enter a name');

export const unitField = z.enum(DOSE_UNITS, 'Choose a unit');

export const medicationSchema = z
  .object({
    name: medicationNameField,
    doseAmount: amountField,
    doseUnit: unitField,
    times: z
      .array(timeField)
      .max(MAX_TIMES_A_DAY, `Add at most ${MAX_TIMES_A_DAY} times`)
      .refine(times => distinct(times).length === times.length, 'Add each time only once')
      .overwrite(times => sortedBy(times, time => time))
      .default([]),
    asNeeded: z.boolean().default(false),
    startDate: dateField,
    endDate: dateField.nullable().default(null),
    instructions: notesField,
    minGapHours: blankable.pipe(gapHours.nullable()),
    maxDosesPerDay: blankable.pipe(doseCount.nullable()),
  })
  .refine(({ asNeeded, times }) => asNeeded || times.length > 0, {
    path: ['times'],
    error: 'Add at least one time, or choose As needed',
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date',
  })
  .overwrite(fields => (fields.asNeeded ? { ...fields, times: [] } : fields));

export type MedicationFields = z.output<typeof medicationSchema>;

/** The times of each day from `startDate` to `endDate`, both included. */
export type DoseSchedule = { times: WallTime[]; startDate: PlainDate; endDate: PlainDate | null };

type FormerSchedule = DoseSchedule & { from: IsoInstant | null; until: IsoInstant };

export type Medication = MedicationFields & {
  id: string;
  familyId: string;
  childId: string;
  active: boolean;
  /** When the schedule last changed, stopped or restarted. Null if it never did. */
  scheduleFrom: IsoInstant | null;
  /** What applied in the days before `scheduleFrom`, oldest first. */
  formerSchedules: FormerSchedule[];
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
};

/** Neither stopped nor past its end date. It may not have started yet. */
export const isCurrentMedication = ({ active, endDate }: Medication, today: PlainDate): boolean =>
  active && (!endDate || today <= endDate);

// Upper case first, so that "ß" meets "ss".
const nameKey = (name: string): string =>
  name.normalize('NFKC').toUpperCase().toLowerCase().replace(/\s/g, '');

/** Letter case and spaces aside. */
export const isSameName = (first: string, second: string): boolean =>
  nameKey(first) === nameKey(second);

/** The child's medications of this name, stopped ones too. */
export const namesakesOf = (
  { childId, name }: Pick<Medication, 'childId' | 'name'>,
  medications: readonly Medication[],
): Medication[] =>
  medications.filter(other => other.childId === childId && isSameName(other.name, name));

import type { PlainDate, WallTime } from '../time/dates.ts';
import type { IsoInstant } from '../time/instants.ts';

export const DOSE_UNITS = ['mg', 'ml', 'tablet', 'drop', 'puff', 'other'] as const;

export type DoseUnit = (typeof DOSE_UNITS)[number];

export type Medication = {
  id: string;
  familyId: string;
  childId: string;
  name: string;
  doseAmount: number;
  doseUnit: DoseUnit;
  times: WallTime[];
  asNeeded: boolean;
  startDate: PlainDate;
  endDate: PlainDate | null;
  instructions: string;
  active: boolean;
  updatedAt: IsoInstant;
};

import { isoAt } from './time.ts';

let doseCount = 0;

/** The fields of POST /medications, but for the family and the child. */
export const AMOXICILLIN = {
  name: 'Amoxicillin',
  doseAmount: 250,
  doseUnit: 'mg',
  times: ['08:00'],
  startDate: '2027-01-04',
};

export const aMedication = (fields = {}) => ({
  ...AMOXICILLIN,
  id: 'amoxicillin',
  familyId: 'riveras',
  childId: 'mia',
  asNeeded: false,
  endDate: null,
  instructions: '',
  minGapHours: null,
  maxDosesPerDay: null,
  active: true,
  scheduleFrom: null,
  formerSchedules: [],
  createdAt: isoAt('2027-01-04 07:00'),
  updatedAt: isoAt('2027-01-04 07:00'),
  ...fields,
});

/** A dose of `aMedication()`, given and entered at '08:05' today or at '2027-01-06 23:30'. */
export const aDose = (time: string, fields = {}) => ({
  id: `dose-${++doseCount}`,
  clientId: `client-${doseCount}`,
  familyId: 'riveras',
  childId: 'mia',
  medicationId: 'amoxicillin',
  medicationName: 'Amoxicillin',
  givenAt: isoAt(time),
  amount: 250,
  unit: 'mg',
  note: '',
  givenBy: 'sam',
  giverName: 'Sam',
  household: "Sam's home",
  createdAt: isoAt(time),
  confirmedDoseIds: [],
  doubleDoseIds: [],
  errorBy: null,
  errorAt: null,
  ...fields,
});

/** Adds Amoxicillin, or what `fields` make of it, through the API. */
export const addMedication = (parent, child, fields = {}) =>
  parent.create('/medications', {
    ...AMOXICILLIN,
    familyId: child.familyId,
    childId: child.id,
    ...fields,
  });

/** The body of POST /doses for a medication's usual dose. */
export const doseOf = (medication, time: string, fields = {}) => ({
  clientId: `client-${++doseCount}`,
  medicationId: medication.id,
  givenAt: isoAt(time),
  amount: medication.doseAmount,
  ...fields,
});

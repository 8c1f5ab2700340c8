import { randomUUID } from 'node:crypto';

import { MINUTE, plusDays, toInstant, toIso } from '@twinporch/domain';
import type { IsoInstant, Medication, MedicationFields, NewDose } from '@twinporch/domain';

import type { SignedInCaller } from '../server/caller.ts';
import type { SampleFamily } from './people.ts';

/** Nobody gives a dose on the dot. */
const MINUTES_LATE = [5, 12, 2, 20, 9, 0, 15];

/** A slot this recent is left due, for whoever opens the app to log. */
const LEFT_DUE = 45 * MINUTE;

const give = (
  giver: SignedInCaller,
  medication: Medication,
  givenAt: IsoInstant,
  fields: Partial<NewDose> = {},
): Promise<{ id: string }> =>
  giver.create('/doses', {
    clientId: randomUUID(),
    medicationId: medication.id,
    givenAt,
    amount: medication.doseAmount,
    ...fields,
  });

const prescribe = (
  { alex, familyId }: SampleFamily,
  childId: string,
  fields: Partial<MedicationFields>,
): Promise<Medication> => alex.create('/medications', { familyId, childId, ...fields });

/** Logs a dose for each slot up to now. Days are counted from today, as `at` counts them. */
const followSchedule = async (
  { at }: SampleFamily,
  medication: Medication,
  [firstDay, lastDay]: [number, number],
  giverAt: (day: number, time: string) => SignedInCaller,
): Promise<void> => {
  for (let day = firstDay; day <= lastDay; day += 1) {
    for (const [position, time] of medication.times.entries()) {
      const slot = toInstant(at(day, time));
      if (slot > toInstant(medication.createdAt) - LEFT_DUE) return;
      const late = MINUTES_LATE.at((day + 2 * position) % MINUTES_LATE.length) ?? 0;
      await give(giverAt(day, time), medication, toIso(slot + late * MINUTE));
    }
  }
};

/** Mia is on day 4 of an antibiotic for an ear infection, with ibuprofen for the pain. */
const treatMia = async (family: SampleFamily): Promise<void> => {
  const { alex, sam, miaId, today, at } = family;
  const amoxicillin = await prescribe(family, miaId, {
    name: 'Amoxicillin',
    doseAmount: 250,
    doseUnit: 'mg',
    times: ['08:00', '14:00', '20:00'],
    startDate: plusDays(today, -3),
    endDate: plusDays(today, 6),
    instructions: 'with food',
  });
  const slip = await give(sam, amoxicillin, at(-1, '14:10'), { amount: 25 });
  await sam.create(`/doses/${slip.id}/error`, {});
  await followSchedule(family, amoxicillin, [-3, 0], day => (day < -1 ? alex : sam));

  const ibuprofen = await prescribe(family, miaId, {
    name: 'Ibuprofen',
    doseAmount: 7.5,
    doseUnit: 'ml',
    asNeeded: true,
    startDate: plusDays(today, -4),
    minGapHours: 6,
    maxDosesPerDay: 3,
  });
  await give(alex, ibuprofen, at(-4, '19:30'), { note: 'Earache, 101.8 °F' });
  await give(alex, ibuprofen, at(-3, '03:15'), { note: 'Woke up crying' });
  await give(alex, ibuprofen, at(-3, '16:45'));
  await give(sam, ibuprofen, at(-1, '21:40'), { note: 'Ear hurt at bedtime' });
};

/** Leo uses an inhaler twice a day, and took an antihistamine until a few weeks ago. */
const treatLeo = async (family: SampleFamily): Promise<void> => {
  const { alex, sam, rosa, leoId, today } = family;
  const parentOn = (day: number): SignedInCaller => (day % 4 > -2 ? sam : alex);
  const inhaler = await prescribe(family, leoId, {
    name: 'Fluticasone',
    doseAmount: 2,
    doseUnit: 'puff',
    times: ['09:00', '19:00'],
    startDate: plusDays(today, -12),
    instructions: 'use the spacer, then rinse mouth',
  });
  await followSchedule(family, inhaler, [-12, 0], (day, time) =>
    time === '09:00' ? rosa : parentOn(day),
  );

  const antihistamine = await prescribe(family, leoId, {
    name: 'Cetirizine',
    doseAmount: 2.5,
    doseUnit: 'ml',
    times: ['18:30'],
    startDate: plusDays(today, -44),
  });
  await followSchedule(family, antihistamine, [-44, -38], parentOn);
  await alex.put(`/medications/${antihistamine.id}/active`, { active: false });
};

export const addMedications = async (family: SampleFamily): Promise<void> => {
  await treatMia(family);
  await treatLeo(family);
};

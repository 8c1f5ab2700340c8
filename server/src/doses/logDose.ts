import { randomUUID } from 'node:crypto';

import { dosesTooClose, neitherWasWarned, timeAt, toInstant, toIso } from '@twinporch/domain';
import type { Dose, NewDose } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import { announcement } from '../live/broadcast.ts';
import { queueDoubleDoseNotice } from '../notifications/deliveries.ts';
import { readSurroundings, type Surroundings } from './surroundings.ts';

const doseFrom = (writer: Writer, entry: NewDose, { medication, giver }: Surroundings): Dose => ({
  id: randomUUID(),
  clientId: entry.clientId,
  familyId: writer.familyId,
  childId: medication.childId,
  medicationId: medication.id,
  medicationName: entry.medicationName ?? medication.name,
  givenAt: entry.givenAt,
  amount: entry.amount,
  unit: entry.unit ?? medication.doseUnit,
  note: entry.note,
  givenBy: writer.userId,
  giverName: giver.displayName,
  household: giver.household,
  createdAt: toIso(writer.now),
  confirmedDoseIds: entry.confirmedDoseIds,
  doubleDoseIds: [],
  errorBy: null,
  errorAt: null,
});

const insertDose = async ({ db, vault, revision }: Writer, dose: Dose): Promise<void> => {
  const { medicationName, amount, unit, note, giverName, household, ...columns } = dose;
  const sealed = vault.seal(dose.id, { medicationName, amount, unit, note, giverName, household });
  await db
    .insertInto('doses')
    .values({ ...columns, revision, sealed })
    .onConflict(conflict => conflict.columns(['familyId', 'clientId']).doNothing())
    .returning(
      announcement(dose.familyId, 'dose.added', { childIds: [dose.childId] }).as('announced'),
    )
    .executeTakeFirstOrThrow(() => invalid('clientId', 'This clientId belongs to another dose'));
};

const refuseClashes = (clashes: Dose[], zone: string): void => {
  const [nearest] = clashes;
  if (!nearest) return;
  const time = timeAt(toInstant(nearest.givenAt), zone);
  const message = `Dose already logged at ${time} by ${nearest.giverName}`;
  throw new Refusal(409, 'dose_too_close', message, { doses: clashes });
};

export const logDose = async (
  writer: Writer,
  sent: NewDose,
): Promise<{ dose: Dose; isNew: boolean }> => {
  // A phone's clock can run fast, and the dose was given all the same.
  const givenAt = Math.min(toInstant(sent.givenAt), writer.now);
  const entry = { ...sent, givenAt: toIso(givenAt) };
  const surroundings = await readSurroundings(writer, entry);
  const { medication, doses } = surroundings;

  const known = doses.find(({ clientId }) => clientId === entry.clientId);
  if (known?.medicationId === medication.id) return { dose: known, isNew: false };

  const logged = doseFrom(writer, entry, surroundings);
  const clashes = dosesTooClose(medication, surroundings, givenAt).filter(other =>
    neitherWasWarned(logged, other),
  );
  // A queued dose was given a while ago, so it is too late to warn. It is kept and marked.
  if (!entry.queued) refuseClashes(clashes, writer.timezone);

  const dose = { ...logged, doubleDoseIds: clashes.map(({ id }) => id) };
  await insertDose(writer, dose);
  if (clashes.length > 0) await queueDoubleDoseNotice(writer, dose, clashes);
  return { dose, isNew: true };
};

import { randomUUID } from 'node:crypto';

import { namesakesOf, revisedMedication, toIso } from '@twinporch/domain';
import type { Medication, MedicationFields } from '@twinporch/domain';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { readMedication, toMedication } from './queries.ts';

const MAX_MEDICATIONS_A_CHILD = 500;

const saveMedication = async (writer: Writer, medication: Medication): Promise<Medication> => {
  const { db, vault, revision } = writer;
  const { id, familyId, childId, active, updatedAt, ...secrets } = medication;
  const otherRows = await db
    .selectFrom('medications')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('childId', '=', childId)
    .where('id', '!=', id)
    .execute();
  if (otherRows.length >= MAX_MEDICATIONS_A_CHILD) {
    throw invalid('name', `A child can have at most ${MAX_MEDICATIONS_A_CHILD} medications`);
  }

  const others = otherRows.map(row => toMedication(vault, row));
  const [namesake] = namesakesOf(medication, others);
  const medicineId = otherRows.find(row => row.id === namesake?.id)?.medicineId ?? randomUUID();

  const content = { medicineId, active, updatedAt, revision, sealed: vault.seal(id, secrets) };
  await db
    .insertInto('medications')
    .values({ id, familyId, childId, ...content })
    .onConflict(conflict => conflict.column('id').doUpdateSet(content))
    .execute();
  await announce(writer, 'medication.changed', { childIds: [childId] });
  return medication;
};

export const addMedication = async (
  writer: Writer,
  fields: MedicationFields & Pick<Medication, 'childId' | 'active'>,
): Promise<Medication> => {
  await checkOwnChildren(writer, [fields.childId], 'childId');
  return saveMedication(writer, {
    ...fields,
    id: randomUUID(),
    familyId: writer.familyId,
    scheduleFrom: null,
    formerSchedules: [],
    createdAt: toIso(writer.now),
    updatedAt: toIso(writer.now),
  });
};

export const reviseMedication = async (
  writer: Writer,
  id: string,
  changes: Partial<Medication>,
): Promise<Medication> =>
  saveMedication(writer, revisedMedication(await readMedication(writer, id), changes, writer.now));

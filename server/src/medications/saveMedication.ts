import { randomUUID } from 'node:crypto';

import { revisedMedication, toIso } from '@twinporch/domain';
import type { Medication, MedicationFields } from '@twinporch/domain';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { invalid } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { linkByName } from './linkByName.ts';
import { readMedication } from './queries.ts';

const MAX_MEDICATIONS_A_CHILD = 500;

const saveMedication = async (writer: Writer, medication: Medication): Promise<Medication> => {
  const { db, vault, revision } = writer;
  const { id, familyId, childId, active, updatedAt, ...secrets } = medication;
  const rows = await db
    .selectFrom('medications')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('childId', '=', childId)
    .execute();
  if (rows.filter(row => row.id !== id).length >= MAX_MEDICATIONS_A_CHILD) {
    throw invalid('name', `A child can have at most ${MAX_MEDICATIONS_A_CHILD} medications`);
  }

  const ofChild = rows.map(row => toRecord(vault, row));
  const { medicineId, formerNames } = await linkByName(writer, medication, ofChild);
  const sealed = vault.seal(id, { ...secrets, formerNames });
  const content = { medicineId, active, updatedAt, revision, sealed };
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

import type { Medication } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import type { Vault } from '../database/vault.ts';
import { notFound } from '../http/refusal.ts';
import type { MedicationTables } from './tables.ts';

export const toMedication = (vault: Vault, row: MedicationTables['medications']): Medication => {
  const { medicineId, formerNames, ...medication } = toRecord(vault, row);
  return medication;
};

export const medicationsSince = async (
  { db, vault }: Reader,
  cursor: Cursor,
): Promise<Medication[]> => {
  const rows = await db.selectFrom('medications').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toMedication(vault, row));
};

export const readMedication = async ({ db, vault }: Reader, id: string): Promise<Medication> => {
  const row = await db
    .selectFrom('medications')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return toMedication(vault, row);
};

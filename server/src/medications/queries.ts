import type { Medication } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';

export const medicationsSince = async (
  { db, vault }: Reader,
  cursor: Cursor,
): Promise<Medication[]> => {
  const rows = await db.selectFrom('medications').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toRecord(vault, row));
};

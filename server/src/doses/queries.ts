import type { Dose } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';

export const dosesSince = async ({ db, vault }: Reader, cursor: Cursor): Promise<Dose[]> => {
  const rows = await db.selectFrom('doses').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toRecord(vault, row));
};

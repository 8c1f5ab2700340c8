import type { Task } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';

export const tasksSince = async ({ db, vault }: Reader, cursor: Cursor): Promise<Task[]> => {
  const rows = await db.selectFrom('tasks').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toRecord(vault, row));
};

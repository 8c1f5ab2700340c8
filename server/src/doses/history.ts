import { HISTORY_PAGE_DOSES, type HistoryCursor, type HistoryPage } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { notFound } from '../http/refusal.ts';

type PageRequest = { childId: string; medicationId?: string; before?: HistoryCursor };

export const readHistoryPage = async (
  { db, vault }: Reader,
  { childId, medicationId, before }: PageRequest,
): Promise<HistoryPage> => {
  await db
    .selectFrom('children')
    .select('id')
    .where('id', '=', childId)
    .executeTakeFirstOrThrow(notFound);

  let query = db
    .selectFrom('doses')
    .selectAll()
    .where('childId', '=', childId)
    .orderBy('givenAt', 'desc')
    .orderBy('id', 'desc')
    // The extra row tells whether another page follows.
    .limit(HISTORY_PAGE_DOSES + 1);
  if (medicationId) query = query.where('medicationId', '=', medicationId);
  if (before) query = query.where(sql<boolean>`(given_at, id) < (${before.givenAt}, ${before.id})`);

  const rows = await query.execute();
  const doses = rows.slice(0, HISTORY_PAGE_DOSES).map(row => toRecord(vault, row));
  const last = doses.at(-1);
  const next = last && rows.length > doses.length ? { givenAt: last.givenAt, id: last.id } : null;
  return { doses, next };
};

import type { FamilyEvent } from '@twinporch/domain';
import { sql } from 'kysely';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';

const childIds = sql<
  string[]
>`array(select child_id from event_children where event_id = events.id)`;

export const eventsSince = async (
  { db, vault }: Reader,
  cursor: Cursor,
): Promise<FamilyEvent[]> => {
  const rows = await db
    .selectFrom('events')
    .selectAll()
    .select(childIds.as('childIds'))
    .where(changedAfter(cursor))
    .execute();

  return rows.map(({ startsAt, endsAt, ...row }) =>
    toRecord(vault, { ...row, start: startsAt, end: endsAt }),
  );
};

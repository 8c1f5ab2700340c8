import type { Deletion } from '@twinporch/domain';

import type { Reader, Writer } from '../database/store.ts';
import type { Audience } from '../live/broadcast.ts';
import { changedAfter, type Cursor } from './cursor.ts';

/**
 * Has the phones that could see a record drop it. Also call it when an edit takes a record out of
 * someone's sight: those who can still see it get the record and not the deletion.
 */
export const withdraw = async (
  { db, familyId, revision }: Writer,
  { kind, id }: Deletion,
  { childIds = [], userIds = [] }: Audience,
): Promise<void> => {
  await db
    .insertInto('deletions')
    .values({ familyId, revision, kind, recordId: id, childIds, userIds })
    .execute();
};

export const deletionsSince = ({ db }: Reader, cursor: Cursor): Promise<Deletion[]> =>
  db
    .selectFrom('deletions')
    .select(['kind', 'recordId as id'])
    .distinct()
    .where(changedAfter(cursor))
    .execute();

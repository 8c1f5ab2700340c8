import type { NotificationPrefs } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader, Writer } from '../database/store.ts';
import { broadcast } from '../live/broadcast.ts';

export const prefsSince = async (
  { db, userId }: Reader,
  cursor: Cursor,
): Promise<NotificationPrefs | null> => {
  const row = await db
    .selectFrom('notificationPrefs')
    .select('prefs')
    .where(changedAfter(cursor))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.prefs ?? null;
};

export const savePrefs = async (
  { db, familyId, userId, revision }: Writer,
  prefs: NotificationPrefs,
): Promise<NotificationPrefs> => {
  await db
    .insertInto('notificationPrefs')
    .values({ familyId, userId, prefs, revision })
    .onConflict(conflict =>
      conflict.columns(['familyId', 'userId']).doUpdateSet({ prefs, revision }),
    )
    .execute();
  // Only the user's own phones need to know.
  await broadcast(db, { userIds: [userId], message: { type: 'family.changed', familyId } });
  return prefs;
};

import type { NotificationPrefs } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';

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

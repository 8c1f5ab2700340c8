import { toIso, type DeviceFields, type Instant } from '@twinporch/domain';

import type { Database } from '../database/connect.ts';

export const registerDevice = (
  database: Database,
  sessionId: string,
  device: DeviceFields,
  now: Instant,
): Promise<void> =>
  database.transaction().execute(async db => {
    // A phone can sign out while its registration is on the way.
    const session = await db
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirst();
    if (!session) return;

    const details = { ...device, lastSeen: toIso(now) };
    await db
      .insertInto('devices')
      .values({ ...details, sessionId, userId: session.userId })
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(details))
      .execute();
  });

export const forgetDevice = async (database: Database, sessionId: string): Promise<void> => {
  await database.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
};

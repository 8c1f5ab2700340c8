import { DAY, toIso, type Instant } from '@twinporch/domain';

import type { Database } from '../database/connect.ts';
import { broadcast } from '../live/broadcast.ts';
import { hashToken, randomToken } from './tokens.ts';

const SESSION_DAYS = 90;

export type Session = { id: string; userId: string };

const expiryFrom = (now: Instant): string => toIso(now + SESSION_DAYS * DAY);

/** Makes the account too, if the address has none. */
export const openSession = async (
  database: Database,
  email: string,
  now: Instant,
): Promise<{ token: string; userId: string }> => {
  const { id: userId } = await database
    .insertInto('users')
    .values({ email, createdAt: toIso(now) })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

  const token = randomToken();
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), expiresAt: expiryFrom(now) })
    .execute();
  return { token, userId };
};

export const findSession = (
  database: Database,
  token: string,
  now: Instant,
): Promise<Session | undefined> =>
  database
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', toIso(now))
    .executeTakeFirst();

export const renewSession = async (database: Database, id: string, now: Instant): Promise<void> => {
  await database
    .updateTable('sessions')
    .set({ expiresAt: expiryFrom(now) })
    .where('id', '=', id)
    .execute();
};

/** Also closes the session's sockets, in every server process. */
export const endSession = async (database: Database, { id, userId }: Session): Promise<void> => {
  await database.deleteFrom('sessions').where('id', '=', id).execute();
  await broadcast(database, { userIds: [userId], endedSessionId: id });
};

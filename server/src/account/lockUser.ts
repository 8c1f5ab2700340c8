import type { Reader } from '../database/store.ts';
import { signedOut } from '../http/refusal.ts';

/** Puts one user's founding, joining and deleting in single file. It comes before a family's lock. */
export const lockUser = ({ db, userId }: Reader): Promise<{ email: string }> =>
  db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);

import type { ChangeType, LiveMessage } from '@twinporch/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connect.ts';

export const CHANNEL = 'twinporch';

/** A push names a child, so it passes through PostgreSQL sealed, for one session to open. */
export type SealedPush = { sessionId: string; sealedPush: string };

/** What server processes tell each other about the sockets of some users. */
export type Broadcast = { userIds: string[] } & (
  { message: LiveMessage } | { endedSessionId: string } | SealedPush
);

/** Who may know of a record besides the parents: these children's caregivers, and these users. */
export type Audience = { childIds?: string[]; userIds?: string[] };

/** Inside a transaction, it goes out at the commit. */
export const broadcast = async (database: Database, news: Broadcast): Promise<void> => {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(news)})`.execute(database);
};

type WideAudience = Audience & { everyone?: boolean };

/** `announce` as an expression, for a statement that is sent anyway. */
export const announcement = (
  familyId: string,
  type: ChangeType,
  { everyone = false, childIds = [], userIds = [] }: WideAudience = {},
): RawBuilder<void> =>
  sql`app.announce(${familyId}, ${type}, ${everyone}, ${childIds}, ${userIds})`;

/** Once the write commits, prompts the phones of the audience to ask for changes. */
export const announce = async (
  { db, familyId }: { db: Database; familyId: string },
  type: ChangeType,
  audience?: WideAudience,
): Promise<void> => {
  await sql`select ${announcement(familyId, type, audience)}`.execute(db);
};

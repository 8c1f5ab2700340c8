import type { ChangeType, LiveMessage } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connect.ts';
import type { Writer } from '../database/store.ts';

export const CHANNEL = 'twinporch';

/** What server processes tell each other about the sockets of some users. */
export type Broadcast = { userIds: string[] } & (
  { message: LiveMessage } | { endedSessionId: string }
);

/** Who may know of a record besides the parents: these children's caregivers, and these users. */
export type Audience = { childIds?: string[]; userIds?: string[] };

/** Inside a transaction, it goes out at the commit. */
export const broadcast = async (database: Database, news: Broadcast): Promise<void> => {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(news)})`.execute(database);
};

/** Once the write commits, prompts the phones of the audience to ask for changes. */
export const announce = async (
  { db, familyId }: Pick<Writer, 'db' | 'familyId'>,
  type: ChangeType,
  { everyone = false, childIds = [], userIds = [] }: Audience & { everyone?: boolean } = {},
): Promise<void> => {
  await sql`select app.announce(${familyId}, ${type}, ${everyone}, ${childIds}, ${userIds})`.execute(
    db,
  );
};

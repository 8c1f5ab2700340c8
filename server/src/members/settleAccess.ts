import { toIso } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Writer } from '../database/store.ts';
import { announce } from '../live/broadcast.ts';

/**
 * Follows every change in what these people may see. Their phones load the family anew, the open
 * tasks that they cannot see go to the owner, and their invites lapse if they are not parents.
 */
export const settleAccess = async (writer: Writer, userIds: string[]): Promise<void> => {
  const { db, familyId, now } = writer;
  await sql`select app.settle_access(${familyId}, ${userIds}, ${toIso(now)})`.execute(db);
  await announce(writer, 'family.changed', { everyone: true, userIds });
};

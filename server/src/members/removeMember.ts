import type { Writer } from '../database/store.ts';
import { checkNotOwner } from './changeRole.ts';
import { settleAccess } from './settleAccess.ts';

/** The profile stays, so that doses, edits and custody blocks keep the person's name. */
export const removeMember = async (writer: Writer, userId: string): Promise<void> => {
  await checkNotOwner(writer, userId);
  await writer.db
    .deleteFrom('memberships')
    .where('familyId', '=', writer.familyId)
    .where('userId', '=', userId)
    .execute();
  await settleAccess(writer, [userId]);
};

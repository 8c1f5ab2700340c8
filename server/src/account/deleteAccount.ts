import { endSession } from '../auth/sessions.ts';
import type { Reader } from '../database/store.ts';
import { raiseRevision } from '../families/queries.ts';
import { roleOf } from '../members/queries.ts';
import { removeMember } from '../members/removeMember.ts';
import { lockUser } from './lockUser.ts';

const leaveEveryFamily = async (leaver: Reader): Promise<void> => {
  // Always in one order, so that two people who share families cannot deadlock.
  const memberships = await leaver.db
    .selectFrom('memberships')
    .select('familyId')
    .where('userId', '=', leaver.userId)
    .orderBy('familyId')
    .execute();

  for (const { familyId } of memberships) {
    const locked = { ...leaver, ...(await raiseRevision(leaver, familyId)), familyId };
    const role = await roleOf(locked, leaver.userId);
    await removeMember({ ...locked, role }, leaver.userId);
  }
};

/** All or nothing. It spans families and sessions, so it runs outside row-level security. */
export const deleteAccount = async (leaver: Reader): Promise<void> => {
  const { db, userId } = leaver;
  const { email } = await lockUser(leaver);
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('userId', '=', userId)
    .execute();

  for (const session of sessions) await endSession(db, session);
  await leaveEveryFamily(leaver);
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
};

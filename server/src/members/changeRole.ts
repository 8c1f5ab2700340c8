import { assignedChildIds, type Access } from '@twinporch/domain';
import { sql } from 'kysely';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { replaceAssignments } from './assignChildren.ts';
import { roleOf } from './queries.ts';
import { settleAccess } from './settleAccess.ts';

export const checkNotOwner = async (writer: Writer, userId: string): Promise<void> => {
  const role = await roleOf(writer, userId);
  if (role === 'owner') {
    const message = 'A family needs an owner. Transfer ownership or delete the family first.';
    throw new Refusal(409, 'owner_needed', message);
  }
};

export const changeRole = async (writer: Writer, userId: string, access: Access): Promise<void> => {
  await checkNotOwner(writer, userId);
  await checkOwnChildren(writer, access.childIds, 'childIds');

  await writer.db
    .updateTable('memberships')
    .set({ role: access.role })
    .where('familyId', '=', writer.familyId)
    .where('userId', '=', userId)
    .execute();
  await replaceAssignments(writer, userId, assignedChildIds(access));
  await settleAccess(writer, [userId]);
};

/** The former owner becomes a co-parent. Both see what they saw before. */
export const transferOwnership = async (writer: Writer, heirId: string): Promise<void> => {
  const transfer = sql<boolean>`app.transfer_ownership(${writer.familyId}, ${heirId})`;
  const { done } = await writer.db.selectNoFrom(transfer.as('done')).executeTakeFirstOrThrow();
  if (!done) throw invalid('userId', 'Choose a co-parent of this family');
  await announce(writer, 'family.changed', { everyone: true });
};

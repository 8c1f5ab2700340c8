import { isParent } from '@twinporch/domain';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';
import { listMembers, roleOf } from './queries.ts';
import { settleAccess } from './settleAccess.ts';

export const addAssignments = async (
  { db, familyId }: Writer,
  userId: string,
  childIds: string[],
): Promise<void> => {
  if (childIds.length === 0) return;
  await db
    .insertInto('caregiverChildren')
    .values(childIds.map(childId => ({ familyId, userId, childId })))
    .execute();
};

/** The caller settles the member's access afterwards. */
export const replaceAssignments = async (
  writer: Writer,
  userId: string,
  childIds: string[],
): Promise<void> => {
  await writer.db
    .deleteFrom('caregiverChildren')
    .where('familyId', '=', writer.familyId)
    .where('userId', '=', userId)
    .execute();
  await addAssignments(writer, userId, childIds);
};

export const setChildrenOf = async (
  writer: Writer,
  caregiverId: string,
  childIds: string[],
): Promise<void> => {
  const role = await roleOf(writer, caregiverId);
  if (isParent(role)) throw invalid('childIds', 'A parent sees every child');
  await checkOwnChildren(writer, childIds, 'childIds');

  await replaceAssignments(writer, caregiverId, childIds);
  await settleAccess(writer, [caregiverId]);
};

export const setCaregiversOf = async (
  writer: Writer,
  childId: string,
  caregiverIds: string[],
): Promise<void> => {
  const caregivers = (await listMembers(writer)).filter(member => !isParent(member.role));
  if (!caregiverIds.every(id => caregivers.some(caregiver => caregiver.userId === id))) {
    throw invalid('caregiverIds', 'Choose a caregiver of this family');
  }

  for (const { userId, childIds } of caregivers) {
    const maySee = caregiverIds.includes(userId);
    if (maySee === childIds.includes(childId)) continue;

    const siblingIds = childIds.filter(id => id !== childId);
    await replaceAssignments(writer, userId, maySee ? [...siblingIds, childId] : siblingIds);
    await settleAccess(writer, [userId]);
  }
};

import { mayTakeTask, type Member, type TaskFields } from '@twinporch/domain';
import { sql } from 'kysely';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';

const findMember = (
  { db, familyId }: Writer,
  userId: string,
): Promise<Pick<Member, 'role' | 'childIds'> | undefined> => {
  const childIds = sql<string[]>`array(
    select child_id from caregiver_children where user_id = ${userId}
  )`;
  return db
    .selectFrom('memberships')
    .select(['role', childIds.as('childIds')])
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .executeTakeFirst();
};

export const assigneeCanSee = async (writer: Writer, task: TaskFields): Promise<boolean> => {
  const assignee = await findMember(writer, task.assigneeId);
  return assignee !== undefined && mayTakeTask(assignee, task.childId);
};

export const checkChildAndAssignee = async (writer: Writer, task: TaskFields): Promise<void> => {
  if (task.childId) await checkOwnChildren(writer, [task.childId], 'childId');
  if (await assigneeCanSee(writer, task)) return;
  throw invalid(
    'assigneeId',
    task.childId ? 'Choose someone who can see this child' : 'Choose a member of this family',
  );
};

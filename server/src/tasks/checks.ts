import { mayTakeTask, type TaskFields } from '@twinporch/domain';
import { sql } from 'kysely';

import { checkOwnChildren } from '../children/checks.ts';
import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';

export const checkChildAndAssignee = async (
  writer: Writer,
  { assigneeId, childId }: TaskFields,
): Promise<void> => {
  if (childId) await checkOwnChildren(writer, [childId], 'childId');

  const childIds = sql<string[]>`array(
    select child_id from caregiver_children where user_id = ${assigneeId}
  )`;
  const assignee = await writer.db
    .selectFrom('memberships')
    .select(['role', childIds.as('childIds')])
    .where('familyId', '=', writer.familyId)
    .where('userId', '=', assigneeId)
    .executeTakeFirst();

  if (!assignee) throw invalid('assigneeId', 'Choose a member of this family');
  if (!mayTakeTask(assignee, childId)) {
    throw invalid('assigneeId', 'Choose someone who can see this child');
  }
};

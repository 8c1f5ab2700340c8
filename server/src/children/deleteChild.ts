import { isParent } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { removeChildFromEvents } from '../events/removeChild.ts';
import { listMembers } from '../members/queries.ts';
import { settleAccess } from '../members/settleAccess.ts';

/** The child's tasks, medications and doses go too, by their foreign keys. */
export const deleteChild = async (writer: Writer, childId: string): Promise<void> => {
  const viewerIds = (await listMembers(writer))
    .filter(({ role, childIds }) => isParent(role) || childIds.includes(childId))
    .map(viewer => viewer.userId);

  await removeChildFromEvents(writer, childId);
  await writer.db.deleteFrom('children').where('id', '=', childId).execute();
  await settleAccess(writer, viewerIds);
};

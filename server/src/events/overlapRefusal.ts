import { toIso, type Overlap } from '@twinporch/domain';

import { childrenSince } from '../children/queries.ts';
import type { Writer } from '../database/store.ts';
import { Refusal } from '../http/refusal.ts';
import { peopleSince } from '../members/queries.ts';

const NAME_LIST = new Intl.ListFormat('en-US');

/** Names the parent, the children and the block that is first in the way. */
export const overlapRefusal = async (
  writer: Writer,
  { at, block, childIds }: Overlap,
): Promise<Refusal> => {
  const everything = { familyId: writer.familyId, since: 0 };
  const { members, formerMembers } = await peopleSince(writer, everything);
  const children = await childrenSince(writer, everything);

  const { id: eventId, custodyParentId: parentId } = block.event;
  const parent = [...members, ...formerMembers].find(({ userId }) => userId === parentId);
  const names = children.filter(({ id }) => childIds.includes(id)).map(child => child.name);
  const when = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: writer.timezone,
  });

  const message =
    `Overlaps custody block with ${parent?.displayName} for ${NAME_LIST.format(names)}, ` +
    `from ${when.format(block.start)} to ${when.format(block.end)}.`;
  return new Refusal(409, 'custody_overlap', message, {
    eventId,
    parentId,
    childIds,
    at: toIso(at),
  });
};

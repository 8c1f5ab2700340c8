import {
  dateAt,
  eventFaults,
  everOccurs,
  findOverlap,
  lifespanOf,
  MAX_EXCEPTIONS,
  occurrenceOn,
  toEventFields,
} from '@twinporch/domain';
import type {
  CalendarChange,
  Draft,
  EventFields,
  EventRequest,
  FamilyEvent,
  Reach,
} from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { invalid, notFound } from '../http/refusal.ts';
import { overlapRefusal } from './overlapRefusal.ts';
import { blocksDuring, findEvent } from './queries.ts';

const MAX_RUNNING_SERIES = 100;

export const notAParent = (field: string): Error =>
  invalid(field, 'Choose a parent of this family');

const checkIsParent = async ({ db, familyId }: Writer, userId: string): Promise<void> => {
  const parent = await db
    .selectFrom('memberships')
    .select('userId')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .where('role', '<>', 'caregiver')
    .executeTakeFirst();
  if (!parent) throw notAParent('custodyParentId');
};

/** The fields to save. A stored block may keep its parent, even one who has left the family. */
export const checkedFields = async (
  writer: Writer,
  request: EventRequest,
  stored?: FamilyEvent,
): Promise<EventFields> => {
  const fields = toEventFields(request, writer.timezone);
  const [fault] = eventFaults(fields, writer.timezone);
  if (fault) throw invalid(fault.field, fault.message);

  const parentId = request.custodyParentId;
  const knownParentIds = [writer.userId, stored?.custodyParentId];
  if (parentId && !knownParentIds.includes(parentId)) await checkIsParent(writer, parentId);
  return fields;
};

/** The event, as long as it still has the occurrence that the request was made from. */
export const eventInReach = async (
  writer: Writer,
  id: string,
  { date }: Reach,
): Promise<FamilyEvent> => {
  const event = await findEvent(writer, id);
  if (!event || (event.rrule && date && !occurrenceOn(event, date, writer.timezone))) {
    throw notFound();
  }
  return event;
};

const checkRoomForSeries = (writer: Writer, added: Draft, blocks: FamilyEvent[]): void => {
  const today = dateAt(writer.now, writer.timezone);
  const running = blocks.filter(({ rrule, until }) => rrule && (until ?? today) >= today);
  const isFull = (childId: string): boolean =>
    running.filter(block => block.childIds.includes(childId)).length >= MAX_RUNNING_SERIES;

  if (added.childIds.some(isFull)) {
    throw invalid(
      'rrule',
      `A child can have at most ${MAX_RUNNING_SERIES} repeating custody blocks`,
    );
  }
};

/** The family's lock is held, so of two blocks saved at the same moment the second sees the first. */
export const checkChange = async (writer: Writer, change: CalendarChange): Promise<void> => {
  const { timezone } = writer;
  if (change.remains.some(series => series.exceptions.length > MAX_EXCEPTIONS)) {
    const limit = `A repeating event can skip at most ${MAX_EXCEPTIONS} days.`;
    throw invalid('scope', `${limit} Change this and the following ones instead.`);
  }

  for (const placed of change.placed) {
    if (!everOccurs(placed, timezone))
      throw invalid('until', 'Every day up to this one is skipped');
    if (placed.type !== 'custody') continue;

    const blocks = await blocksDuring(writer, lifespanOf(placed, timezone));
    if (placed.rrule && !placed.id) checkRoomForSeries(writer, placed, blocks);
    const overlap = findOverlap(blocks, change, timezone);
    if (overlap) throw await overlapRefusal(writer, overlap);
  }
};

import { distinct } from '../lists.ts';
import { DAY, type Instant, type Span } from '../time/instants.ts';
import type { FamilyEvent } from './event.ts';
import type { Occurrence } from './occurrences.ts';
import { custodyTimeline, type Stay } from './timeline.ts';

/** An instant at which a different parent takes over. Children who move together make one. */
export type Transfer = {
  at: Instant;
  /** Null after time that was not scheduled. */
  fromParentId: string | null;
  toParentId: string;
  childIds: string[];
  /** The receiving block. At a swap's end, it is the regular block that resumes. */
  block: Occurrence;
  /** Those of every receiving block, as siblings can arrive by a block each. */
  reminderOffsetsMin: number[];
};

// Nearly every family has a transfer within the first of these, so the others are seldom expanded.
const DAYS_TO_LOOK_AHEAD = [15, 90, 731];

/** The timeline has to begin before `from`, to show who had the children until then. */
export const transfersAlong = (timeline: Stay[], from: Instant): Transfer[] => {
  const transfers = new Map<string, Transfer>();
  const latestStays = new Map<string, Stay>();

  for (const stay of timeline) {
    const { start: at, parentId: toParentId, childId, block } = stay;
    const previous = latestStays.get(childId);
    latestStays.set(childId, stay);
    const fromParentId = previous?.end === at ? previous.parentId : null;
    if (at < from || fromParentId === toParentId) continue;

    const move = `${at} ${fromParentId} ${toParentId}`;
    const siblings = transfers.get(move) ?? { block, childIds: [], reminderOffsetsMin: [] };
    transfers.set(move, {
      at,
      fromParentId,
      toParentId,
      block: siblings.block,
      childIds: [...siblings.childIds, childId],
      reminderOffsetsMin: distinct([
        ...siblings.reminderOffsetsMin,
        ...block.event.reminderOffsetsMin,
      ]),
    });
  }
  return [...transfers.values()];
};

/** The transfers from the span's start up to, but not at, its end, earliest first. */
export const transfersIn = (
  events: readonly FamilyEvent[],
  { start, end }: Span,
  zone: string,
): Transfer[] => transfersAlong(custodyTimeline(events, { start: start - 1, end }, zone), start);

/** The first transfer after `now`, looking two years ahead. */
export const nextTransfer = (
  events: readonly FamilyEvent[],
  now: Instant,
  zone: string,
): Transfer | null => {
  for (const days of DAYS_TO_LOOK_AHEAD) {
    const [transfer] = transfersIn(events, { start: now + 1, end: now + days * DAY }, zone);
    if (transfer) return transfer;
  }
  return null;
};

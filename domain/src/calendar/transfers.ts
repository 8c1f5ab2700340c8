import { distinct } from '../lists.ts';
import type { Instant, Span } from '../time/instants.ts';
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

/** A block's location is where it starts. It does not say where a swap over it ends. */
export const placeOfTransfer = ({ at, block }: Transfer): string =>
  at === block.start ? block.event.location : '';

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
    const { reminderOffsetsMin } = block.event;
    const shared = transfers.get(move);
    if (shared) {
      shared.childIds.push(childId);
      shared.reminderOffsetsMin = distinct([...shared.reminderOffsetsMin, ...reminderOffsetsMin]);
    } else {
      const childIds = [childId];
      transfers.set(move, { at, fromParentId, toParentId, childIds, block, reminderOffsetsMin });
    }
  }
  return [...transfers.values()];
};

/** The transfers from the span's start up to, but not at, its end, earliest first. */
export const transfersIn = (
  events: readonly FamilyEvent[],
  { start, end }: Span,
  zone: string,
): Transfer[] => transfersAlong(custodyTimeline(events, { start: start - 1, end }, zone), start);

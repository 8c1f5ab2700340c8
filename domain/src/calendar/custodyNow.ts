import { DAY, type Instant, type Span } from '../time/instants.ts';
import type { FamilyEvent } from './event.ts';
import { custodyTimeline, parentAt, type Stay } from './timeline.ts';
import { transfersIn, type Transfer } from './transfers.ts';

/** Children who are together. */
export type Whereabouts = {
  childIds: string[];
  /** Null while their time is not scheduled. */
  parentId: string | null;
  /** Set when their stay ends before the next transfer, with nobody taking over. */
  gapFrom: Instant | null;
};

export type CustodyNow = {
  whereabouts: Whereabouts[];
  /** More than one when siblings go different ways at the same moment. */
  nextTransfers: Transfer[];
};

const MOST_DAYS_AHEAD = 731;
// Nearly every family has a transfer within the first of these, so the others are seldom expanded.
const DAYS_TO_LOOK_AHEAD = [15, 90, MOST_DAYS_AHEAD];

const firstTransfersAfter = (
  blocks: readonly FamilyEvent[],
  now: Instant,
  zone: string,
): Transfer[] => {
  for (const days of DAYS_TO_LOOK_AHEAD) {
    const transfers = transfersIn(blocks, { start: now + 1, end: now + days * DAY }, zone);
    const [first] = transfers;
    if (first) return transfers.filter(({ at }) => at === first.at);
  }
  return [];
};

/** Where one child's unbroken stays from the span's start run out, if they do within it. */
const endIntoGap = (stays: Stay[], span: Span): Instant | null => {
  let coveredUntil = span.start;
  for (const { start, end } of stays) {
    if (start === coveredUntil) coveredUntil = end;
  }
  return coveredUntil > span.start && coveredUntil < span.end ? coveredUntil : null;
};

/** A child who lives in one home is in no block, and has no whereabouts to tell. */
export const custodyNow = (
  blocks: readonly FamilyEvent[],
  childIds: string[],
  now: Instant,
  zone: string,
): CustodyNow => {
  const nextTransfers = firstTransfersAfter(blocks, now, zone);
  const untilThen = { start: now, end: nextTransfers[0]?.at ?? now + MOST_DAYS_AHEAD * DAY };
  const timeline = custodyTimeline(blocks, untilThen, zone);
  const movingChildIds = childIds.filter(id => blocks.some(block => block.childIds.includes(id)));

  const whereabouts: Whereabouts[] = [];
  for (const childId of movingChildIds) {
    const stays = timeline.filter(stay => stay.childId === childId);
    const gapFrom = endIntoGap(stays, untilThen);
    const parentId = parentAt(blocks, childId, now, zone);
    const shared = whereabouts.find(each => each.parentId === parentId && each.gapFrom === gapFrom);
    if (shared) shared.childIds.push(childId);
    else whereabouts.push({ childIds: [childId], parentId, gapFrom });
  }
  return { whereabouts, nextTransfers };
};

import { sortedBy } from '../lists.ts';
import type { Instant } from '../time/instants.ts';
import { firstClash } from './clashes.ts';
import { isCustodyBlock, type CalendarChange, type Draft, type FamilyEvent } from './event.ts';
import { occurrencesOf, type Occurrence } from './occurrences.ts';

/** Two custody blocks that claim the same children at once. */
export type Overlap = {
  /** The first instant that both cover. */
  at: Instant;
  childIds: string[];
  /** The occurrence that is in the way. */
  block: Occurrence<Draft>;
  /** The block runs into its own next repeat. */
  withItself: boolean;
};

const overlapsBetween = (placed: Draft, other: Draft, zone: string): Overlap[] => {
  const childIds = placed.childIds.filter(childId => other.childIds.includes(childId));
  // A swap takes the place of regular blocks, so each kind competes with its own alone.
  if (childIds.length === 0 || placed.isSwap !== other.isSwap) return [];

  const at = firstClash(placed, other, zone);
  if (at === null) return [];
  const blocks = occurrencesOf(other, { start: at, end: at + 1 }, zone);
  return blocks.map(block => ({ at, childIds, block, withItself: placed === other }));
};

/** The earliest overlap that the change would bring into a calendar of these events. */
export const findOverlap = (
  events: readonly FamilyEvent[],
  { placed, remains, replaced }: CalendarChange,
  zone: string,
): Overlap | null => {
  const replacedIds = new Set(replaced.map(event => event.id));
  const untouched = events.filter(event => !replacedIds.has(event.id));
  const blocks = [...placed, ...remains, ...untouched].filter(isCustodyBlock);

  const overlaps = placed
    .filter(isCustodyBlock)
    .flatMap(block => blocks.flatMap(other => overlapsBetween(block, other, zone)));
  return sortedBy(overlaps, overlap => overlap.at)[0] ?? null;
};

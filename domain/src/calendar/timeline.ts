import type { Instant, Span } from '../time/instants.ts';
import { isCustodyBlock, type FamilyEvent } from './event.ts';
import { occurrencesIn, spansOverlap, type Occurrence } from './occurrences.ts';

/** A stretch of time that one child spends with one parent, by the custody block that says so. */
export type Stay = Span & { childId: string; parentId: string; block: Occurrence };

const staysOf = (block: Occurrence, within: Span): Stay[] => {
  const { childIds, custodyParentId: parentId } = block.event;
  const start = Math.max(block.start, within.start);
  const end = Math.min(block.end, within.end);
  return parentId ? childIds.map(childId => ({ childId, parentId, block, start, end })) : [];
};

const partsOutside = (stay: Stay, swap: Stay): Stay[] => {
  if (stay.childId !== swap.childId || !spansOverlap(stay, swap)) return [stay];
  const before = { ...stay, end: swap.start };
  const after = { ...stay, start: swap.end };
  return [before, after].filter(part => part.start < part.end);
};

/**
 * Who has each child during the span: the regular blocks, with swaps in their place. The stays
 * are cut to the span and come earliest first. Time that no stay covers is not scheduled.
 */
export const custodyTimeline = (
  events: readonly FamilyEvent[],
  span: Span,
  zone: string,
): Stay[] => {
  const blocks = events.filter(isCustodyBlock);
  const stays = occurrencesIn(blocks, span, zone).flatMap(block => staysOf(block, span));
  const swaps = stays.filter(stay => stay.block.event.isSwap);

  let regular = stays.filter(stay => !stay.block.event.isSwap);
  for (const swap of swaps) regular = regular.flatMap(stay => partsOutside(stay, swap));
  return [...regular, ...swaps].sort((first, second) => first.start - second.start);
};

/** The id of the parent who has the child at the instant, or null when that is not scheduled. */
export const parentAt = (
  events: readonly FamilyEvent[],
  childId: string,
  instant: Instant,
  zone: string,
): string | null => {
  const stays = custodyTimeline(events, { start: instant, end: instant + 1 }, zone);
  return stays.find(stay => stay.childId === childId)?.parentId ?? null;
};

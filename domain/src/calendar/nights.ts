import { sortedBy } from '../lists.ts';
import type { CalendarDay } from './days.ts';

/** How many nights some children spend with each parent, by the parent's id. */
export type NightsCount = { childIds: string[]; nights: Record<string, number> };

/** The night of a day belongs to whoever has the child at its last instant. */
export const parentOfNight = (day: CalendarDay, childId: string): string | null =>
  day.lanes.find(lane => lane.childIds.includes(childId))?.parentIds.at(-1) ?? null;

export const tallyNights = (parentIds: (string | null)[]): NightsCount['nights'] => {
  const nights: NightsCount['nights'] = {};
  for (const parentId of parentIds) {
    if (parentId) nights[parentId] = (nights[parentId] ?? 0) + 1;
  }
  return nights;
};

const signatureOf = (nights: NightsCount['nights']): string =>
  sortedBy(Object.entries(nights), ([parentId]) => parentId).join();

/** Children whose counts agree share one. A child without a scheduled night has none. */
export const countNights = (days: CalendarDay[], childIds: string[]): NightsCount[] => {
  const counts: NightsCount[] = [];
  for (const childId of childIds) {
    const nights = tallyNights(days.map(day => parentOfNight(day, childId)));
    const shared = counts.find(count => signatureOf(count.nights) === signatureOf(nights));
    if (shared) shared.childIds.push(childId);
    else if (Object.keys(nights).length > 0) counts.push({ childIds: [childId], nights });
  }
  return counts;
};

import { sortedBy } from '../lists.ts';
import type { Dose } from './dose.ts';

/** A place in a child's history. The id orders doses that were given at the same instant. */
export type HistoryCursor = Pick<Dose, 'givenAt' | 'id'>;

/** Doses, newest first. `next` asks for the page after, and is null at the first dose. */
export type HistoryPage = { doses: Dose[]; next: HistoryCursor | null };

/** Sorts as the server's pages do. */
export const historyKey = ({ givenAt, id }: HistoryCursor): string => `${givenAt} ${id}`;

export const newestFirst = (doses: readonly Dose[]): Dose[] =>
  sortedBy(doses, historyKey).reverse();

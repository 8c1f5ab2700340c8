import { sortedBy } from '../lists.ts';
import type { Dose } from './dose.ts';

export const HISTORY_PAGE_DOSES = 100;

/** With this id, a cursor stands before every dose of its instant. */
export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** A place in a child's history. The id orders doses that were given at the same instant. */
export type HistoryCursor = Pick<Dose, 'givenAt' | 'id'>;

/** Doses, newest first. `next` asks for the page after, and is null at the first dose. */
export type HistoryPage = { doses: Dose[]; next: HistoryCursor | null };

/** Sorts as the server's pages do. */
export const historyKey = ({ givenAt, id }: HistoryCursor): string => `${givenAt} ${id}`;

export const newestFirst = (doses: readonly Dose[]): Dose[] =>
  sortedBy(doses, historyKey).reverse();

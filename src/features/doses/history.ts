import { historyKey, LOWEST_ID, sortedBy } from '@twinporch/domain';
import type { Dose, HistoryCursor } from '@twinporch/domain';

import { fetchHistoryPage, type HistoryScope } from '../api/doses.ts';
import { findOlderShelf, openShelves, withCache } from '../records/keepRecords.ts';
import { dosesPagedIn } from '../records/recordsSlice.ts';
import { selectOverview } from '../records/selectors.ts';
import type { StoreState, Thunk } from '../store/store.ts';

export const BEFORE_FIRST_DOSE: HistoryCursor = { givenAt: '0000', id: LOWEST_ID };

export const isInScope = (dose: Dose, { childId, medicationId }: HistoryScope): boolean =>
  medicationId ? dose.medicationId === medicationId : dose.childId === childId;

/** From here on the phone has every dose of the scope. It may have stray older ones too. */
export const selectCompleteFrom = (
  state: StoreState,
  { childId, medicationId }: HistoryScope,
): HistoryCursor => {
  const { dosesFrom, pagedBackTo } = selectOverview(state);
  const loaded = { givenAt: dosesFrom, id: LOWEST_ID };
  const paged = [childId, medicationId ?? childId].map(id => pagedBackTo[id] ?? loaded);
  return sortedBy(paged, historyKey)[0] ?? loaded;
};

const fetchOlderDoses =
  (scope: HistoryScope): Thunk =>
  async (dispatch, getState, { network }) => {
    const { dosesFrom, family } = selectOverview(getState());
    const page = await fetchHistoryPage(network.http, scope, selectCompleteFrom(getState(), scope));

    await dispatch(
      withCache(async (cache, isOnScreen) => {
        const { overview: before, doses: known } = getState().records;
        // After a reset, the page would leave a gap, or bring back a child who is out of sight.
        if (before?.family.id !== family.id || before.dosesFrom !== dosesFrom) return;

        const reached = { [scope.medicationId ?? scope.childId]: page.next ?? BEFORE_FIRST_DOSE };
        const overview = { ...before, pagedBackTo: { ...before.pagedBackTo, ...reached } };
        const doses = page.doses.map(dose => known[dose.id] ?? dose);
        if ((await cache.readOverview())?.revision === overview.revision) {
          await cache.write({ doses, overview });
        }
        if (isOnScreen()) dispatch(dosesPagedIn({ doses, overview }));
      }),
    );
  };

/**
 * Brings in the next doses before the history key `shownFrom`, from the disk while it has any and
 * then from the server. Gives the key from which the store now holds them all.
 */
export const loadOlderDoses =
  (scope: HistoryScope, shownFrom: string): Thunk<Promise<string>> =>
  async (dispatch, getState) => {
    const completeFrom = (): string => historyKey(selectCompleteFrom(getState(), scope));
    const hasDosesFrom = (from: string): boolean =>
      Object.values(getState().records.doses).some(
        dose => isInScope(dose, scope) && historyKey(dose) >= from && historyKey(dose) < shownFrom,
      );

    let from = shownFrom;
    while (from > completeFrom()) {
      const shelf = await dispatch(findOlderShelf('doses', from));
      if (!shelf) break;
      await dispatch(openShelves('doses', shelf));
      from = shelf > completeFrom() ? shelf : completeFrom();
      if (hasDosesFrom(from)) return from;
    }
    if (completeFrom() > historyKey(BEFORE_FIRST_DOSE)) await dispatch(fetchOlderDoses(scope));
    return completeFrom();
  };

import { DAY, latestDoses, monthOf, RECENT_DOSE_DAYS, toIso } from '@twinporch/domain';
import type { Changes, PlainMonth } from '@twinporch/domain';

import type { Thunk } from '../store/store.ts';
import { correctedNow } from '../sync/clockLag.ts';
import { familyCache, type FamilyCache } from './cache.ts';
import { overviewAfter, type ShelvedKind } from './records.ts';
import { cacheLost, cacheOpened, changesArrived, shelvesOpened } from './recordsSlice.ts';

/** `isOnScreen` turns false if the user signs out or switches family while the disk is busy. */
type CacheWork = (cache: FamilyCache, isOnScreen: () => boolean) => Promise<void>;

/** A cache with a damaged value is dropped whole, since the rest would give wrong answers. */
export const withCache =
  (work: CacheWork): Thunk =>
  async (dispatch, getState, { cacheLock, storage }) => {
    const { familyId, token } = getState().session;
    if (!familyId) return;
    const isOnScreen = (): boolean =>
      getState().session.familyId === familyId && getState().session.token === token;
    const cache = familyCache(storage.cache, familyId);
    const dropIfDamaged = async (error: unknown): Promise<void> => {
      if (!(error instanceof SyntaxError)) throw error;
      await cache.clear();
      if (isOnScreen()) dispatch(cacheLost());
    };
    await cacheLock.runExclusive(() => work(cache, isOnScreen).catch(dropIfDamaged));
  };

/** Fills the store with the recent and coming records of the family on screen. */
export const openCachedRecords = (): Thunk => dispatch =>
  dispatch(
    withCache(async (cache, isOnScreen) => {
      const from = monthOf(toIso(dispatch(correctedNow()) - RECENT_DOSE_DAYS * DAY));
      const [overview, events, tasks, medications, doses, lastDoses] = await Promise.all([
        cache.readOverview(),
        cache.readShelves('events', from),
        cache.readShelves('tasks', from),
        cache.readShelves('medications', from),
        cache.readShelves('doses', from),
        cache.readLastDoses(),
      ]);
      if (!overview || !isOnScreen()) return;
      dispatch(
        cacheOpened({
          overview,
          from,
          events,
          tasks,
          medications,
          doses: [...lastDoses, ...doses],
        }),
      );
    }),
  );

/** Brings the records that mattered in or after a month from the disk into the store. */
export const openShelves =
  (kind: ShelvedKind, from: PlainMonth): Thunk =>
  (dispatch, getState) =>
    dispatch(
      withCache(async (cache, isOnScreen) => {
        const openFrom = getState().records.openFrom[kind];
        if (from >= openFrom) return;
        const records = { [kind]: await cache.readShelves(kind, from, openFrom) };
        if (isOnScreen()) dispatch(shelvesOpened({ kind, from, records }));
      }),
    );

/** The newest month on disk that sorts before `before`, or null when nothing older is there. */
export const findOlderShelf =
  (kind: ShelvedKind, before: string): Thunk<Promise<PlainMonth | null>> =>
  async (_, getState, { cacheLock, storage }) => {
    const { familyId } = getState().session;
    if (!familyId) return null;
    await cacheLock.waitForUnlock();
    const shelves = await familyCache(storage.cache, familyId).listShelves(kind);
    return (
      shelves
        .filter(shelf => shelf < before)
        .sort()
        .at(-1) ?? null
    );
  };

/** Takes the changes after revision `since` into the store and the cache. */
export const keepChanges =
  (changes: Changes, since: number): Thunk =>
  (dispatch, getState) =>
    dispatch(
      withCache(async (cache, isOnScreen) => {
        const known = getState().records.overview;
        const followsOn = changes.reset || known?.revision === since;
        if (!isOnScreen() || !followsOn) return;
        const overview = overviewAfter(known, changes, dispatch(correctedNow()));
        dispatch(changesArrived({ changes, overview }));
        const lastDoses =
          changes.doses.length > 0
            ? latestDoses(Object.values(getState().records.doses))
            : undefined;

        if (changes.reset) await cache.clear();
        // After a failed write the disk stays whole at its older revision, until the next launch.
        else if ((await cache.readOverview())?.revision !== since) return;
        await cache.write({ ...changes, overview, lastDoses });
      }),
    );

import { sortedBy, type Deletion, type Dose, type PlainMonth } from '@twinporch/domain';

import { readJson, readManyJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';
import { cacheKeys, FAMILY_PREFIX, OVERVIEW } from './cacheKeys.ts';
import { inPieces } from './inPieces.ts';
import type { Overview, Shelved, ShelvedKind } from './records.ts';
import { reshelve } from './reshelve.ts';
import { placementsOf, type Shelf } from './shelves.ts';

/** Android 11's SQLite takes at most 999 keys in one statement. */
const KEYS_AT_ONCE = 900;

export type CacheUpdate = Partial<Shelved> & {
  overview: Overview;
  deletions?: Deletion[];
  /** Each medication's latest dose, kept apart because it can lie on any shelf. */
  lastDoses?: Dose[];
};

/** One family's records on disk, in values that stay small however long the family's history. */
export type FamilyCache = {
  readOverview: () => Promise<Overview | null>;
  readLastDoses: () => Promise<Dose[]>;
  /** Reads the shelves from the month `from` up to, but not including, the month `before`. */
  readShelves: <Kind extends ShelvedKind>(
    kind: Kind,
    from: PlainMonth,
    before?: PlainMonth,
  ) => Promise<Shelved[Kind][number][]>;
  listShelves: (kind: ShelvedKind) => Promise<Shelf[]>;
  /** All or nothing. */
  write: (update: CacheUpdate) => Promise<void>;
  clear: () => Promise<void>;
};

const removeKeys = async (
  store: KeyValueStore,
  isDoomed: (key: string) => boolean,
): Promise<void> => {
  const doomed = (await store.getAllKeys()).filter(isDoomed);
  // The overview goes first: without it, a cache that is half removed counts as empty.
  const keys = sortedBy(doomed, key => (key.endsWith(OVERVIEW) ? 0 : 1));
  while (keys.length > 0) await store.removeMany(keys.splice(0, KEYS_AT_ONCE));
};

export const dropFamiliesExcept = (store: KeyValueStore, familyIds: string[]): Promise<void> =>
  removeKeys(
    store,
    key =>
      key.startsWith(FAMILY_PREFIX) && !familyIds.some(id => key.startsWith(FAMILY_PREFIX + id)),
  );

export const familyCache = (disk: KeyValueStore, familyId: string): FamilyCache => {
  const store = inPieces(disk);
  const keys = cacheKeys(familyId);

  const listShelves = async (kind: ShelvedKind): Promise<Shelf[]> =>
    (await readJson<Shelf[]>(store, keys.list({ kind }))) ?? [];

  return {
    readOverview: () => readJson(store, keys.overview),
    readLastDoses: async () => (await readJson<Dose[]>(store, keys.lastDoses)) ?? [],
    readShelves: async <Kind extends ShelvedKind>(
      kind: Kind,
      from: PlainMonth,
      before?: PlainMonth,
    ) => {
      const wanted = (await listShelves(kind))
        .filter(shelf => shelf >= from && (!before || shelf < before))
        .map(shelf => keys.shelf({ kind, shelf }));
      const shelves = await readManyJson<Record<string, Shelved[Kind][number]>>(store, wanted);
      return Object.values(shelves).flatMap(shelf => Object.values(shelf));
    },
    listShelves,
    write: async ({ overview, lastDoses, deletions = [], ...records }) =>
      writeJson(store, {
        ...(await reshelve(store, keys, { placements: placementsOf(records), deletions })),
        ...(lastDoses && { [keys.lastDoses]: lastDoses }),
        [keys.overview]: overview,
      }),
    clear: () => removeKeys(disk, key => key.startsWith(keys.prefix)),
  };
};

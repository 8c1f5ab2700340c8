import { sortedBy, type Deletion, type Dose, type PlainMonth } from '@twinporch/domain';

import { readJson, readManyJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';
import { inPieces } from './inPieces.ts';
import type { Overview, Shelved, ShelvedKind } from './records.ts';
import { canMove, placementsOf, type Shelf } from './shelves.ts';

const FAMILY_PREFIX = 'family/';
const OVERVIEW = 'overview';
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
  const prefix = `${FAMILY_PREFIX}${familyId}/`;
  const overviewKey = prefix + OVERVIEW;
  const lastDosesKey = `${prefix}lastDoses`;
  const listKey = (kind: ShelvedKind): string => `${prefix}${kind}/shelves`;
  const shelfKey = (kind: ShelvedKind, shelf: Shelf): string => `${prefix}${kind}/shelf/${shelf}`;
  // The index says which shelf a record is on, so that an edit can move it. It is split by id.
  const indexKey = (kind: ShelvedKind, id: string): string =>
    `${prefix}${kind}/index/${id.slice(0, 2)}`;

  const listShelves = async (kind: ShelvedKind): Promise<Shelf[]> =>
    (await readJson<Shelf[]>(store, listKey(kind))) ?? [];

  const write = async ({
    overview,
    lastDoses,
    deletions = [],
    ...records
  }: CacheUpdate): Promise<void> => {
    const placements = placementsOf(records);
    const movable = placements.filter(canMove);
    const touched = [...deletions, ...movable.map(({ kind, record }) => ({ kind, id: record.id }))];
    const indexes = await readManyJson<Record<string, Shelf>>(
      store,
      touched.map(({ kind, id }) => indexKey(kind, id)),
    );
    const outdated = touched.flatMap(({ kind, id }) => {
      const shelf = indexes[indexKey(kind, id)]?.[id];
      return shelf ? [{ kind, id, shelf }] : [];
    });
    const shelves = await readManyJson<Record<string, unknown>>(
      store,
      [...outdated, ...placements].map(({ kind, shelf }) => shelfKey(kind, shelf)),
    );
    const lists = await readManyJson<Shelf[]>(
      store,
      placements.map(({ kind }) => listKey(kind)),
    );

    for (const { kind, id, shelf } of outdated) {
      delete shelves[shelfKey(kind, shelf)]?.[id];
      delete indexes[indexKey(kind, id)]?.[id];
    }
    for (const { kind, shelf, record } of placements) {
      if (!shelves[shelfKey(kind, shelf)]) (lists[listKey(kind)] ??= []).push(shelf);
      (shelves[shelfKey(kind, shelf)] ??= {})[record.id] = record;
    }
    for (const { kind, shelf, record } of movable) {
      (indexes[indexKey(kind, record.id)] ??= {})[record.id] = shelf;
    }
    await writeJson(store, {
      ...shelves,
      ...indexes,
      ...lists,
      ...(lastDoses && { [lastDosesKey]: lastDoses }),
      [overviewKey]: overview,
    });
  };

  return {
    readOverview: () => readJson(store, overviewKey),
    readLastDoses: async () => (await readJson<Dose[]>(store, lastDosesKey)) ?? [],
    readShelves: async <Kind extends ShelvedKind>(
      kind: Kind,
      from: PlainMonth,
      before?: PlainMonth,
    ) => {
      const keys = (await listShelves(kind))
        .filter(shelf => shelf >= from && (!before || shelf < before))
        .map(shelf => shelfKey(kind, shelf));
      const shelves = await readManyJson<Record<string, Shelved[Kind][number]>>(store, keys);
      return Object.values(shelves).flatMap(shelf => Object.values(shelf));
    },
    listShelves,
    write,
    clear: () => removeKeys(disk, key => key.startsWith(prefix)),
  };
};

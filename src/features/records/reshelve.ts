import type { Deletion } from '@twinporch/domain';

import { readManyJson, type TextStore } from '../../shared/device/json.ts';
import type { CacheKeys } from './cacheKeys.ts';
import { canMove, type Placement, type Shelf } from './shelves.ts';

type Moves = { placements: Placement[]; deletions: Deletion[] };

/** The values to store, by key, so that each record is on its new shelf and on no other. */
export const reshelve = async (
  store: TextStore,
  keys: CacheKeys,
  { placements, deletions }: Moves,
): Promise<Record<string, unknown>> => {
  const movable = placements.filter(canMove).map(place => ({ ...place, id: place.record.id }));
  const touched = [...deletions, ...movable];
  const indexes = await readManyJson<Record<string, Shelf>>(store, touched.map(keys.index));
  const oldPlaces = touched.flatMap(({ kind, id }) => {
    const shelf = indexes[keys.index({ kind, id })]?.[id];
    return shelf ? [{ kind, id, shelf }] : [];
  });

  const shelfKeys = [...oldPlaces, ...placements].map(keys.shelf);
  const shelves = await readManyJson<Record<string, unknown>>(store, shelfKeys);
  const lists = await readManyJson<Shelf[]>(store, placements.map(keys.list));

  for (const place of oldPlaces) {
    delete shelves[keys.shelf(place)]?.[place.id];
    delete indexes[keys.index(place)]?.[place.id];
  }
  for (const place of placements) {
    const isNewShelf = !shelves[keys.shelf(place)];
    if (isNewShelf) (lists[keys.list(place)] ??= []).push(place.shelf);
    (shelves[keys.shelf(place)] ??= {})[place.record.id] = place.record;
  }
  for (const place of movable) (indexes[keys.index(place)] ??= {})[place.id] = place.shelf;

  return { ...shelves, ...indexes, ...lists };
};

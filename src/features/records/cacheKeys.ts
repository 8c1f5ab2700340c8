import type { ShelvedKind } from './records.ts';
import type { Shelf } from './shelves.ts';

export const FAMILY_PREFIX = 'family/';
export const OVERVIEW = 'overview';

/** Where a family's values are on disk. */
export type CacheKeys = {
  prefix: string;
  overview: string;
  lastDoses: string;
  /** Holds records by id. */
  shelf: (place: { kind: ShelvedKind; shelf: Shelf }) => string;
  /** Lists a kind's shelves. */
  list: (of: { kind: ShelvedKind }) => string;
  /** Says which shelf a record is on, so that an edit can move it. It is split by id. */
  index: (record: { kind: ShelvedKind; id: string }) => string;
};

export const cacheKeys = (familyId: string): CacheKeys => {
  const prefix = `${FAMILY_PREFIX}${familyId}/`;
  return {
    prefix,
    overview: prefix + OVERVIEW,
    lastDoses: `${prefix}lastDoses`,
    shelf: ({ kind, shelf }) => `${prefix}${kind}/shelf/${shelf}`,
    list: ({ kind }) => `${prefix}${kind}/shelves`,
    index: ({ kind, id }) => `${prefix}${kind}/index/${id.slice(0, 2)}`,
  };
};

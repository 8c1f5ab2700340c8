import { DEFAULT_NOTIFICATION_PREFS } from '@twinporch/domain';
import type { Changes, HistoryCursor, Instant } from '@twinporch/domain';

export const SHELVED_KINDS = ['events', 'tasks', 'medications', 'doses'] as const;

/** The kinds of record that pile up over the years. */
export type ShelvedKind = (typeof SHELVED_KINDS)[number];

export type Shelved = Pick<Changes, ShelvedKind>;

/** The rest of what the phone knows of a family. It stays small, so it is kept whole. */
export type Overview = Omit<
  Changes,
  ShelvedKind | 'readAt' | 'reset' | 'deletions' | 'notificationPrefs'
> & {
  notificationPrefs: NonNullable<Changes['notificationPrefs']>;
  syncedAt: Instant;
  /** By child or medication id: how far before `dosesFrom` its doses have been paged in. */
  pagedBackTo: Record<string, HistoryCursor>;
};

/** Keeps the same list when nothing changed, so that nothing is drawn again. */
const merged = <Item>(known: Item[] = [], changed: Item[], key: keyof Item): Item[] =>
  changed.length === 0
    ? known
    : [...new Map([...known, ...changed].map(item => [item[key], item])).values()];

const without = <Item extends { userId: string }>(
  people: Item[],
  moved: { userId: string }[],
): Item[] =>
  moved.length === 0
    ? people
    : people.filter(({ userId }) => !moved.some(other => other.userId === userId));

export const overviewAfter = (
  before: Overview | null,
  changes: Changes,
  syncedAt: Instant,
): Overview => {
  const known = changes.reset ? null : before;
  const { members, formerMembers } = changes;
  return {
    revision: changes.revision,
    syncedAt,
    dosesFrom: known?.dosesFrom ?? changes.dosesFrom,
    pagedBackTo: known?.pagedBackTo ?? {},
    family: changes.family,
    members: without(merged(known?.members, members, 'userId'), formerMembers),
    formerMembers: without(merged(known?.formerMembers, formerMembers, 'userId'), members),
    invites: merged(known?.invites, changes.invites, 'id'),
    children: merged(known?.children, changes.children, 'id'),
    notificationPrefs:
      changes.notificationPrefs ?? known?.notificationPrefs ?? DEFAULT_NOTIFICATION_PREFS,
  };
};

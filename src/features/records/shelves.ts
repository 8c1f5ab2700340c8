import { DAY, monthOf, toInstant, toIso } from '@twinporch/domain';
import type { FamilyEvent, PlainMonth } from '@twinporch/domain';

import type { Shelved, ShelvedKind } from './records.ts';

/** The UTC month in which a record stops mattering, so that launch can leave the past on disk. */
export type Shelf = PlainMonth | `ongoing-${string}`;

export type Placement = { kind: ShelvedKind; shelf: Shelf; record: { id: string } };

/**
 * For a record that has no end yet. These shelves sort after every month, and are split by id
 * so that one edit rewrites little.
 */
const ongoingShelf = (id: string): Shelf => `ongoing-${id.charAt(0)}`;

/** Only these kinds can be deleted, or edited onto another shelf. */
export const canMove = ({ kind }: { kind: ShelvedKind }): boolean =>
  kind === 'events' || kind === 'tasks';

const shelfOfEvent = ({ id, start, end, rrule, until }: FamilyEvent): Shelf => {
  if (!rrule) return monthOf(end);
  if (!until) return ongoingShelf(id);
  // Two days cover the last occurrence's time of day, in any zone.
  const latestStart = toInstant(until) + 2 * DAY;
  return monthOf(toIso(latestStart + toInstant(end) - toInstant(start)));
};

const place = <Item extends { id: string }>(
  kind: ShelvedKind,
  records: Item[] = [],
  shelfOf: (record: Item) => Shelf,
): Placement[] => records.map(record => ({ kind, shelf: shelfOf(record), record }));

export const placementsOf = ({
  events,
  tasks,
  medications,
  doses,
}: Partial<Shelved>): Placement[] => [
  ...place('events', events, shelfOfEvent),
  ...place('tasks', tasks, task =>
    task.completedAt ? monthOf(task.completedAt) : ongoingShelf(task.id),
  ),
  ...place('medications', medications, ({ id }) => ongoingShelf(id)),
  ...place('doses', doses, dose => monthOf(dose.givenAt)),
];

import { DAY, monthOf, toInstant, toIso } from '@twinporch/domain';
import type { FamilyEvent, PlainMonth } from '@twinporch/domain';

import type { Shelved, ShelvedKind } from './records.ts';

/** The shelf of records that never stop mattering. It sorts after every month. */
const ONGOING = 'ongoing';

/** The UTC month in which a record stops mattering, so that launch can leave the past on disk. */
export type Shelf = PlainMonth | typeof ONGOING;

export type Placement = { kind: ShelvedKind; shelf: Shelf; record: { id: string } };

const shelfOfEvent = ({ start, end, rrule, until }: FamilyEvent): Shelf => {
  if (!rrule) return monthOf(end);
  if (!until) return ONGOING;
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
  ...place('tasks', tasks, task => (task.completedAt ? monthOf(task.completedAt) : ONGOING)),
  ...place('medications', medications, () => ONGOING),
  ...place('doses', doses, dose => monthOf(dose.givenAt)),
];

import { randomUUID } from 'node:crypto';

import { distinct, toIso } from '@twinporch/domain';
import type { CalendarChange, Draft, FamilyEvent } from '@twinporch/domain';
import { sql } from 'kysely';

import { withdraw } from '../changes/deletions.ts';
import type { Writer } from '../database/store.ts';
import { announce } from '../live/broadcast.ts';

const stamped = ({ familyId, userId, now }: Writer, draft: Draft): FamilyEvent => ({
  ...draft,
  id: draft.id ?? randomUUID(),
  familyId,
  updatedBy: userId,
  updatedAt: toIso(now),
});

const insertEvent = async ({ db, vault, revision }: Writer, event: FamilyEvent): Promise<void> => {
  const { title, location, notes, childIds, start, end, ...columns } = event;
  const sealed = vault.seal(event.id, { title, location, notes });
  const row = { ...columns, startsAt: start, endsAt: end, revision, sealed };

  await db
    .with('event', query => query.insertInto('events').values(row))
    .insertInto('eventChildren')
    .columns(['familyId', 'eventId', 'childId'])
    .expression(sql`select ${event.familyId}, ${event.id}, unnest(${childIds}::uuid[])`)
    .execute();
};

const removeEvents = async (writer: Writer, events: FamilyEvent[]): Promise<void> => {
  for (const { id, childIds } of events) {
    await writer.db.deleteFrom('events').where('id', '=', id).execute();
    await withdraw(writer, { kind: 'events', id }, { childIds });
  }
};

/** Gives the events that the change placed. An edited event is written anew under its id. */
export const saveChange = async (
  writer: Writer,
  change: CalendarChange,
): Promise<FamilyEvent[]> => {
  const placed = change.placed.map(draft => stamped(writer, draft));
  const remains = change.remains.map(draft => stamped(writer, draft));

  await removeEvents(writer, change.replaced);
  for (const event of [...remains, ...placed]) await insertEvent(writer, event);

  const childIds = distinct([...change.replaced, ...placed].flatMap(event => event.childIds));
  await announce(writer, 'event.changed', { childIds });
  return placed;
};

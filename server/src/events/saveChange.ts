import { randomUUID } from 'node:crypto';

import { distinct, toIso } from '@twinporch/domain';
import type { CalendarChange, Draft, FamilyEvent } from '@twinporch/domain';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import pg from 'pg';

import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';
import { announcement } from '../live/broadcast.ts';
import type { EventTables } from './tables.ts';

// A statement takes at most 65,535 values.
const EVENTS_A_STATEMENT = 1000;

const stamped = ({ familyId, userId, now }: Writer, draft: Draft): FamilyEvent => ({
  ...draft,
  id: draft.id ?? randomUUID(),
  familyId,
  updatedBy: userId,
  updatedAt: toIso(now),
});

const newsOf = ({ familyId }: Writer, events: FamilyEvent[]): RawBuilder<void> => {
  const childIds = distinct(events.flatMap(event => event.childIds));
  return announcement(familyId, 'event.changed', { childIds });
};

const rowOf = (
  { vault, revision }: Writer,
  event: FamilyEvent,
): Insertable<EventTables['events']> => {
  const { title, location, notes, childIds, start, end, ...columns } = event;
  const sealed = vault.seal(event.id, { title, location, notes });
  return { ...columns, startsAt: start, endsAt: end, revision, sealed };
};

const explainForeignChild = (error: unknown): never => {
  const isForeign =
    error instanceof pg.DatabaseError && error.constraint === 'event_child_in_family';
  throw isForeign ? invalid('childIds', 'Choose a child of this family') : error;
};

const writeEvents = async (writer: Writer, events: FamilyEvent[]): Promise<void> => {
  const { db, familyId } = writer;
  const rows = events.map(event => rowOf(writer, event));
  const newValues = Object.keys(rows[0] ?? {}).map(name => [name, sql.ref(`excluded.${name}`)]);
  const eventIds = events.flatMap(event => event.childIds.map(() => event.id));
  const childIds = events.flatMap(event => event.childIds);

  await db
    .with('written', query =>
      query
        .insertInto('events')
        .values(rows)
        .onConflict(conflict => conflict.column('id').doUpdateSet(Object.fromEntries(newValues))),
    )
    .with('links', query =>
      query
        .insertInto('eventChildren')
        .columns(['familyId', 'eventId', 'childId'])
        .expression(
          sql`select ${familyId}, * from unnest(${eventIds}::uuid[], ${childIds}::uuid[])`,
        )
        .onConflict(conflict => conflict.doNothing()),
    )
    .selectNoFrom(newsOf(writer, events).as('news'))
    .execute()
    .catch(explainForeignChild);
};

/** Deletes the events and withdraws them from the phones that could see them. */
const removeEvents = async (writer: Writer, events: FamilyEvent[]): Promise<void> => {
  const { db, familyId, revision } = writer;
  await sql`
    with deleted as (
      delete from events where id = any(${events.map(({ id }) => id)}) returning id
    ), withdrawn as (
      insert into deletions (family_id, revision, kind, record_id, child_ids, user_ids)
      select ${familyId}, ${revision}, 'events', id,
        array(select child_id from event_children where event_id = deleted.id), '{}'
      from deleted
    )
    select ${newsOf(writer, events)}
  `.execute(db);
};

const idAndChildren = ({ id, childIds }: FamilyEvent): string => `${id} ${childIds.toSorted()}`;

/**
 * Gives the events that the change placed. An event whose children change is removed and written
 * anew under its id, so that it leaves the phones that may no longer see it.
 */
export const saveChange = async (
  writer: Writer,
  change: CalendarChange,
): Promise<FamilyEvent[]> => {
  const placed = change.placed.map(draft => stamped(writer, draft));
  const remains = change.remains.map(draft => stamped(writer, draft));
  const saved = [...remains, ...placed];
  const staying = new Set(saved.map(idAndChildren));
  const removed = change.replaced.filter(event => !staying.has(idAndChildren(event)));

  if (removed.length > 0) await removeEvents(writer, removed);
  for (let from = 0; from < saved.length; from += EVENTS_A_STATEMENT) {
    await writeEvents(writer, saved.slice(from, from + EVENTS_A_STATEMENT));
  }
  return placed;
};

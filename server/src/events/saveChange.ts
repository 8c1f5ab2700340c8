import { randomUUID } from 'node:crypto';

import { toIso } from '@twinporch/domain';
import type { CalendarChange, Draft, FamilyEvent } from '@twinporch/domain';
import { sql, type AliasedRawBuilder } from 'kysely';
import pg from 'pg';

import { withdraw } from '../changes/deletions.ts';
import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';
import { announcement } from '../live/broadcast.ts';

const stamped = ({ familyId, userId, now }: Writer, draft: Draft): FamilyEvent => ({
  ...draft,
  id: draft.id ?? randomUUID(),
  familyId,
  updatedBy: userId,
  updatedAt: toIso(now),
});

const newsOf = ({ familyId, childIds }: FamilyEvent): AliasedRawBuilder<void, 'news'> =>
  announcement(familyId, 'event.changed', { childIds }).as('news');

const explainForeignChild = (error: unknown): never => {
  const isForeign =
    error instanceof pg.DatabaseError && error.constraint === 'event_child_in_family';
  throw isForeign ? invalid('childIds', 'Choose a child of this family') : error;
};

const insertEvent = async ({ db, vault, revision }: Writer, event: FamilyEvent): Promise<void> => {
  const { title, location, notes, childIds, start, end, ...columns } = event;
  const sealed = vault.seal(event.id, { title, location, notes });
  const row = { ...columns, startsAt: start, endsAt: end, revision, sealed };

  await db
    .with('event', query => query.insertInto('events').values(row))
    .with('links', query =>
      query
        .insertInto('eventChildren')
        .columns(['familyId', 'eventId', 'childId'])
        .expression(sql`select ${event.familyId}, ${event.id}, unnest(${childIds}::uuid[])`),
    )
    .selectNoFrom(newsOf(event))
    .execute()
    .catch(explainForeignChild);
};

const removeEvent = async (writer: Writer, event: FamilyEvent): Promise<void> => {
  const { id, childIds } = event;
  await writer.db.deleteFrom('events').where('id', '=', id).returning(newsOf(event)).execute();
  await withdraw(writer, { kind: 'events', id }, { childIds });
};

/** Gives the events that the change placed. An edited event is written anew under its id. */
export const saveChange = async (
  writer: Writer,
  change: CalendarChange,
): Promise<FamilyEvent[]> => {
  const placed = change.placed.map(draft => stamped(writer, draft));
  const remains = change.remains.map(draft => stamped(writer, draft));

  for (const event of change.replaced) await removeEvent(writer, event);
  for (const event of [...remains, ...placed]) await insertEvent(writer, event);
  return placed;
};

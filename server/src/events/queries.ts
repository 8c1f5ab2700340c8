import { toIso, type FamilyEvent, type Span } from '@twinporch/domain';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader, Writer } from '../database/store.ts';
import type { Tables } from '../database/tables.ts';

type Source = Pick<Reader, 'db' | 'vault'>;
type Condition = ExpressionOrFactory<Tables, 'events', SqlBool>;

const COLUMNS = [
  'id',
  'familyId',
  'type',
  'startsAt as start',
  'endsAt as end',
  'allDay',
  'rrule',
  'until',
  'exceptions',
  'custodyParentId',
  'isSwap',
  'reminderOffsetsMin',
  'updatedBy',
  'updatedAt',
  'sealed',
  sql<string[]>`array(select child_id from event_children where event_id = events.id)`.as(
    'childIds',
  ),
] as const;

const eventsWhere = async ({ db, vault }: Source, condition: Condition): Promise<FamilyEvent[]> => {
  const rows = await db.selectFrom('events').select(COLUMNS).where(condition).execute();
  return rows.map(({ sealed, ...row }) => ({ ...row, ...vault.open({ id: row.id, sealed }) }));
};

const mayOccurIn = (familyId: string, { start, end }: Span): Condition =>
  sql`family_id = ${familyId} and over_by > ${toIso(start)} and starts_at < ${toIso(end)}`;

export const eventsSince = (reader: Reader, cursor: Cursor): Promise<FamilyEvent[]> =>
  eventsWhere(reader, changedAfter(cursor));

/** Leaves out the events that are over before the span, or that start after it. */
export const eventsDuring = (
  source: Source,
  familyId: string,
  span: Span,
): Promise<FamilyEvent[]> => eventsWhere(source, mayOccurIn(familyId, span));

export const blocksDuring = (writer: Writer, span: Span): Promise<FamilyEvent[]> =>
  eventsWhere(writer, sql`${mayOccurIn(writer.familyId, span)} and type = 'custody'`);

export const findEvent = async (reader: Reader, id: string): Promise<FamilyEvent | undefined> =>
  (await eventsWhere(reader, sql`id = ${id}`))[0];

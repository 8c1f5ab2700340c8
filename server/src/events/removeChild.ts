import { sql } from 'kysely';

import type { Writer } from '../database/store.ts';

/**
 * Call before deleting a child. Events for that child alone are deleted, and shared ones are
 * stamped so that phones fetch them again. One statement, as a child can have thousands.
 */
export const removeChildFromEvents = async (
  { db, familyId, revision }: Writer,
  childId: string,
): Promise<void> => {
  await sql`
    with involved as (
      select event_id, exists (
        select from event_children as sibling
        where sibling.event_id = own.event_id and sibling.child_id <> own.child_id
      ) as is_shared
      from event_children as own where child_id = ${childId}
    ), stamped as (
      update events set revision = ${revision}
      where id in (select event_id from involved where is_shared)
    ), deleted as (
      delete from events where id in (select event_id from involved where not is_shared)
      returning id
    )
    insert into deletions (family_id, revision, kind, record_id, child_ids, user_ids)
    select ${familyId}, ${revision}, 'events', id, ${[childId]}, '{}' from deleted
  `.execute(db);
};

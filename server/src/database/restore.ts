import { sql } from 'kysely';

import type { Database } from './connect.ts';

/** Notes which copy of the database this is. False when it was noted before. */
const noteCopy = async (db: Database): Promise<boolean> => {
  const { numAffectedRows } = await sql`
    insert into known_copy (identity)
      select system_identifier || '/' || 'families'::regclass::oid from pg_control_system()
    on conflict (is_only_row) do update set identity = excluded.identity
      where known_copy.identity <> excluded.identity
  `.execute(db);
  return numAffectedRows === 1n;
};

/**
 * A phone can hold records that a restore lost, under revisions that would be handed out again.
 * So each revision leaps to the time in milliseconds, which no family's count of writes has reached,
 * even since an earlier leap, and every phone from before the leap loads its family anew.
 */
export const resetPhonesIfRestored = (database: Database): Promise<void> =>
  database.transaction().execute(async db => {
    if (!(await noteCopy(db))) return;

    await sql`
      update families set revision = greatest(revision + 1, extract(epoch from now()) * 1000)
      returning app.announce(id, 'family.changed', true, '{}', '{}')
    `.execute(db);
    await sql`
      update memberships set access_revision = families.revision
      from families where families.id = memberships.family_id
    `.execute(db);
  });

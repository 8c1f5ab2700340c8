import { sql } from 'kysely';

import type { Database } from './connect.ts';

const ROLE = `
-- Roles belong to the whole PostgreSQL server, so another database may be making this one too.
do $$ begin
  if not exists (select from pg_roles where rolname = 'twinporch_member') then
    create role twinporch_member nologin;
  end if;
exception
  when duplicate_object or unique_violation then null;
  when insufficient_privilege then
    raise 'The role in DATABASE_URL needs CREATEROLE, or membership in twinporch_member';
end $$;

do $$ begin
  set local role twinporch_member;
  reset role;
exception when insufficient_privilege then grant twinporch_member to current_user;
end $$;
`;

// These choose the commands and the columns. The migrations' policies choose the rows.
const GRANTS = `
grant usage on schema app to twinporch_member;

-- No member may write the entitlement: the server sets it once the store has vouched for a receipt.
grant select, update (sealed), delete on families to twinporch_member;
grant select, update (colour, revision, sealed) on profiles to twinporch_member;
grant select, update (role), delete on memberships to twinporch_member;
grant select on users to twinporch_member;
grant select, insert, update (status, revision) on invites to twinporch_member;
grant select, insert, update, delete on children, events, tasks to twinporch_member;
grant select, insert, delete on caregiver_children, event_children to twinporch_member;
grant select, insert, update on medications, notification_prefs to twinporch_member;
grant select, insert, update (error_by, error_at, revision) on doses to twinporch_member;
grant select, insert on deletions to twinporch_member;
grant insert on task_status_changes to twinporch_member;
`;

/**
 * Sets up the role under which members' queries run. It is no migration, because a dump holds no
 * roles, and one that is restored where the role is unknown loses its grants too.
 */
export const setUpMemberRole = async (database: Database): Promise<void> => {
  await sql.raw(ROLE + GRANTS).execute(database);
};

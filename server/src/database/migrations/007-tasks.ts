const IS_OWN_TASK = `
  assignee_id = app.user_id()
  and family_id = any(array(select app.member_families()))
  and (child_id is null or child_id = any(array(select app.assigned_children())))
`;

export const tasks = `
create table tasks (
  id uuid primary key,
  family_id uuid not null references families on delete cascade,
  assignee_id uuid not null,
  child_id uuid,
  due_at timestamptz not null,
  reminder_offset_min integer,
  status text not null check (status in ('open', 'done')),
  completed_by uuid,
  completed_at timestamptz,
  updated_at timestamptz not null,
  revision bigint not null,
  sealed bytea not null,
  check ((status = 'done') = (completed_by is not null)),
  check ((status = 'done') = (completed_at is not null)),
  foreign key (family_id, assignee_id) references profiles (family_id, user_id) on delete cascade,
  foreign key (family_id, child_id) references children (family_id, id) on delete cascade
);
create index on tasks (family_id, revision);
create index on tasks (child_id, family_id);
create index on tasks (family_id, due_at) where status = 'open';

alter table tasks enable row level security;
create policy parents_manage on tasks
  using (family_id = any(array(select app.parent_families())));
create policy assignees_read on tasks for select using (${IS_OWN_TASK});
create policy assignees_update on tasks for update using (${IS_OWN_TASK});

-- A policy chooses rows, not columns, and parents and caregivers share one database role.
create function app.check_only_status_changed() returns trigger language plpgsql as $$
declare
  status_columns constant text[] := '{status, completed_by, completed_at, updated_at, revision}';
begin
  if row_security_active(tg_relid)
    and old.family_id <> all(array(select app.parent_families()))
    and (
      to_jsonb(new) - status_columns <> to_jsonb(old) - status_columns
      or new.status = old.status
      or new.completed_by <> app.user_id()
    )
  then
    raise insufficient_privilege using message = 'A caregiver can change only the status of a task';
  end if;
  return new;
end $$;
create trigger caregivers_change_only_status before update on tasks
  for each row execute function app.check_only_status_changed();

-- The status changes that have arrived, so that one sent twice counts once.
create table task_status_changes (
  task_id uuid not null references tasks on delete cascade,
  client_id text not null,
  primary key (task_id, client_id)
);

alter table task_status_changes enable row level security;
create policy readers_of_the_task_add on task_status_changes for insert
  with check (exists (select from tasks where id = task_id));
`;

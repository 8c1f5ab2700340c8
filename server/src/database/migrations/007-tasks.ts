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
  foreign key (family_id, assignee_id) references profiles (family_id, user_id) on delete cascade,
  foreign key (family_id, child_id) references children (family_id, id) on delete cascade
);
create index on tasks (family_id, revision);

alter table tasks enable row level security;
grant select, insert, update, delete on tasks to twinporch_member;
create policy parents_manage on tasks
  using (family_id = any(array(select app.parent_families())));
create policy assignees_read on tasks for select using (
  assignee_id = app.user_id()
  and family_id = any(array(select app.member_families()))
  and (child_id is null or child_id = any(array(select app.assigned_children())))
);
`;

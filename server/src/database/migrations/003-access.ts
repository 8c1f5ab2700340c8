export const access = `
-- Roles belong to the whole PostgreSQL server, so another database may have made this one.
do $$ begin
  if not exists (select from pg_roles where rolname = 'twinporch_member') then
    create role twinporch_member nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$ begin
  set local role twinporch_member;
  reset role;
exception when insufficient_privilege then grant twinporch_member to current_user;
end $$;

create schema app;
grant usage on schema app to twinporch_member;

create function app.user_id() returns uuid language sql stable
  return nullif(current_setting('app.user_id', true), '')::uuid;

create function app.member_families() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$ begin
  return query select family_id from memberships where user_id = app.user_id();
end $$;

create function app.parent_families() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$ begin
  return query select family_id from memberships
    where user_id = app.user_id() and role <> 'caregiver';
end $$;

-- The children assigned to the caller as a caregiver.
create function app.assigned_children() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$ begin
  return query select child_id from caregiver_children where user_id = app.user_id();
end $$;

-- Policies say "= any(array(select helper()))" so that a helper runs once a query, not once a row.

alter table families enable row level security;
grant select on families to twinporch_member;
create policy members_read on families for select
  using (id = any(array(select app.member_families())));

alter table profiles enable row level security;
grant select on profiles to twinporch_member;
create policy members_read on profiles for select
  using (family_id = any(array(select app.member_families())));

alter table memberships enable row level security;
grant select on memberships to twinporch_member;
create policy members_read on memberships for select
  using (family_id = any(array(select app.member_families())));

alter table users enable row level security;
grant select on users to twinporch_member;
create policy parents_read on users for select using (id = any(array(
  select user_id from memberships where family_id = any(array(select app.parent_families()))
)));

alter table children enable row level security;
grant select, insert, update, delete on children to twinporch_member;
create policy parents_manage on children
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on children for select
  using (id = any(array(select app.assigned_children())));

alter table caregiver_children enable row level security;
grant select, insert, delete on caregiver_children to twinporch_member;
create policy parents_manage on caregiver_children
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on caregiver_children for select
  using (child_id = any(array(select app.assigned_children())));

alter table invites enable row level security;
grant select, insert, update (status, revision) on invites to twinporch_member;
create policy parents_manage on invites
  using (family_id = any(array(select app.parent_families())));
`;

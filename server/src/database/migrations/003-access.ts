const helpers = `
create schema app;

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

create function app.owned_families() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$ begin
  return query select family_id from memberships where user_id = app.user_id() and role = 'owner';
end $$;

-- The children assigned to the caller as a caregiver.
create function app.assigned_children() returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$ begin
  return query select child_id from caregiver_children where user_id = app.user_id();
end $$;
`;

// Policies say "= any(array(select helper()))" so that a helper runs once a query, not once a row.
const policies = `
alter table families enable row level security;
create policy members_read on families for select
  using (id = any(array(select app.member_families())));
create policy parents_rename on families for update
  using (id = any(array(select app.parent_families())));
create policy owner_deletes on families for delete
  using (id = any(array(select app.owned_families())));

alter table profiles enable row level security;
create policy members_read on profiles for select
  using (family_id = any(array(select app.member_families())));
create policy members_edit_their_own on profiles for update
  using (user_id = app.user_id() and family_id = any(array(select app.member_families())));

alter table memberships enable row level security;
create policy members_read on memberships for select
  using (family_id = any(array(select app.member_families())));
create policy owner_sets_roles on memberships for update
  using (role <> 'owner' and family_id = any(array(select app.owned_families())));
create policy owner_removes_or_member_leaves on memberships for delete using (
  role <> 'owner'
  and (user_id = app.user_id() or family_id = any(array(select app.owned_families())))
);

alter table users enable row level security;
create policy parents_read on users for select using (id = any(array(
  select user_id from memberships where family_id = any(array(select app.parent_families()))
)));

alter table children enable row level security;
create policy parents_manage on children
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on children for select
  using (id = any(array(select app.assigned_children())));

alter table caregiver_children enable row level security;
create policy parents_manage on caregiver_children
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on caregiver_children for select
  using (child_id = any(array(select app.assigned_children())));

alter table invites enable row level security;
create policy parents_read on invites for select
  using (family_id = any(array(select app.parent_families())));
create policy parents_invite on invites for insert
  with check (created_by = app.user_id() and family_id = any(array(select app.parent_families())));
create policy parents_revoke on invites for update
  using (
    family_id = any(array(select app.owned_families()))
    or (created_by = app.user_id() and family_id = any(array(select app.parent_families())))
  )
  with check (status = 'revoked');
`;

const changesOfAccess = `
-- False, with nothing changed, when the heir is not a co-parent of the family.
create function app.transfer_ownership(family uuid, heir uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  if family not in (select app.owned_families()) then raise insufficient_privilege; end if;
  perform from memberships where family_id = family and user_id = heir and role = 'coparent';
  if not found then return false; end if;

  update memberships set role = 'coparent' where family_id = family and role = 'owner';
  update memberships set role = 'owner' where family_id = family and user_id = heir;
  update profiles set revision = (select revision from families where id = family)
    where family_id = family and user_id in (heir, app.user_id());
  return true;
end $$;

-- Follows any change in what some people may see. Someone who has just left calls it too.
create function app.settle_access(family uuid, people uuid[], changed_at timestamptz) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  latest bigint := (select revision from families where id = family);
  parents uuid[] := array(
    select user_id from memberships where family_id = family and role <> 'caregiver'
  );
begin
  if not (people = array[app.user_id()] or parents @> array[app.user_id()]) then
    raise insufficient_privilege;
  end if;

  update profiles set revision = latest where family_id = family and user_id = any(people);
  update memberships set access_revision = latest
    where family_id = family and user_id = any(people);

  update invites set status = 'revoked', revision = latest
    where family_id = family and status = 'pending' and created_by <> all(parents);

  update tasks set revision = latest, updated_at = changed_at,
      assignee_id = (select user_id from memberships where family_id = family and role = 'owner')
    where family_id = family and status = 'open'
      and assignee_id = any(people) and assignee_id <> all(parents)
      and not exists (
        select from memberships left join caregiver_children using (family_id, user_id)
        where memberships.family_id = family and memberships.user_id = tasks.assignee_id
          and (tasks.child_id is null or tasks.child_id = caregiver_children.child_id)
      );
end $$;
`;

export const access = helpers + policies + changesOfAccess;

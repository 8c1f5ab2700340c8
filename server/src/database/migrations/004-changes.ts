export const changes = `
-- Tells those who could see a record, by the children or the person it was for, to drop it.
create table deletions (
  family_id uuid not null references families on delete cascade,
  revision bigint not null,
  kind text not null,
  record_id uuid not null,
  child_ids uuid[] not null,
  user_ids uuid[] not null
);
create index on deletions (family_id, revision);

alter table deletions enable row level security;
create policy parents_manage on deletions
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on deletions for select using (
  family_id = any(array(select app.member_families()))
  and (child_ids && array(select app.assigned_children()) or app.user_id() = any(user_ids))
);

-- Every write starts here. The lock on the family's row puts its writes in single file.
create function app.raise_revision(family uuid)
returns table (
  family_id uuid, revision bigint, timezone text, entitlement text, trial_ends_at timestamptz,
  role text
)
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  update families set revision = families.revision + 1
    where id = family and id = any(array(select app.member_families()));
  -- A statement of its own, so that it sees a role that changed during the wait for the lock.
  return query
    select families.id, families.revision, families.timezone, families.entitlement,
      families.trial_ends_at, memberships.role
    from families join memberships on memberships.family_id = families.id
    where families.id = family and memberships.user_id = app.user_id();
end $$;

-- Tells the parents, the caregivers of the children and the named users that something changed.
-- A named user who is no longer a member hears only news for everyone: that of their own removal.
create function app.announce(
  family uuid, change_type text, everyone boolean, child_ids uuid[], user_ids uuid[]
) returns void
language plpgsql security definer set search_path = public, pg_temp as $$ begin
  perform pg_notify('twinporch', json_build_object(
    'message', json_build_object('type', change_type, 'familyId', family),
    'userIds', array(
      select user_id from memberships
        where family_id = family and (everyone or role <> 'caregiver' or user_id = any(user_ids))
      union select user_id from caregiver_children
        where family_id = family and child_id = any(child_ids)
      union select unnest(user_ids) where everyone
    )
  )::text);
end $$;
`;

export const events = `
create table events (
  id uuid primary key,
  family_id uuid not null references families on delete cascade,
  type text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  all_day boolean not null,
  rrule text,
  until date,
  exceptions text[] not null,
  custody_parent_id uuid,
  is_swap boolean not null,
  reminder_offsets_min integer[] not null,
  updated_by uuid not null,
  updated_at timestamptz not null,
  revision bigint not null,
  sealed bytea not null,
  -- No occurrence ends later. Two days cover the last one's time of day, in any zone.
  over_by timestamptz not null generated always as (case
    when rrule is null then ends_at
    when until is null then 'infinity'
    else (until + 2 + (ends_at - starts_at)) at time zone 'UTC'
  end) stored,
  unique (family_id, id),
  foreign key (family_id, custody_parent_id) references profiles (family_id, user_id)
    on delete cascade
);
create index on events (family_id, revision);
create index on events (family_id, over_by, starts_at, type);

-- A table of its own, because a policy can hide a row but not an element of an array.
create table event_children (
  family_id uuid not null,
  event_id uuid not null,
  child_id uuid not null,
  primary key (event_id, child_id),
  foreign key (family_id, event_id) references events (family_id, id) on delete cascade,
  constraint event_child_in_family
    foreign key (family_id, child_id) references children (family_id, id) on delete cascade
);
create index on event_children (child_id);

alter table event_children enable row level security;
create policy parents_manage on event_children
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on event_children for select
  using (child_id = any(array(select app.assigned_children())));

alter table events enable row level security;
create policy parents_manage on events
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on events for select
  using (exists (select from event_children where event_id = events.id));
`;

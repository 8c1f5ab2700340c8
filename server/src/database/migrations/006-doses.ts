export const doses = `
create table medications (
  id uuid primary key,
  family_id uuid not null,
  child_id uuid not null,
  active boolean not null,
  updated_at timestamptz not null,
  revision bigint not null,
  sealed bytea not null,
  unique (family_id, child_id, id),
  foreign key (family_id, child_id) references children (family_id, id) on delete cascade
);
create index on medications (family_id, revision);

alter table medications enable row level security;
grant select, insert, update on medications to twinporch_member;
create policy parents_manage on medications
  using (family_id = any(array(select app.parent_families())));
create policy caregivers_read on medications for select
  using (child_id = any(array(select app.assigned_children())));

create table doses (
  id uuid primary key,
  client_id text not null,
  family_id uuid not null,
  child_id uuid not null,
  medication_id uuid not null,
  given_at timestamptz not null,
  given_by uuid not null,
  created_at timestamptz not null,
  confirmed_dose_ids text[] not null,
  double_dose_ids uuid[] not null,
  error_by uuid,
  error_at timestamptz,
  revision bigint not null,
  sealed bytea not null,
  unique (family_id, client_id),
  foreign key (family_id, child_id, medication_id)
    references medications (family_id, child_id, id) on delete cascade
);
create index on doses (family_id, revision);
create index on doses (medication_id, given_at);

alter table doses enable row level security;
grant select on doses to twinporch_member;
create policy members_read on doses for select using (
  family_id = any(array(select app.parent_families()))
  or child_id = any(array(select app.assigned_children()))
);
`;

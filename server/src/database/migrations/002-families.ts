export const families = `
create table families (
  id uuid primary key,
  client_id text,
  timezone text not null,
  trial_ends_at timestamptz not null,
  entitlement text not null check (entitlement in ('trial', 'active', 'expired')),
  revision bigint not null,
  sealed bytea not null
);

-- A profile outlives the membership and the account, so user_id refers to nothing.
create table profiles (
  id uuid primary key,
  family_id uuid not null references families on delete cascade,
  user_id uuid not null,
  colour text not null,
  revision bigint not null,
  sealed bytea not null,
  unique (family_id, user_id)
);

create table memberships (
  family_id uuid not null,
  user_id uuid not null references users,
  role text not null check (role in ('owner', 'coparent', 'caregiver')),
  joined_at timestamptz not null,
  join_order bigint generated always as identity,
  access_revision bigint not null,
  primary key (family_id, user_id),
  foreign key (family_id, user_id) references profiles (family_id, user_id) on delete cascade
);
create index on memberships (user_id);
create unique index one_owner_a_family on memberships (family_id) where role = 'owner';

create table children (
  id uuid primary key,
  family_id uuid not null references families on delete cascade,
  revision bigint not null,
  sealed bytea not null,
  unique (family_id, id)
);

create table caregiver_children (
  family_id uuid not null,
  user_id uuid not null,
  child_id uuid not null,
  primary key (user_id, child_id),
  foreign key (family_id, user_id) references memberships on delete cascade,
  foreign key (family_id, child_id) references children (family_id, id) on delete cascade
);
create index on caregiver_children (family_id, child_id);

create table invites (
  id uuid primary key,
  family_id uuid not null references families on delete cascade,
  role text not null check (role in ('coparent', 'caregiver')),
  child_ids uuid[] not null,
  token_hash bytea not null unique,
  created_by uuid not null,
  expires_at timestamptz not null,
  status text not null check (status in ('pending', 'accepted', 'declined', 'revoked')),
  revision bigint not null
);
create index on invites (family_id, revision);
`;

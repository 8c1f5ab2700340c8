export const notifications = `
create table notification_prefs (
  family_id uuid not null,
  user_id uuid not null,
  prefs jsonb not null,
  revision bigint not null,
  primary key (family_id, user_id),
  foreign key (family_id, user_id) references memberships on delete cascade
);

alter table notification_prefs enable row level security;
create policy own_prefs on notification_prefs using (user_id = app.user_id());

-- A registration belongs to a session, so signing out ends it.
create table devices (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  push_token text not null,
  platform text not null check (platform in ('ios', 'android')),
  last_seen timestamptz not null
);
create index on devices (user_id);
`;

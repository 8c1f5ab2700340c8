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
grant select, insert, update on notification_prefs to twinporch_member;
create policy own_prefs on notification_prefs using (user_id = app.user_id());
`;

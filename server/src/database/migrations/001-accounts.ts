export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  expires_at timestamptz not null,
  attempts integer not null,
  requests integer not null,
  counted_since timestamptz not null
);
create index on sign_in_codes (counted_since);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);
`;

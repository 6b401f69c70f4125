create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  nickname text,
  photo_key text,
  membership_no text unique,
  role text not null default 'viewer' check (role in ('viewer', 'editor')),
  created_at timestamptz not null
);
create index on users (id) where role = 'editor';

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device text,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
);
create index on sessions (user_id);

-- One row a number. Locking it makes that number's sends and guesses take turns.
create table sign_in_attempts (
  phone text primary key,
  wrong_codes int not null default 0,
  locked_until timestamptz,
  last_sent_at timestamptz not null
);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  phone text not null references sign_in_attempts on delete cascade,
  code_hash bytea not null,
  client_address text not null,
  sent_at timestamptz not null,
  verified boolean not null default false
);
create index on sign_in_codes (phone, id);
create index on sign_in_codes (client_address, sent_at) where not verified;
create index on sign_in_codes (sent_at) where not verified;

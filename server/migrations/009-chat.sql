create table chat_messages (
  id bigint generated always as identity primary key,
  room text not null,
  user_id uuid not null references users on delete cascade,
  -- Chosen by the sender, so that a message sent again is stored once.
  key text,
  nickname text not null,
  text text not null,
  sent_at timestamptz not null,
  hidden boolean not null default false,
  unique (user_id, key)
);
create index on chat_messages (room, id);

-- When each account last sent a message. Its row makes sends from all its devices take turns.
create table chat_turns (
  user_id uuid primary key references users on delete cascade,
  taken_at timestamptz not null
);

create table reports (
  id uuid primary key default gen_random_uuid(),
  message_id bigint not null references chat_messages on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'resolved')),
  created_at timestamptz not null,
  unique (message_id, reporter_id)
);
create index on reports (reporter_id, created_at);
create index on reports (message_id) where status = 'open';

create table chat_mutes (
  user_id uuid primary key references users on delete cascade,
  muted_at timestamptz not null,
  -- Null for a ban.
  until timestamptz
);

create table chat_blocks (
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (user_id, blocked_id),
  check (user_id <> blocked_id)
);
create index on chat_blocks (blocked_id);

create table blocked_words (
  id uuid primary key default gen_random_uuid(),
  word text not null,
  key text not null unique,
  position int generated always as identity
);

-- Each server process's latest count of its viewers, by room.
create unlogged table chat_audiences (
  process_id uuid primary key,
  viewers jsonb not null,
  counted_at timestamptz not null
);

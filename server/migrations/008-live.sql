create table channels (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  stream_url text not null,
  chat_room text not null,
  is_live boolean not null,
  -- Its feed sent no new video when it was last checked.
  off_air boolean not null default false,
  image_key text,
  created_at timestamptz not null
);
create index on channels (chat_room);

create table guides (
  channel_id uuid primary key references channels on delete cascade,
  -- Its address if it is linked, and otherwise the name of the uploaded file.
  source text not null,
  linked boolean not null,
  -- Which of the guide's channels this one is.
  pick text not null,
  pick_name text not null,
  assumed_utc boolean not null,
  loaded_at timestamptz not null,
  ends_at timestamptz not null,
  problem jsonb
);

-- A channel's programmes never overlap, so their ends put them in order.
create table programmes (
  channel_id uuid not null references guides on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  title jsonb not null,
  primary key (channel_id, ends_at)
);

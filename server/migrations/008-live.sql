create table channels (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  stream_url text not null,
  chat_room text not null,
  is_live boolean not null,
  image_key text,
  created_at timestamptz not null
);
create index on channels (chat_room);

create table programmes (
  channel_id uuid not null references channels on delete cascade,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  title jsonb not null,
  primary key (channel_id, ends_at)
);

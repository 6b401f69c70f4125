create table ads (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  video_key text not null unique references videos,
  enabled boolean not null default true,
  plays bigint not null default 0,
  created_at timestamptz not null
);

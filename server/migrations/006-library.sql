create table likes (
  user_id uuid not null references users on delete cascade,
  title_id uuid not null references titles on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, title_id)
);
create index on likes (title_id);

create table watch_progress (
  user_id uuid not null references users on delete cascade,
  episode_id uuid not null references episodes on delete cascade,
  position_sec int not null check (position_sec >= 0),
  completed boolean not null,
  -- When this position was watched, which may be long before it was reported.
  updated_at timestamptz not null,
  primary key (user_id, episode_id)
);
create index on watch_progress (episode_id);

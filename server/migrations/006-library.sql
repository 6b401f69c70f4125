create table likes (
  user_id uuid not null references users on delete cascade,
  title_id uuid not null references titles on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, title_id)
);
create index on likes (user_id, created_at, title_id);
create index on likes (title_id);

create table watch_progress (
  user_id uuid not null references users on delete cascade,
  episode_id uuid not null references episodes on delete cascade,
  -- The episode's title, copied here so that an index can find what was last watched of it.
  title_id uuid not null,
  position_sec int not null check (position_sec >= 0),
  completed boolean not null,
  -- When this position was watched, which may be long before it was reported.
  updated_at timestamptz not null,
  -- When the viewer took the title out of Continue watching.
  dismissed_at timestamptz,
  primary key (user_id, episode_id)
);
create index on watch_progress (user_id, updated_at, episode_id);
create index on watch_progress (user_id, title_id, updated_at, episode_id);
create index on watch_progress (episode_id);

create function copy_title_of_episode() returns trigger language plpgsql as $$
begin
  new.title_id := (select title_id from episodes where id = new.episode_id);
  return new;
end $$;

create trigger copy_title_of_episode before insert on watch_progress
  for each row execute function copy_title_of_episode();

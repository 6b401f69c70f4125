create table titles (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('movie', 'series', 'entertainment', 'sports')),
  name text not null,
  synopsis text not null default '',
  year int not null,
  poster_key text,
  rating double precision check (rating between 0 and 10),
  external_id text,
  is_new_release boolean not null default false,
  price int check (price > 0),
  discount_eligible boolean not null default false,
  trailer_key text references videos,
  pending_trailer_key text references videos,
  published boolean not null default false,
  -- Deleted by an editor, and kept only for the viewers who bought it.
  withdrawn boolean not null default false,
  ready_episodes int not null default 0,
  visible boolean not null generated always as (published and not withdrawn and ready_episodes > 0) stored,
  created_at timestamptz not null,
  check (not is_new_release or (kind = 'movie' and price is not null))
);
create index on titles (created_at, id);
create index on titles (trailer_key) where trailer_key is not null;
create index on titles (pending_trailer_key) where pending_trailer_key is not null;

-- Posters and channels' pictures that were chosen in a form that has not been saved.
create table poster_drafts (
  key text primary key,
  created_at timestamptz not null
);

create table episodes (
  id uuid primary key default gen_random_uuid(),
  title_id uuid not null references titles on delete cascade,
  number int not null check (number > 0),
  name text not null,
  -- The video that viewers get, set only once it is ready. The next one waits in pending_video_key.
  video_key text references videos,
  pending_video_key text references videos,
  duration_sec int not null default 0,
  intro_start_sec int,
  intro_end_sec int,
  credits_start_sec int,
  -- Deferrable, so that one statement can move several episodes over.
  unique (title_id, number) deferrable
);
create index on episodes (video_key);
create index on episodes (pending_video_key) where pending_video_key is not null;

create function count_ready_episodes() returns trigger language plpgsql as $$
declare
  change int := (new.video_key is not null)::int - (old.video_key is not null)::int;
begin
  if change <> 0 then
    update titles set ready_episodes = ready_episodes + change where id = coalesce(new.title_id, old.title_id);
  end if;
  return null;
end $$;

create trigger count_ready_episodes after insert or delete or update of video_key on episodes
  for each row execute function count_ready_episodes();

create table stills (
  id uuid primary key default gen_random_uuid(),
  title_id uuid not null references titles on delete cascade,
  image_key text not null,
  position int generated always as identity
);
create index on stills (title_id, position);

create table artist_moments (
  id uuid primary key default gen_random_uuid(),
  title_id uuid not null references titles on delete cascade,
  -- Null means the title's first episode.
  episode_id uuid references episodes on delete cascade,
  artist_name text not null,
  start_sec int not null,
  end_sec int not null,
  position int generated always as identity,
  check (0 <= start_sec and start_sec < end_sec)
);
create index on artist_moments (title_id, artist_name);
create index on artist_moments (episode_id);

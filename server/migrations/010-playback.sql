-- One row for each video or channel that a playback opens. The rows of a playback share its id and lease.
create table playbacks (
  id uuid not null,
  -- The <encode> of its addresses.
  encode text not null generated always as (coalesce(video_key, channel_id::text)) stored,
  session_id uuid not null references sessions on delete cascade,
  -- Says which rule of access applies.
  purpose text not null check (purpose in ('episode', 'trailer', 'ad', 'channel', 'preview')),
  title_id uuid references titles on delete cascade,
  episode_id uuid references episodes on delete cascade,
  channel_id uuid references channels on delete cascade,
  ad_id uuid references ads on delete cascade,
  ad_counted boolean not null default false,
  video_key text references videos on delete cascade,
  lease_until timestamptz not null,
  primary key (id, encode)
) with (fillfactor = 70);
-- lease_until has no index, and pages keep room, so that a renewal touches no index.
create index on playbacks (session_id);
create index on playbacks (title_id);
create index on playbacks (episode_id);
create index on playbacks (channel_id) where channel_id is not null;
create index on playbacks (ad_id) where ad_id is not null;
create index on playbacks (video_key);

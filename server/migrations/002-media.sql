-- One row an encode. Its HLS package is the storage folder videos/<key>/.
create table videos (
  key text primary key,
  file_name text not null,
  status text not null default 'queued' check (status in ('queued', 'encoding', 'ready', 'failed')),

  -- What was asked for. The source is kept until the video is ready, so that a failure can be retried.
  source jsonb,
  max_seconds int,
  when_ready jsonb,

  -- Each run takes the next attempt number, which stops any earlier run, and reports while it lives.
  attempt int not null default 0,
  reported_at timestamptz,
  progress real not null default 0,
  seconds_left int,
  failure jsonb,

  -- What plays so far. The master playlist is written from these.
  duration_sec int,
  rungs jsonb not null default '[]',
  audio_tracks jsonb not null default '[]',
  subtitle_tracks jsonb not null default '[]',
  thumbnails jsonb,
  still_key text,

  -- Names of the file's subtitle tracks that are not text.
  left_out_subtitles text[] not null default '{}',

  -- Nothing points to it any more, and it waits for its last viewers.
  retired_at timestamptz,
  created_at timestamptz not null
);
create unique index on videos ((source ->> 'uploadId'));
create index on videos (retired_at) where retired_at is not null;

-- The one request that may touch an upload. It beats while it lives, and stops when another wants its turn.
create table upload_locks (
  upload_id text primary key,
  holder uuid not null,
  beat_at timestamptz not null,
  wanted boolean not null
);

-- One row an encode. Its HLS package is the storage folder videos/<key>/.
create table videos (
  key text primary key,
  file_name text not null,
  status text not null default 'queued' check (status in ('queued', 'encoding', 'ready', 'failed')),
  duration_sec int,
  still_key text,
  created_at timestamptz not null
);

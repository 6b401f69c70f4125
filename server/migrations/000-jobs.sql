-- When each worker that is running a job last showed that it is alive.
create table worker_heartbeats (
  worker_id text primary key,
  beat_at timestamptz not null
);

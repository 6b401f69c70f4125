create table clips (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  episode_id uuid not null references episodes on delete cascade,
  name text not null,
  -- As the viewer set them. They are fitted to the episode's present video when read.
  start_sec int not null,
  end_sec int not null,
  frame_key text,
  created_at timestamptz not null,
  check (0 <= start_sec and start_sec < end_sec)
);
create index on clips (user_id, created_at, id);
create index on clips (episode_id);

-- A trigger, because clips also go by cascade, with their episode or their account.
create function remove_clip_frames() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('remove-files', json_build_object('keys', json_agg(frame_key)))
  from deleted_clips where frame_key is not null having count(*) > 0;
  return null;
end $$;

create trigger remove_clip_frames after delete on clips referencing old table as deleted_clips
  for each statement execute function remove_clip_frames();

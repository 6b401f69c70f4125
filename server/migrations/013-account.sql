create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account is gone.
  user_id uuid unique references users on delete set null,
  requested_at timestamptz not null,
  status text not null generated always as (case when user_id is null then 'done' else 'requested' end) stored
);
create index on deletion_requests (status, requested_at, id);

create table entitlements (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null check (type in ('pass', 'film')),
  title_id uuid references titles on delete cascade,
  status text not null check (status in ('pending', 'active', 'cancelled', 'expired')),
  period_end timestamptz,
  external_ref text not null,
  activated_at timestamptz,
  check ((type = 'film') = (title_id is not null))
);
create unique index one_pass_a_viewer on entitlements (user_id) where type = 'pass';
create unique index one_copy_of_a_film on entitlements (user_id, title_id);
create index on entitlements (title_id);

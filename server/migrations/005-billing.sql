create table plan (
  only_row boolean primary key default true check (only_row),
  name text not null,
  price int not null check (price > 0)
);
insert into plan (name, price) values ('MovieTV Pass', 9900);

create table entitlements (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  type text not null check (type in ('pass', 'film')),
  title_id uuid references titles on delete cascade,
  status text not null check (status in ('pending', 'active', 'cancelled', 'expired')),
  -- No finer than a JavaScript date, since a renewal is matched to it exactly.
  period_end timestamptz(3),
  -- The order of the checkout. Renewals leave it as it is.
  external_ref text not null,
  activated_at timestamptz,
  -- The day of the month in Seoul, which a short month must not move for good.
  billing_day int check (billing_day between 1 and 31),
  -- What the viewer agreed to pay a month. No renewal costs more.
  agreed_price int,
  renewal_failed boolean not null default false,
  check ((type = 'film') = (title_id is not null))
);
create unique index one_pass_a_viewer on entitlements (user_id) where type = 'pass';
create unique index one_copy_of_a_film on entitlements (user_id, title_id);
create index on entitlements (title_id);
create index on entitlements (period_end) where status in ('active', 'cancelled');

create table orders (
  id text primary key,
  user_id uuid references users on delete set null,
  kind text not null check (kind in ('pass', 'renewal', 'film')),
  title_id uuid references titles on delete set null,
  name text not null,
  amount int not null check (amount > 0),
  status text not null default 'pending'
    check (status in ('pending', 'declined', 'paid', 'refunding', 'refunded')),
  created_at timestamptz not null,
  -- When it was last handed to the provider to be paid.
  tried_at timestamptz not null,
  -- Where in the app the viewer goes after the provider's page.
  return_url text,
  -- When the sweep next asks the provider. Null once nothing more is expected.
  check_at timestamptz,
  -- For a renewal: the period end that it extends.
  renews_at timestamptz,
  -- The time of the pass that it paid for.
  period_start timestamptz,
  period_end timestamptz,
  unique (user_id, renews_at)
);
create index on orders (user_id, created_at, id);
create index on orders (title_id);
create index on orders (check_at) where check_at is not null;

create table sealing_key (
  only_row boolean primary key default true check (only_row),
  wrapped bytea not null,
  -- Tells which SIGNING_SECRET it is wrapped under.
  secret_fingerprint bytea not null
);

create table billing_keys (
  -- Sealed with the sealing key.
  key text primary key,
  -- A key without a viewer is waiting to be given up at the provider.
  user_id uuid unique references users on delete set null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  auth_id uuid not null unique default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text not null,
  display_name text not null,
  -- Name and email without case or accents, for staff searches.
  search_text text not null,
  role text not null default 'member' check (role in ('member', 'stylist', 'ops')),
  avatar_url text,
  height_cm double precision check (height_cm > 0),
  bust_cm double precision check (bust_cm > 0),
  waist_cm double precision check (waist_cm > 0),
  hip_cm double precision check (hip_cm > 0),
  units text not null default 'cm' check (units in ('cm', 'in')),
  sizes jsonb,
  fit_pref text check (fit_pref in ('fitted', 'relaxed')),
  style_tags text[] not null default '{}',
  never_send text[] not null default '{}',
  shipping_address jsonb,
  notif_prefs jsonb not null,
  test_card text not null default 'approves' check (test_card in ('approves', 'declines', 'times_out')),
  is_sample boolean not null default false,
  created_at timestamptz not null
);
create index members_by_dress_size on members ((sizes ->> 'dress'));

-- One row per signed-in device. Expiry runs on the database's clock.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  member_id uuid not null references members on delete cascade,
  push_token text unique,
  expires_at timestamptz not null
);
create index sessions_by_member on sessions (member_id);

create table idempotency_keys (
  member_id uuid not null references members on delete cascade,
  key text not null,
  fingerprint text not null,
  -- What the request's transaction produced, and then the reply that was made from it.
  committed json,
  reply json,
  created_at timestamptz not null default now(),
  primary key (member_id, key)
);
create index idempotency_keys_by_age on idempotency_keys (created_at);

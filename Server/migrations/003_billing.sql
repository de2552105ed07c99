create table plans (
  id text primary key check (id in ('four', 'seven', 'unlimited')),
  name text not null,
  price integer not null check (price > 0),
  slots integer not null check (slots > 0),
  cadence text not null check (cadence in ('monthly', 'swap_anytime')),
  active_rentals_max integer generated always as (slots) stored
);

insert into plans (id, name, price, slots, cadence) values
  ('four', '4-item', 7900, 4, 'monthly'),
  ('seven', '7-item', 11900, 7, 'monthly'),
  ('unlimited', 'Unlimited', 14900, 7, 'swap_anytime');

create table subscriptions (
  member_id uuid primary key references members on delete cascade,
  external_id uuid not null default gen_random_uuid(),
  plan_id text not null references plans,
  status text not null check (status in ('trialing', 'active', 'past_due', 'paused', 'canceled')),
  anchor_at timestamptz not null,
  current_period_start timestamptz not null,
  current_period_end timestamptz not null,
  swaps_used_this_period integer not null check (swaps_used_this_period >= 0),
  -- Boxes owed to her because one from an earlier period was canceled or lost.
  extra_shipments integer not null check (extra_shipments >= 0),
  pending_plan_id text references plans,
  pending_status text check (pending_status in ('paused', 'canceled')),
  past_due_since timestamptz,
  next_retry_at timestamptz,
  check (current_period_start < current_period_end),
  check (pending_plan_id is null or pending_status is null)
);
create index subscriptions_by_status on subscriptions (status, current_period_end);

create table charges (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  member_id uuid not null references members,
  kind text not null check (kind in ('subscription', 'proration', 'renewal', 'purchase')),
  amount integer not null check (amount >= 0),
  lines jsonb not null,
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  failure text check ((failure is not null) = (status = 'failed')),
  -- What to apply once the gateway answers, so that any process can finish the job.
  effect jsonb not null,
  created_at timestamptz not null
);
create index charges_by_member on charges (member_id, seq);
create unique index one_pending_charge on charges (member_id) where status = 'pending';

create function protect_ledger() returns trigger language plpgsql as $$
begin
  if tg_op <> 'UPDATE' or old.status <> 'pending'
    or to_jsonb(new) - 'status' - 'failure' <> to_jsonb(old) - 'status' - 'failure'
  then
    raise exception 'A charge can only be settled, once';
  end if;
  return new;
end $$;
create trigger protect_ledger before update or delete on charges
  for each row execute function protect_ledger();
create trigger protect_whole_ledger before truncate on charges
  execute function protect_ledger();

-- The local gateway's own books. Only the gateway touches them.
create table local_gateway_payments (
  charge_id uuid primary key,
  amount integer,
  outcome text not null check (outcome in ('paid', 'declined', 'timeout'))
);

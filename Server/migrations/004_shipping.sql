create table closet_entries (
  member_id uuid not null references members on delete cascade,
  item_id uuid not null,
  size text not null,
  position integer not null,
  added_at timestamptz not null,
  primary key (member_id, item_id),
  foreign key (item_id, size) references item_sizes
);
create index closet_entries_by_size on closet_entries (item_id, size);

create table shipments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  member_id uuid not null references members,
  status text not null check (status in (
    'queued', 'packing', 'shipped', 'delivered',
    'return_started', 'return_received', 'cleaned', 'canceled', 'lost'
  )),
  address jsonb,
  tracking_code text,
  -- The billing period whose shipment this was.
  period_start timestamptz not null,
  created_at timestamptz not null,
  shipped_at timestamptz,
  delivered_at timestamptz,
  check (shipped_at is null or tracking_code is not null)
);
create index shipments_by_member on shipments (member_id, seq);
create index shipments_by_status on shipments (status, seq);

create table shipment_items (
  shipment_id uuid not null references shipments,
  item_id uuid not null,
  size text not null,
  position integer not null,
  state text not null
    check (state in ('out', 'kept', 'returned', 'purchased', 'canceled', 'written_off')),
  primary key (shipment_id, item_id),
  foreign key (item_id, size) references item_sizes
);
create index shipment_items_by_item on shipment_items (item_id);
create index shipment_items_out on shipment_items (shipment_id) where state in ('out', 'kept');
create index shipment_items_kept on shipment_items (shipment_id) where state = 'kept';

create table shipment_events (
  id bigint generated always as identity primary key,
  shipment_id uuid not null references shipments,
  step text not null,
  item_id uuid references items,
  actor_id uuid not null references members,
  created_at timestamptz not null
);
create index shipment_events_by_shipment on shipment_events (shipment_id, id);

create table returns (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  shipment_id uuid not null references shipments,
  status text not null check (status in ('started', 'received', 'cleaned')),
  created_at timestamptz not null,
  received_at timestamptz
);
create index returns_by_shipment on returns (shipment_id, seq);
create index returns_in_progress on returns (status, seq) where status <> 'cleaned';
create unique index one_started_return on returns (shipment_id) where status = 'started';

create table return_items (
  return_id uuid not null references returns on delete cascade,
  item_id uuid not null references items,
  condition text check (condition in ('good', 'minor_damage', 'major_damage', 'missing')),
  retired boolean not null default false,
  primary key (return_id, item_id),
  check (not (retired and condition = 'missing'))
);
create index return_items_by_item on return_items (item_id);

create table purchases (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  shipment_id uuid not null,
  item_id uuid not null,
  charge_id uuid not null unique references charges,
  price integer not null check (price >= 0),
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  created_at timestamptz not null,
  foreign key (shipment_id, item_id) references shipment_items
);
create unique index one_purchase_per_piece on purchases (shipment_id, item_id)
  where status <> 'failed';

create table stock_ledger (
  id bigint generated always as identity primary key,
  item_id uuid not null,
  size text not null,
  change integer not null check (change <> 0),
  stock_after integer not null,
  reason text not null check (reason in ('import', 'count', 'shipped', 'canceled', 'cleaned')),
  -- Null for the import command, which no account runs.
  actor_id uuid references members,
  shipment_id uuid references shipments,
  created_at timestamptz not null,
  foreign key (item_id, size) references item_sizes
);
create index stock_ledger_by_item on stock_ledger (item_id, id);

create sequence item_live_order as integer;

create table items (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  style_code text unique,
  brand text not null,
  name text not null,
  category text not null
    check (category in ('dress', 'jumpsuit', 'top', 'knitwear', 'outerwear', 'skirt', 'pants')),
  colors text[] not null,
  occasions text[] not null,
  style_tags text[] not null,
  retail_price integer not null check (retail_price >= 0),
  purchase_price integer not null check (purchase_price >= 0),
  photo_urls text[] not null,
  status text not null check (status in ('incoming', 'live', 'retired')),
  live_order integer unique,
  rating_sum integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  is_sample boolean not null default false,
  changed_xid xid8 not null
);
create index items_by_change on items (changed_xid);
create index items_by_status on items (status, seq);

create table item_sizes (
  item_id uuid not null references items,
  size text not null,
  stock integer not null default 0 check (stock >= 0),
  changed_xid xid8 not null,
  primary key (item_id, size)
);
create index item_sizes_by_change on item_sizes (changed_xid);

-- Every server process keeps the catalog in memory, and finds what changed by this stamp.
create function stamp_change() returns trigger language plpgsql as $$
begin
  new.changed_xid := pg_current_xact_id();
  return new;
end $$;
create trigger stamp_change before insert or update on items
  for each row execute function stamp_change();
create trigger stamp_change before insert or update on item_sizes
  for each row execute function stamp_change();

create function number_live_item() returns trigger language plpgsql as $$
begin
  new.live_order := nextval('item_live_order');
  return new;
end $$;
create trigger number_live_item before insert or update on items
  for each row when (new.status = 'live' and new.live_order is null)
  execute function number_live_item();

create table favorites (
  member_id uuid not null references members on delete cascade,
  item_id uuid not null references items,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (member_id, item_id)
);

create table preview_ratings (
  member_id uuid not null references members on delete cascade,
  item_id uuid not null references items,
  seq bigint generated always as identity,
  stars integer not null check (stars between 1 and 5),
  would_rent boolean not null,
  primary key (member_id, item_id)
);
create index preview_ratings_by_item on preview_ratings (item_id);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  member_id uuid not null references members on delete cascade,
  item_id uuid not null references items,
  fit text not null check (fit in ('small', 'true', 'large')),
  size_worn text not null,
  text text not null,
  stars integer check (stars between 1 and 5),
  photo_urls text[] not null default '{}',
  created_at timestamptz not null,
  unique (member_id, item_id)
);
create index reviews_by_item on reviews (item_id, seq);

create function tally_stars() returns trigger language plpgsql as $$
begin
  update items
  set rating_sum = rating_sum + coalesce(new.stars, 0) - coalesce(old.stars, 0),
      rating_count = rating_count + (new.stars is not null)::int - (old.stars is not null)::int
  where id = coalesce(new.item_id, old.item_id);
  return null;
end $$;
create trigger tally_stars after insert or update or delete on preview_ratings
  for each row execute function tally_stars();
create trigger tally_stars after insert or update or delete on reviews
  for each row execute function tally_stars();

create table search_entries (
  member_id uuid not null references members on delete cascade,
  -- The folded query with its filters, so that a repeated search is one entry.
  identity text not null,
  seq bigint generated always as identity,
  query text not null,
  filters jsonb not null,
  created_at timestamptz not null,
  primary key (member_id, identity)
);
create index search_entries_by_recency on search_entries (member_id, seq);

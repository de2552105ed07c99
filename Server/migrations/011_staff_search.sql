-- Staff search for any part of a name, an email or a tracking code.
create extension if not exists pg_trgm;

-- Without a list of pending entries, which every search would have to read through.
create index members_by_text on members using gin (search_text gin_trgm_ops)
  with (fastupdate = off);
create index shipments_by_tracking_code on shipments
  using gin (replace(lower(tracking_code), ' ', '') gin_trgm_ops) with (fastupdate = off);

-- Has its one row once `remove-samples` has run, so that the demo never loads again.
create table sample_removal (
  is_only_row boolean primary key default true check (is_only_row),
  removed_at timestamptz not null
);

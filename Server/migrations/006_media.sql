create table media (
  id uuid primary key default gen_random_uuid(),
  -- An upload is seen only by its owner until an item or a Look takes it.
  purpose text not null check (purpose in ('upload', 'catalog', 'look')),
  owner_id uuid references members on delete cascade,
  look_id uuid references looks on delete cascade,
  -- Lets a repeated import recognize a file that it has stored before.
  source_hash text unique,
  jpeg bytea not null,
  created_at timestamptz not null default now(),
  check ((purpose = 'catalog') = (owner_id is null)),
  check ((purpose = 'look') = (look_id is not null))
);
create index media_by_look on media (look_id) where look_id is not null;
create index media_unused on media (created_at) where purpose = 'upload';

create table media_versions (
  media_id uuid not null references media on delete cascade,
  width integer not null,
  webp bytea not null,
  primary key (media_id, width)
);

-- Pictures are compressed already.
alter table media alter column jpeg set storage external;
alter table media_versions alter column webp set storage external;

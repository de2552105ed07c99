create table looks (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  author_id uuid not null references members on delete cascade,
  photo_urls text[] not null check (cardinality(photo_urls) between 1 and 5),
  caption text not null check (char_length(caption) <= 500),
  tagged_item_ids uuid[] not null,
  -- The author's dress size when she asked for fit feedback; null if she did not ask.
  feedback_size text,
  like_count integer not null default 0 check (like_count >= 0),
  comment_count integer not null default 0 check (comment_count >= 0),
  status text not null default 'visible' check (status in ('visible', 'reported', 'removed')),
  created_at timestamptz not null
);
create index looks_by_author on looks (author_id);
create index looks_by_item on looks using gin (tagged_item_ids);
create index looks_asking on looks (feedback_size, seq) where feedback_size is not null;

create table comments (
  id bigint generated always as identity primary key,
  look_id uuid not null references looks on delete cascade,
  author_id uuid not null references members on delete cascade,
  text text not null check (char_length(text) between 1 and 300),
  quick_answer text check (quick_answer in ('looks_great', 'size_up', 'size_down')),
  created_at timestamptz not null
);
create index comments_by_look on comments (look_id, id);
create index comments_by_author on comments (author_id);

create table look_likes (
  look_id uuid not null references looks on delete cascade,
  member_id uuid not null references members on delete cascade,
  created_at timestamptz not null,
  primary key (look_id, member_id)
);

create table look_reports (
  look_id uuid not null references looks on delete cascade,
  member_id uuid not null references members on delete cascade,
  created_at timestamptz not null,
  primary key (look_id, member_id)
);

create table blocks (
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null references members on delete cascade,
  seq bigint generated always as identity,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table chat_messages (
  id bigint generated always as identity primary key,
  thread_id uuid not null references members on delete cascade,
  sender_id uuid not null references members on delete cascade,
  text text not null,
  suggested_item_ids uuid[] not null default '{}',
  created_at timestamptz not null
);
create index chat_messages_by_thread on chat_messages (thread_id, id);

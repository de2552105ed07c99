create table notifications (
  id bigint generated always as identity primary key,
  member_id uuid not null references members on delete cascade,
  kind text not null,
  title text not null,
  body text not null,
  data jsonb not null,
  -- Set on reminders, which a job may try to send many times.
  once_key text,
  read_at timestamptz,
  created_at timestamptz not null
);
create index notifications_by_member on notifications (member_id, id);
create index notifications_unread on notifications (member_id) where read_at is null;
create index notifications_fit_requests on notifications (member_id, created_at)
  where kind = 'fit_feedback';
create unique index notifications_once on notifications (member_id, once_key)
  where once_key is not null;

-- A notice on its way to many members. Each batch commits with its place in the audience.
create table broadcasts (
  id bigint generated always as identity primary key,
  notice jsonb not null,
  look_id uuid references looks on delete cascade,
  last_member_seq bigint not null default 0
);

alter table members
  -- A deactivated account cannot sign in. Its row stays, so that history keeps its name.
  add column is_active boolean not null default true,
  add column is_manager boolean not null default false,
  add column email_confirmed boolean not null default true,
  -- Takes the place of `email` once it is confirmed.
  add column pending_email text check (pending_email = lower(pending_email)),
  add check (role = 'ops' or not is_manager);
alter table members alter column email_confirmed set default false;
update members set is_manager = true where role = 'ops';
create index members_on_staff on members (seq) where role in ('stylist', 'ops');

create table mailed_codes (
  member_id uuid not null references members on delete cascade,
  purpose text not null check (purpose in ('reset', 'confirm')),
  -- The address that the code is for. It is worth nothing once the account has moved on from it.
  email text not null,
  code_hash bytea not null,
  tries_left integer not null,
  expires_at timestamptz not null,
  -- A code from ops stands beside a mailed one, which anyone can ask for.
  is_from_ops boolean not null default false,
  primary key (member_id, purpose, is_from_ops)
);
insert into mailed_codes
select member_id, 'reset', email, code_hash, tries_left, expires_at
from password_resets join members on id = member_id;
drop table password_resets;

-- What staff have done to someone else's account.
create table account_events (
  id bigint generated always as identity primary key,
  member_id uuid not null references members on delete cascade,
  action text not null,
  detail text,
  -- Null for the staff command, which no account runs.
  actor_id uuid references members on delete set null,
  created_at timestamptz not null
);
create index account_events_by_member on account_events (member_id, id);
create index account_events_by_actor on account_events (actor_id);

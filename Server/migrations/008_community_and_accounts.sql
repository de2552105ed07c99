-- Likes and comments count toward trending while they are recent. A job ages them.
alter table looks add column recent_activity integer not null default 0 check (recent_activity >= 0);
alter table look_likes add column is_recent boolean not null default true;
alter table comments add column is_recent boolean not null default false;
update comments set is_recent = true where created_at > now() - interval '7 days';
alter table comments alter column is_recent set default true;
update looks set recent_activity = like_count + (
  select count(*) from comments where look_id = looks.id and is_recent
);
create index looks_trending on looks (recent_activity, seq)
  where status = 'visible' and recent_activity > 0;
create index looks_reported on looks (seq) where status = 'reported';
create index look_likes_recent on look_likes (created_at) where is_recent;
create index comments_recent on comments (created_at) where is_recent;

drop index looks_by_author;
create index looks_by_author on looks (author_id, seq);

-- A trigger, so that the counts also follow rows that go with a deleted account.
create function tally_reaction() returns trigger language plpgsql as $$
declare
  change integer := (tg_op = 'INSERT')::int - (tg_op = 'DELETE')::int;
begin
  update looks set
    like_count = like_count + change * (tg_table_name = 'look_likes')::int,
    comment_count = comment_count + change * (tg_table_name = 'comments')::int,
    recent_activity = recent_activity + (new.is_recent is true)::int - (old.is_recent is true)::int
  where id = coalesce(new.look_id, old.look_id);
  return null;
end $$;
create trigger tally_reaction after insert or update or delete on look_likes
  for each row execute function tally_reaction();
create trigger tally_reaction after insert or update or delete on comments
  for each row execute function tally_reaction();

alter table media
  add column review_id uuid references reviews on delete cascade,
  drop constraint media_purpose_check,
  add check (purpose in ('upload', 'catalog', 'look', 'review', 'avatar')),
  add check ((purpose = 'review') = (review_id is not null));
create index media_by_review on media (review_id) where review_id is not null;

create table chat_threads (
  member_id uuid primary key references members on delete cascade,
  last_message_id bigint not null,
  -- Her first message since a stylist last wrote, or null once it is answered.
  unanswered_id bigint,
  -- Falling order puts the unanswered first, longest waiting on top, then the latest answered.
  place bigint generated always as (coalesce(999999999999999 - unanswered_id, last_message_id)) stored
);
create index chat_threads_by_place on chat_threads (place);
create index chat_threads_unanswered on chat_threads (member_id) where unanswered_id is not null;

create table stylist_picks (
  member_id uuid not null references members on delete cascade,
  item_id uuid not null references items,
  seq bigint generated always as identity,
  created_at timestamptz not null,
  primary key (member_id, item_id)
);

create table password_resets (
  member_id uuid primary key references members on delete cascade,
  code_hash bytea not null,
  tries_left integer not null,
  expires_at timestamptz not null
);

-- A deleted account's ledger and shipments pass to a nameless row with the role 'deleted'.
alter table members
  drop constraint members_role_check,
  add constraint members_role_check check (role in ('member', 'stylist', 'ops', 'deleted'));

create or replace function protect_ledger() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    if old.status = 'pending'
      and to_jsonb(new) - 'status' - 'failure' = to_jsonb(old) - 'status' - 'failure'
    then
      return new;
    end if;
    if to_jsonb(new) - 'member_id' = to_jsonb(old) - 'member_id'
      and exists (select from members where id = new.member_id and role = 'deleted')
    then
      return new;
    end if;
  end if;
  raise exception 'A charge can only be settled, once';
end $$;

-- Deleting a member looks her up in every table that refers to her.
create index look_likes_by_member on look_likes (member_id);
create index look_reports_by_member on look_reports (member_id);
create index chat_messages_by_sender on chat_messages (sender_id);
create index media_by_owner on media (owner_id) where owner_id is not null;
create index purchases_by_member on purchases (member_id);
create index shipment_events_by_actor on shipment_events (actor_id);
create index stock_ledger_by_actor on stock_ledger (actor_id);

-- A fit request outlives its Look and its author's account, so it does not name her.
update notifications
set body = regexp_replace(body, '^.* \(size (\S+)\) is asking', 'A member who wears size \1 is asking')
where kind = 'fit_feedback';
update broadcasts
set notice = jsonb_set(notice, '{body}', to_jsonb(regexp_replace(
  notice ->> 'body', '^.* \(size (\S+)\) is asking', 'A member who wears size \1 is asking'
)))
where look_id is not null;

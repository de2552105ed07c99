-- One that reports have hidden is 'reported', as a Look is. A removed one is deleted.
alter table comments
  add column status text not null default 'visible' check (status in ('visible', 'reported'));
-- A review that has been reported is only emptied when its writer deletes it, and remembers whether
-- it was hidden, so that writing it again sheds nothing.
alter table reviews
  add column status text not null default 'visible'
    check (status in ('visible', 'reported', 'deleted', 'deleted_while_reported'));
create index comments_reported on comments (id) where status = 'reported';
create index reviews_reported on reviews (id) where status = 'reported';

-- A report is open until ops has decided. It stays afterwards, so that each member reports once.
create table comment_reports (
  comment_id bigint not null references comments on delete cascade,
  member_id uuid not null references members on delete cascade,
  is_open boolean not null default true,
  created_at timestamptz not null,
  primary key (comment_id, member_id)
);
create index comment_reports_by_member on comment_reports (member_id);
create index comment_reports_open on comment_reports (comment_id) where is_open;

create table review_reports (
  review_id uuid not null references reviews on delete cascade,
  member_id uuid not null references members on delete cascade,
  reported_text text,
  is_open boolean not null default true,
  created_at timestamptz not null,
  primary key (review_id, member_id)
);
create index review_reports_by_member on review_reports (member_id);
create index review_reports_open on review_reports (review_id) where is_open;

-- False spares the feed from asking whether the Look's author has hidden a comment, by a block or a
-- report. It is never set back, since true costs only a recount.
alter table looks add column may_hide_comments boolean not null default false;
update looks l set may_hide_comments = true from comments c, blocks
where c.look_id = l.id
  and (blocker_id, blocked_id) in ((l.author_id, c.author_id), (c.author_id, l.author_id));

-- The lock waits for comments on their way. `tally_comment` marks one that waited for the block.
create function mark_looks_of_block() returns trigger language plpgsql as $$
begin
  perform from looks where author_id in (new.blocker_id, new.blocked_id)
  order by id for no key update;
  update looks l set may_hide_comments = true from comments c
  where c.look_id = l.id and l.author_id in (new.blocker_id, new.blocked_id)
    and c.author_id in (new.blocker_id, new.blocked_id) and c.author_id <> l.author_id;
  return new;
end $$;
create trigger mark_looks_of_block before insert on blocks
  for each row execute function mark_looks_of_block();

-- Only what is visible counts, so comments no longer share a tally with likes, nor reviews with
-- preview ratings.
create function tally_comment() returns trigger language plpgsql as $$
declare
  counts boolean := new.status is not distinct from 'visible';
  counted boolean := old.status is not distinct from 'visible';
begin
  update looks set
    comment_count = comment_count + counts::int - counted::int,
    may_hide_comments = may_hide_comments or exists (
      select from blocks where (blocker_id, blocked_id)
        in ((looks.author_id, new.author_id), (new.author_id, looks.author_id))
    ),
    recent_activity = recent_activity
      + (counts and new.is_recent)::int - (counted and old.is_recent)::int
  where id = coalesce(new.look_id, old.look_id);
  return null;
end $$;
drop trigger tally_reaction on comments;
create trigger tally_comment after insert or update or delete on comments
  for each row execute function tally_comment();

create or replace function tally_reaction() returns trigger language plpgsql as $$
begin
  update looks set
    like_count = like_count + (tg_op = 'INSERT')::int - (tg_op = 'DELETE')::int,
    recent_activity = recent_activity + (new.is_recent is true)::int - (old.is_recent is true)::int
  where id = coalesce(new.look_id, old.look_id);
  return null;
end $$;

create function tally_review() returns trigger language plpgsql as $$
declare
  given integer := case when new.status = 'visible' then new.stars end;
  taken integer := case when old.status = 'visible' then old.stars end;
begin
  update items
  set rating_sum = rating_sum + coalesce(given, 0) - coalesce(taken, 0),
      rating_count = rating_count + (given is not null)::int - (taken is not null)::int
  where id = coalesce(new.item_id, old.item_id);
  return null;
end $$;
drop trigger tally_stars on reviews;
create trigger tally_review after insert or update or delete on reviews
  for each row execute function tally_review();

-- Counts the writes to her closet, so that an edit can be stored in one statement if none came between.
alter table members add column closet_version integer not null default 0;

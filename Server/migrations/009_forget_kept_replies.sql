-- The reply kept for a comment's retry quotes the comment, so it goes when the Look does.
create index idempotency_keys_by_look on idempotency_keys ((committed ->> 'lookId'))
  where committed ->> 'lookId' is not null;

create function forget_kept_comments() returns trigger language plpgsql as $$
begin
  delete from idempotency_keys where committed ->> 'lookId' = old.id::text;
  return null;
end $$;
create trigger forget_kept_comments after delete on looks
  for each row execute function forget_kept_comments();

-- Returns whether the key was free. If a twin request is taking it, this waits to see.
-- It is a function so that a change can take its key in its own statement.
create function take_idempotency_key(given json) returns boolean language plpgsql as $$
begin
  insert into idempotency_keys (member_id, key, fingerprint, committed, reply)
  select id, given ->> 'value', given ->> 'fingerprint', given -> 'committed', given -> 'reply'
  from members where id = (given ->> 'memberId')::uuid
  on conflict do nothing;
  return found;
end $$;

-- Counts that all server processes share, in the layout that rate-limiter-flexible expects.
create table rate_limits (
  -- The limit's name and a hash, so that no email or address is stored.
  key varchar(255) primary key,
  points integer not null default 0,
  -- Milliseconds since 1970.
  expire bigint
);

-- Every price that a plan has had, so that the audit can check a charge after the price changes.
create table plan_prices (
  plan_id text not null references plans,
  price integer not null,
  primary key (plan_id, price)
);

insert into plan_prices
select id, price from plans
union
select effect #>> '{changes,planId}', amount from charges
where kind in ('subscription', 'renewal') and effect #>> '{changes,planId}' is not null;

create function remember_price() returns trigger language plpgsql as $$
begin
  insert into plan_prices values (new.id, new.price) on conflict do nothing;
  return null;
end $$;
create trigger remember_price after insert or update of price on plans
  for each row execute function remember_price();

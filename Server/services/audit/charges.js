// What each paid charge for a plan bought. An upgrade has no period of its own.
const PAID_FOR = `
  select id, seq, member_id, kind, amount, effect #>> '{changes,planId}' as plan_id,
    (effect #>> '{changes,currentPeriodStart}')::timestamptz as period_start,
    (effect #>> '{changes,currentPeriodEnd}')::timestamptz as period_end
  from charges where status = 'paid' and kind <> 'purchase'`;

const linesAddUp = `
  select format('Charge %s is for %s cents, but its lines add up to %s.', id, amount, total) as problem
  from charges, lateral (
    select coalesce(sum((line ->> 'amount')::int), 0) as total from jsonb_array_elements(lines) line
  ) added
  where amount <> total`;

const monthsCostTheirPrice = `
  select format('Charge %s took %s cents for a month of plan %s, which was never its price.',
    id, amount, plan_id) as problem
  from (${PAID_FOR}) paid
  where kind <> 'proration' and not exists (
    select from plan_prices p where (p.plan_id, p.price) = (paid.plan_id, paid.amount)
  )`;

const upgradesCostTheDifference = `
  with prices as (
    select plan_id, min(price) as lowest, max(price) as highest from plan_prices group by plan_id
  )
  select format('Charge %s took %s cents for an upgrade from plan %s to plan %s.',
    id, amount, coalesce(old_plan_id, 'none'), paid.plan_id) as problem
  from (
    select id, kind, amount, plan_id,
      lag(plan_id) over (partition by member_id order by seq) as old_plan_id
    from (${PAID_FOR}) paid
  ) paid
  left join prices new_price on new_price.plan_id = paid.plan_id
  left join prices old_price on old_price.plan_id = paid.old_plan_id
  where kind = 'proration'
    and (old_plan_id <> paid.plan_id and amount <= new_price.highest - old_price.lowest) is not true`;

const noPeriodIsPaidTwice = `
  select format('Charge %s has member %s paying from %s, when she had paid until %s.',
    id, member_id, period_start, paid_until) as problem
  from (
    select id, member_id, period_start,
      lag(period_end) over (partition by member_id order by seq) as paid_until
    from (${PAID_FOR}) paid where kind <> 'proration'
  ) paid
  where period_start < paid_until`;

// With no period running, the member can choose another plan without paying.
const subscriptionsAreWhatWasPaidFor = `
  with bought as (
    select member_id, (array_agg(plan_id order by seq desc))[1] as plan_id,
      max(period_start) as period_start, max(period_end) as period_end
    from (${PAID_FOR}) paid group by member_id
  )
  select format('Member %s has plan %s from %s to %s, but paid for plan %s from %s to %s.',
    member_id, coalesce(s.plan_id, 'none'), s.current_period_start, s.current_period_end,
    coalesce(bought.plan_id, 'none'), period_start, period_end) as problem
  from subscriptions s full join bought using (member_id)
  where s.status is distinct from 'trialing' and (
    (s.current_period_start, s.current_period_end) is distinct from (period_start, period_end)
    or (s.status = 'active' and s.plan_id <> bought.plan_id)
  )`;

export const CHARGE_CHECKS = [
  linesAddUp,
  monthsCostTheirPrice,
  upgradesCostTheDifference,
  noPeriodIsPaidTwice,
  subscriptionsAreWhatWasPaidFor,
];

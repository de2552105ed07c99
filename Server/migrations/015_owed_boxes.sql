-- Rules/billing/allowance.js says what these mean.
alter table subscriptions
  add column boxes_owed integer not null default 0 check (boxes_owed >= 0),
  add column is_swap_owed boolean not null default false,
  add check (boxes_owed > 0 or not is_swap_owed);

alter table shipments
  add column is_swap boolean not null default false,
  add column was_owed boolean not null default false;

-- A box was ordered on the plan that its member had last paid for.
update shipments box set is_swap = true
where (
  select p.cadence from charges c join plans p on p.id = c.effect #>> '{changes,planId}'
  where c.member_id = box.member_id and c.status = 'paid' and c.created_at <= box.created_at
    and (c.kind = 'proration' or (c.effect #>> '{changes,currentPeriodStart}')::timestamptz <= box.period_start)
  order by c.seq desc limit 1
) = 'swap_anytime';

-- A box that we lost or canceled was given back to her latest period, but not told from that
-- period's own. It is still owed if she has a box left, since the others count as used first.
with failed as (
  select box.member_id, box.is_swap, e.id as event_id
  from shipments box
  join subscriptions s using (member_id)
  join shipment_events e on e.shipment_id = box.id and e.step = box.status
  where box.status in ('canceled', 'lost') and e.actor_id <> box.member_id
    and e.created_at >= s.current_period_start
    and (box.period_start = s.current_period_start or s.extra_shipments > 0)
), sent as (
  select box.id, box.member_id, box.is_swap, box.status, e.id as event_id
  from shipments box
  join subscriptions s on (s.member_id, s.current_period_start) = (box.member_id, box.period_start)
  join shipment_events e on e.shipment_id = box.id and e.step = 'queued'
  where box.status not in ('canceled', 'lost')
), tally as (
  select s.member_id, p.cadence = 'monthly' as is_monthly, monthly_failed,
    greatest(0, 1 + s.extra_shipments - monthly_sent) as boxes_left,
    last_failed_swap is not null and next_swap_id is null as is_swap_owed, next_swap_id
  from subscriptions s
  join plans p on p.id = s.plan_id
  join (
    select member_id, count(*) filter (where not is_swap) as monthly_failed,
      max(event_id) filter (where is_swap) as last_failed_swap
    from failed group by member_id
  ) failures using (member_id),
  lateral (
    select count(*) filter (where not is_swap) as monthly_sent,
      (array_agg(id order by event_id) filter (where is_swap and event_id > last_failed_swap))[1]
        as next_swap_id
    from sent where member_id = s.member_id
  ) since
), owed as (
  select *, monthly_failed + is_swap_owed::int as given_back,
    least(monthly_failed + is_swap_owed::int, boxes_left + (is_swap_owed and not is_monthly)::int)
      as boxes_owed
  from tally
), replacements as (
  -- She can still cancel a queued box, and must not lose by it.
  update shipments box set was_owed = true from sent join owed using (member_id)
  where box.id = sent.id and sent.status = 'queued'
    and case when sent.is_swap then sent.id = next_swap_id else given_back > boxes_owed end
)
update subscriptions s
set boxes_owed = owed.boxes_owed, is_swap_owed = owed.is_swap_owed and owed.boxes_owed > 0
from owed where owed.member_id = s.member_id;

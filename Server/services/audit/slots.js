// After a downgrade the member may still hold the larger box, but then she can't have shipped
// since.
const piecesFitSlots = `
  with held as (
    select box.member_id, count(*) as pieces
    from shipment_items piece join shipments box on box.id = piece.shipment_id
    where piece.state in ('out', 'kept') group by box.member_id
  ), allowed as (
    select held.*, case
      when s.member_id is null then 0
      when s.status = 'active' and s.swaps_used_this_period > 0 then p.slots
      else (select max(slots) from plans)
    end as slots
    from held left join subscriptions s using (member_id) left join plans p on p.id = s.plan_id
  )
  select format('Member %s has %s pieces out, with slots for %s.', member_id, pieces, slots) as problem
  from allowed where pieces > slots`;

const boxesAreCounted = `
  select format('Member %s has had %s boxes this period, but %s are counted.',
    s.member_id, count(box.id), s.swaps_used_this_period) as problem
  from subscriptions s left join shipments box
    on (box.member_id, box.period_start) = (s.member_id, s.current_period_start)
    and box.status not in ('canceled', 'lost')
  group by s.member_id having count(box.id) <> s.swaps_used_this_period`;

const monthlyLimitHolds = `
  select format('Member %s has used %s boxes this period, on a plan that gave her %s.',
    member_id, swaps_used_this_period, 1 + extra_shipments) as problem
  from subscriptions s join plans p on p.id = s.plan_id
  where s.status = 'active' and p.cadence = 'monthly'
    and swaps_used_this_period > 1 + extra_shipments`;

const owedBoxesCanShip = `
  select format('Member %s is owed %s boxes, but can ship only %s this period.',
    member_id, boxes_owed, 1 + extra_shipments - swaps_used_this_period) as problem
  from subscriptions s join plans p on p.id = s.plan_id
  where s.status = 'active' and p.cadence = 'monthly' and boxes_owed > 0
    and boxes_owed > 1 + extra_shipments - swaps_used_this_period`;

const owedBoxesHaveCause = `
  with failed as (
    select box.member_id, count(*) as boxes
    from shipments box join shipment_events e on e.shipment_id = box.id and e.step = box.status
    where box.status in ('canceled', 'lost') and e.actor_id <> box.member_id group by box.member_id
  ), replaced as (
    select member_id, count(*) as boxes from shipments
    where was_owed and status not in ('canceled', 'lost') group by member_id
  )
  select format('Member %s is owed %s boxes and has had %s more, but we lost or canceled %s.',
    member_id, boxes_owed, coalesce(replaced.boxes, 0), coalesce(failed.boxes, 0)) as problem
  from subscriptions left join failed using (member_id) left join replaced using (member_id)
  where boxes_owed + coalesce(replaced.boxes, 0) > coalesce(failed.boxes, 0)`;

export const SLOT_CHECKS = [
  piecesFitSlots,
  boxesAreCounted,
  monthlyLimitHolds,
  owedBoxesCanShip,
  owedBoxesHaveCause,
];

const stockMatchesLedger = `
  select format('Item %s, size %s, has %s on the shelf, but its ledger adds up to %s.',
    item_id, size, stock, coalesce(total, 0)) as problem
  from item_sizes left join (
    select item_id, size, sum(change) as total from stock_ledger group by item_id, size
  ) ledger using (item_id, size)
  where stock <> coalesce(total, 0)`;

const ledgerRunsOn = `
  select format('Stock ledger row %s moves %s by %s, but ends at %s.',
    id, stock_before, change, stock_after) as problem
  from (
    select id, change, stock_after,
      lag(stock_after, 1, 0) over (partition by item_id, size order by id) as stock_before
    from stock_ledger
  ) moves
  where stock_before + change <> stock_after`;

// What the returns say of each piece. One that was missing can be in a later return too.
const RETURNED = `
  select r.shipment_id, sent.item_id,
    count(*) filter (where r.status = 'started') as on_its_way,
    count(*) filter (where r.status <> 'started' and sent.condition = 'missing') as missing,
    count(*) filter (where r.status <> 'started' and sent.condition <> 'missing') as arrived,
    count(*) filter (
      where r.status = 'cleaned' and sent.condition <> 'missing' and not sent.retired
    ) as restocked
  from returns r join return_items sent on sent.return_id = r.id
  group by r.shipment_id, sent.item_id`;

const piecesMovedStock = `
  with expected as (
    select shipment_id, item_id, size, 1 as taken,
      (state = 'canceled')::int + coalesce(restocked, 0) as put_back
    from shipment_items left join (${RETURNED}) returned using (shipment_id, item_id)
  ), booked as (
    select shipment_id, item_id, size,
      coalesce(-sum(change) filter (where reason = 'shipped'), 0) as taken,
      coalesce(sum(change) filter (where reason <> 'shipped'), 0) as put_back
    from stock_ledger where reason in ('shipped', 'canceled', 'cleaned')
    group by shipment_id, item_id, size
  ), compared as (
    select shipment_id, item_id, size,
      coalesce(expected.taken, 0) as to_take, coalesce(expected.put_back, 0) as to_put_back,
      coalesce(booked.taken, 0) as taken, coalesce(booked.put_back, 0) as put_back
    from expected full join booked using (shipment_id, item_id, size)
  )
  select format(
    'Shipment %s should have taken %s of item %s, size %s, and put back %s. The ledger has %s and %s.',
    shipment_id, to_take, item_id, size, to_put_back, taken, put_back) as problem
  from compared where (taken, put_back) <> (to_take, to_put_back)`;

const statesMatchHistory = `
  with pieces as (
    select shipment_id, item_id, state, box.status, coalesce(on_its_way, 0) as on_its_way,
      coalesce(missing, 0) as missing, coalesce(arrived, 0) as arrived
    from shipment_items full join (${RETURNED}) returned using (shipment_id, item_id)
    join shipments box on box.id = shipment_id
  )
  select format(
    'Item %s in shipment %s (%s) is %s. Returns: %s on the way, %s arrived, %s missing.',
    item_id, shipment_id, status, coalesce(state, 'not in the box'), on_its_way, arrived, missing
  ) as problem
  from pieces
  where state is null
    or arrived <> (state = 'returned')::int
    or (state = 'canceled') <> (status = 'canceled')
    or (status = 'lost' and state <> 'written_off')
    or (state in ('kept', 'written_off') and status <> 'lost' and missing = 0)
    or (on_its_way > 0 and state not in ('out', 'kept'))`;

const statusFollowsReturns = `
  select format('Shipment %s is %s, but its latest return is %s.',
    box.id, box.status, coalesce(latest.status, 'not there')) as problem
  from shipments box left join (
    select distinct on (shipment_id) shipment_id, status from returns order by shipment_id, seq desc
  ) latest on latest.shipment_id = box.id
  where latest.status is distinct from case box.status
    when 'return_started' then 'started'
    when 'return_received' then 'received'
    when 'cleaned' then 'cleaned'
  end`;

const boxesHavePieces = `
  select format('Shipment %s has no pieces.', id) as problem from shipments box
  where not exists (select from shipment_items where shipment_id = box.id)`;

export const GARMENT_CHECKS = [
  stockMatchesLedger,
  ledgerRunsOn,
  piecesMovedStock,
  statesMatchHistory,
  statusFollowsReturns,
  boxesHavePieces,
];

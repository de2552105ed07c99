const purchasesMatchCharges = `
  select format('Purchase %s (%s, %s cents) does not match charge %s (%s %s, %s cents).',
    coalesce(p.id::text, 'none'), p.status, p.price, c.id, c.status, c.kind, c.amount) as problem
  from charges c left join purchases p on p.charge_id = c.id
  where (c.kind = 'purchase' or p.id is not null)
    and (c.kind, c.status, c.amount, c.member_id)
      is distinct from ('purchase', p.status, p.price, p.member_id)`;

const piecesSoldArePaidFor = `
  select format('Item %s in shipment %s is %s, and %s.', item_id, shipment_id, piece.state,
    coalesce('purchase ' || p.id || ' paid for it', 'no purchase paid for it')) as problem
  from shipment_items piece
  left join (select * from purchases where status = 'paid') p using (shipment_id, item_id)
  where (piece.state = 'purchased') <> (p.id is not null)`;

const buyersHadThePiece = `
  select format('Purchase %s is of a piece in another member’s shipment.', p.id) as problem
  from purchases p join shipments box on box.id = p.shipment_id where p.member_id <> box.member_id`;

export const PURCHASE_CHECKS = [purchasesMatchCharges, piecesSoldArePaidFor, buyersHadThePiece];

// A pending charge may be at any stage, so only settled ones are compared.
const gatewayAgrees = `
  select format('Charge %s is %s here, and %s at the gateway.',
    coalesce(c.id, g.charge_id),
    coalesce(coalesce(c.failure, c.status) || ' for ' || c.amount || ' cents', 'unknown'),
    coalesce(g.outcome || coalesce(' for ' || g.amount || ' cents', ''), 'unknown')) as problem
  from charges c full join local_gateway_payments g on g.charge_id = c.id
  where c.status is distinct from 'pending' and (
    coalesce(c.failure, c.status) is distinct from g.outcome
    or (g.outcome = 'paid' and c.amount is distinct from g.amount)
  )`;

// A running server settles an abandoned charge after a minute.
const noChargeIsStuck = `
  select format('Charge %s has been pending since %s.', id, created_at) as problem
  from charges where status = 'pending' and created_at < now() - interval '10 minutes'`;

export const GATEWAY_CHECKS = [gatewayAgrees, noChargeIsStuck];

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

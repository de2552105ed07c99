import { readPage } from '../../database/paging.js';

export function stockLedger({ db }, itemId, page) {
  const select = `select l.id, l.size, l.change, l.stock_after, l.reason, l.shipment_id,
      l.created_at, m.display_name as actor_name
    from stock_ledger l left join members m on m.id = l.actor_id where l.item_id = $1`;
  return readPage(db, select, [itemId], page, { as: 'entries', by: 'id' });
}

export function damageFlags({ db }, itemId, page) {
  const select = `select r.seq as id, r.shipment_id, r.received_at, piece.size, checked.condition,
      checked.retired
    from return_items checked
    join returns r on r.id = checked.return_id
    join shipment_items piece using (shipment_id, item_id)
    where checked.item_id = $1
      and (checked.condition in ('minor_damage', 'major_damage') or checked.retired)`;
  return readPage(db, select, [itemId], page, { as: 'flags', by: 'id' });
}

/** For each size, how many garments are in each place other than the shelf. */
export function garmentsAway({ db }, itemId) {
  return db.rows(
    `select piece.size,
       count(*) filter (where piece.state in ('out', 'kept'))::int as out,
       count(*) filter (where back.status = 'received' and not back.retired)::int as cleaning,
       count(*) filter (where piece.state = 'purchased')::int as sold,
       count(*) filter (where back.retired)::int as retired,
       count(*) filter (where piece.state = 'written_off')::int as written_off
     from shipment_items piece
     left join (
       select r.shipment_id, r.status, checked.retired
       from return_items checked join returns r on r.id = checked.return_id
       where checked.item_id = $1 and checked.condition <> 'missing'
     ) back using (shipment_id)
     where piece.item_id = $1 group by piece.size`,
    [itemId],
  );
}

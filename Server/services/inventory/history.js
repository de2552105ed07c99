import { BEFORE_ALL, pageOf } from '../../database/paging.js';

export async function stockLedger({ db }, itemId, { cursor, limit }) {
  const rows = await db.rows(
    `select l.id, l.size, l.change, l.stock_after, l.reason, l.shipment_id, l.created_at,
       m.display_name as actor_name
     from stock_ledger l left join members m on m.id = l.actor_id
     where l.item_id = $1 and l.id < $2 order by l.id desc limit $3`,
    [itemId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const { rows: entries, nextCursor } = pageOf(rows, limit, 'id');
  return { entries, nextCursor };
}

export async function damageFlags({ db }, itemId, { cursor, limit }) {
  const rows = await db.rows(
    `select r.seq as id, r.shipment_id, r.received_at, piece.size, checked.condition, checked.retired
     from return_items checked
     join returns r on r.id = checked.return_id
     join shipment_items piece on (piece.shipment_id, piece.item_id) = (r.shipment_id, checked.item_id)
     where checked.item_id = $1 and r.seq < $2
       and (checked.condition in ('minor_damage', 'major_damage') or checked.retired)
     order by r.seq desc limit $3`,
    [itemId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const { rows: flags, nextCursor } = pageOf(rows, limit, 'id');
  return { flags, nextCursor };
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

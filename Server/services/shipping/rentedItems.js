import { BEFORE_ALL } from '../../database/paging.js';
import { itemPage } from '../catalog/itemPages.js';

/** A `from` and `where` over each `piece` ever shipped to the member $1, with its `box`. */
export const HER_PIECES = `shipment_items piece join shipments box on box.id = piece.shipment_id
  where box.member_id = $1`;

/** The items of her pieces that meet an SQL `condition`, the latest rented first. */
export async function listHerItems(context, memberId, condition, { cursor, limit }) {
  // A box holds far fewer than 100 pieces, so this orders pieces within and across boxes.
  const rows = await context.db.rows(
    `select piece.item_id, max(box.seq * 100 - piece.position) as seq
     from ${HER_PIECES} and ${condition}
     group by piece.item_id having max(box.seq * 100 - piece.position) < $2
     order by 2 desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  return itemPage(context, rows, limit);
}

/** The pieces that she has out or has bought, the latest first. */
export function listHeldPieces({ db }, memberId) {
  return db.rows(
    `select piece.item_id, piece.size, piece.state, piece.shipment_id
     from ${HER_PIECES} and piece.state in ('out', 'kept', 'purchased')
     order by box.seq desc, piece.position`,
    [memberId],
  );
}

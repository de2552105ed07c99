import { BEFORE_ALL } from '../../database/paging.js';
import { itemPage } from './itemPages.js';

/** The items of a member's `pieces` that meet an SQL `condition`, the latest rented first. */
export async function listItemsRented(context, memberId, condition, { cursor, limit }) {
  // A box holds far fewer than 100 pieces, so this orders pieces within and across boxes.
  const rows = await context.db.rows(
    `select item_id, max(shipment_seq * 100 - position) as seq
     from pieces where member_id = $1 and ${condition}
     group by item_id having max(shipment_seq * 100 - position) < $2
     order by 2 desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  return itemPage(context, rows, limit);
}

import { readItemPage } from './itemPages.js';

/** The items of a member's `pieces` that meet an SQL `condition`, the latest rented first. */
export function listItemsRented(context, memberId, condition, page) {
  // A box holds far fewer than 100 pieces, so this orders pieces within and across boxes.
  const select = `select item_id, max(shipment_seq * 100 - position) as seq
    from pieces where member_id = $1 and ${condition} group by item_id`;
  return readItemPage(context, select, [memberId], page);
}

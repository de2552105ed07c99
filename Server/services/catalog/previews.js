import { Refusal } from '@clothing-rental/rules/refusal';
import { readPage } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { lockItemOrGiveUp } from '../inventory/items.js';
import { readItemPage } from './itemPages.js';
import { withItems } from './memory/snapshot.js';

export function listUnrated(context, memberId, page) {
  const select = `select i.id as item_id, i.seq from items i where i.status = 'incoming'
    and not exists (select from preview_ratings where member_id = $1 and item_id = i.id)`;
  return readItemPage(context, select, [memberId], page);
}

export async function listRated(context, memberId, page) {
  const select = `select member_id, item_id, stars, would_rent, seq from preview_ratings
    where member_id = $1`;
  const { rows, nextCursor } = await readPage(context.db, select, [memberId], page);
  return { ratings: await withItems(context, rows), nextCursor };
}

export function ratePreview(context, memberId, itemId, { stars, wouldRent }) {
  return transaction(context, async (context) => {
    const item = await lockItemOrGiveUp(context, itemId);
    if (item.status !== 'incoming') {
      throw new Refusal('not_incoming', 'This piece is out of preview, so ratings are closed.');
    }
    return context.db.one(
      `insert into preview_ratings (member_id, item_id, stars, would_rent) values ($1, $2, $3, $4)
       on conflict (member_id, item_id) do update set stars = $3, would_rent = $4
       returning member_id, item_id, stars, would_rent`,
      [memberId, itemId, stars, wouldRent],
    );
  });
}

import { Refusal } from '@clothing-rental/rules/refusal';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { transaction } from '../../database/transaction.js';
import { lockItemOrGiveUp } from '../inventory/items.js';
import { itemPage } from './itemPages.js';
import { withItems } from './memory/snapshot.js';

export async function listUnrated(context, memberId, { cursor, limit }) {
  const rows = await context.db.rows(
    `select i.id as item_id, i.seq from items i
     where i.status = 'incoming' and i.seq < $2
       and not exists (select from preview_ratings where member_id = $1 and item_id = i.id)
     order by i.seq desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  return itemPage(context, rows, limit);
}

export async function listRated(context, memberId, { cursor, limit }) {
  const rows = await context.db.rows(
    `select member_id, item_id, stars, would_rent, seq from preview_ratings
     where member_id = $1 and seq < $2 order by seq desc limit $3`,
    [memberId, cursor ?? BEFORE_ALL, limit + 1],
  );
  const page = pageOf(rows, limit);
  return { ratings: await withItems(context, page.rows), nextCursor: page.nextCursor };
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

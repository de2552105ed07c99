import { readItemPage } from './itemPages.js';

export function listFavorites(context, memberId, page) {
  const select = 'select item_id, seq from favorites where member_id = $1';
  return readItemPage(context, select, [memberId], page);
}

export async function favoriteIds({ db }, memberId) {
  const rows = await db.rows('select item_id from favorites where member_id = $1', [memberId]);
  return rows.map((row) => row.itemId);
}

export async function addFavorites(context, memberId, itemIds) {
  await context.db.rows(
    `insert into favorites (member_id, item_id, created_at)
     select $1, unnest($2::uuid[]), $3 on conflict do nothing`,
    [memberId, itemIds, context.now()],
  );
}

export async function removeFavorite({ db }, memberId, itemId) {
  await db.rows('delete from favorites where member_id = $1 and item_id = $2', [memberId, itemId]);
}

import { pageOf } from '../../database/paging.js';
import { withItems } from './memory/snapshot.js';

/** A page of items from rows of `itemId` and `seq`, fetched with `limit + 1`. */
export async function itemPage(context, rows, limit) {
  const page = pageOf(rows, limit);
  const items = (await withItems(context, page.rows)).map(({ item }) => item);
  return { items, nextCursor: page.nextCursor };
}

import { readPage } from '../../database/paging.js';
import { withItems } from './memory/snapshot.js';

/** A page of items from a query for `item_id` and `seq`. */
export async function readItemPage(context, select, values, page) {
  const { rows, nextCursor } = await readPage(context.db, select, values, page);
  return { items: (await withItems(context, rows)).map(({ item }) => item), nextCursor };
}

import { editInPlace, inPages } from './editInPlace';
import * as queryKeys from './queryKeys';
import { invalidate } from './refreshing';

/**
 * Brings the stock of these items up to date in the lists that show them, without reordering any.
 */
export function showLatestStock(client, items) {
  const latest = new Map(items.map((item) => [item.id, item]));
  function updated(item) {
    if (!latest.has(item.id)) return item;
    const { status, sizes } = latest.get(item.id);
    return { ...item, status, sizes };
  }
  for (const list of queryKeys.itemLists) editInPlace(client, list(), inPages('items', updated));
}

/** For You is fetched again when it is next opened, not while it is on screen. */
export function markRankingStale(client) {
  return invalidate(client, queryKeys.afterStockChange, { refetchType: 'none' });
}

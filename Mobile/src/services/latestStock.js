import { editInPlace, inPages } from './editInPlace';

/** The kinds of query that hold pages of `items`. */
export const LISTS_OF_ITEMS = ['forYou', 'search', 'favorites'];

/** Brings the stock of these items up to date in the lists that show them, without reordering any. */
export function showLatestStock(client, items) {
  const latest = new Map(items.map((item) => [item.id, item]));
  function updated(item) {
    if (!latest.has(item.id)) return item;
    const { status, sizes } = latest.get(item.id);
    return { ...item, status, sizes };
  }
  for (const key of LISTS_OF_ITEMS) editInPlace(client, [key], inPages('items', updated));
}

/** Has For You ranked anew when she next comes to it, and not under her finger. */
export function rankAgainLater(client) {
  return client.invalidateQueries({ queryKey: ['forYou'], refetchType: 'none' });
}

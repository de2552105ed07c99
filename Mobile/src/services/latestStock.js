import { replaceEqualDeep } from '@tanstack/react-query';

/** The kinds of query that hold pages of `items`. */
export const LISTS_OF_ITEMS = ['forYou', 'search', 'favorites'];

/** Brings the stock of these items up to date in the lists that show them, without reordering any. */
export function showLatestStock(client, items) {
  const latest = new Map(items.map((item) => [item.id, item]));
  function updated(item) {
    const { status, sizes } = latest.get(item.id) ?? item;
    return latest.has(item.id) ? { ...item, status, sizes } : item;
  }

  const lists = LISTS_OF_ITEMS.flatMap((key) =>
    client.getQueryCache().findAll({ queryKey: [key] }),
  );
  for (const list of lists.filter(({ state }) => state.data)) {
    const { data } = list.state;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(updated) }));
    const shared = replaceEqualDeep(data, { ...data, pages });
    // Not setQueryData, which would count the whole list as freshly fetched.
    if (shared !== data) list.setState({ data: shared });
  }
}

/** Has For You ranked anew when she next comes to it, and not under her finger. */
export function rankAgainLater(client) {
  return client.invalidateQueries({ queryKey: ['forYou'], refetchType: 'none' });
}

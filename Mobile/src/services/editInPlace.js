import { replaceEqualDeep } from '@tanstack/react-query';

/** Changes loaded data. Unlike `setQueriesData`, it does not count that data as freshly fetched. */
export function editInPlace(client, queryKey, change) {
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    const changed = data && replaceEqualDeep(data, change(data));
    if (changed !== data) query.setState({ data: changed });
  }
}

/**
 * Turns a change to a row into a change to a paged list, whose pages hold their rows in `field`.
 */
export function inPages(field, changeRow) {
  const changePage = (page) => ({ ...page, [field]: page[field].map(changeRow) });
  return (list) => ({ ...list, pages: list.pages.map(changePage) });
}

/** Stands in for the cursor on the first page of a list that runs newest first. */
export const BEFORE_ALL = '9223372036854775807';

/** Makes a page from rows that were fetched with `limit + 1`, in order of `key`. */
export function pageOf(rows, limit, key = 'seq') {
  const page = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? String(page[page.length - 1][key]) : null;
  return { rows: page, nextCursor };
}

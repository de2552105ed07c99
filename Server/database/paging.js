/** Stands in for the cursor on the first page of a list that runs newest first. */
export const BEFORE_ALL = '9223372036854775807';

/** Makes a page from rows that were fetched with `limit + 1`, in order of `key`. */
export function pageOf(rows, limit, key = 'seq') {
  const page = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? String(page[page.length - 1][key]) : null;
  return { rows: page, nextCursor };
}

/**
 * Reads the page of a query's rows that a request's `cursor` and `limit` ask for, newest first.
 * @param options.as what to call the rows in the result, beside `nextCursor`
 * @param options.by the column that orders them, a serial number
 * @param options.isSearch true to run it through `db.search`
 */
export async function readPage(db, select, values, { cursor, limit }, options = {}) {
  const { as = 'rows', by = 'seq', oldestFirst, isSearch } = options;
  const [beyond, direction, start] = oldestFirst ? ['>', 'asc', 0] : ['<', 'desc', BEFORE_ALL];
  const query = isSearch ? db.search : db.rows;
  const fetched = await query(
    `select * from (${select}) listed where ${by} ${beyond} $${values.length + 1}
     order by ${by} ${direction} limit $${values.length + 2}`,
    [...values, cursor ?? start, limit + 1],
  );
  const { rows, nextCursor } = pageOf(fetched, limit, by);
  return { [as]: rows, nextCursor };
}

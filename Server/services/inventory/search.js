import { ITEM_STATUSES } from '@clothing-rental/rules/catalog';
import { fold } from '@clothing-rental/rules/text';
import { readPage } from '../../database/paging.js';
import { containing } from '../../database/queries.js';

export function searchTextOf({ name, brand, styleCode }) {
  return fold(`${name} ${brand} ${styleCode ?? ''}`);
}

/** The items that hold every word, for ops, the latest added first, with `counts` by status. */
export async function listInventory(context, { q = '', status, ...page }) {
  const { db } = context;
  const patterns = [...new Set(fold(q).split(' '))].filter(Boolean).map(containing);
  // The trigram index serves each `like`, but not a `like all`.
  const conditions = patterns.map((_pattern, index) => `search_text like $${index + 1}`);
  const matching = `select id, seq, status from items where ${conditions.join(' and ') || 'true'}`;

  const select = `select id, seq from (${matching}) items
    where status = coalesce($${patterns.length + 1}, status)`;
  const values = [...patterns, status];
  const { rows, nextCursor } = await readPage(db, select, values, page, { isSearch: true });
  const tallies = ITEM_STATUSES.map(
    (name) => `count(*) filter (where status = '${name}')::int as ${name}`,
  );
  const [counts] = await db.search(`select ${tallies} from (${matching}) items`, patterns);
  const catalog = await context.catalog.refresh();
  return { items: rows.map(({ id }) => catalog.item(id)), nextCursor, counts };
}

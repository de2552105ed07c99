import { ITEM_STATUSES } from '@clothing-rental/rules/catalog';
import { fold } from '@clothing-rental/rules/text';
import { BEFORE_ALL, pageOf } from '../../database/paging.js';
import { containing } from '../../database/queries.js';

export function searchTextOf({ name, brand, styleCode }) {
  return fold(`${name} ${brand} ${styleCode ?? ''}`);
}

/** The items that hold every word, for ops, the latest added first, with `counts` by status. */
export async function listInventory(context, { q = '', status, cursor, limit }) {
  const patterns = [...new Set(fold(q).split(' '))].filter(Boolean).map(containing);
  // The trigram index serves each `like`, but not a `like all`.
  const conditions = patterns.map((_pattern, index) => `search_text like $${index + 1}`);
  const matching = `select id, seq, status from items where ${conditions.join(' and ') || 'true'}`;
  const next = patterns.length;

  const rows = await context.db.search(
    `select id, seq from (${matching}) items
     where status = coalesce($${next + 1}, status) and seq < $${next + 2}
     order by seq desc limit $${next + 3}`,
    [...patterns, status, cursor ?? BEFORE_ALL, limit + 1],
  );
  const tallies = ITEM_STATUSES.map(
    (name) => `count(*) filter (where status = '${name}')::int as ${name}`,
  );
  const [counts] = await context.db.search(`select ${tallies} from (${matching}) items`, patterns);

  const page = pageOf(rows, limit);
  const catalog = await context.catalog.refresh();
  return {
    items: page.rows.map(({ id }) => catalog.item(id)),
    nextCursor: page.nextCursor,
    counts,
  };
}

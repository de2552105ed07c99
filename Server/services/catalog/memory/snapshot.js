import { notFound } from '@clothing-rental/rules/refusal';
import { compareSizes } from '@clothing-rental/rules/sizes';
import { LiveItems } from './liveItems.js';
import { SearchIndex } from './searchIndex.js';
import { shareParts } from './sharedParts.js';

// One huge reply would double the process's memory, and hold up its other work while being read.
const ITEMS_PER_QUERY = 500;

const ITEMS = `
  select json_agg(json_build_object(
    'id', i.id, 'seq', i.seq, 'styleCode', i.style_code, 'brand', i.brand, 'name', i.name,
    'category', i.category, 'colors', i.colors, 'occasions', i.occasions,
    'styleTags', i.style_tags, 'retailPrice', i.retail_price, 'purchasePrice', i.purchase_price,
    'photoUrls', i.photo_urls, 'status', i.status, 'liveOrder', i.live_order,
    'avgRating', i.rating_sum::float8 / greatest(i.rating_count, 1),
    'ratingCount', i.rating_count, 'isSample', i.is_sample,
    'sizes', (
      select coalesce(json_agg(json_build_object('size', size, 'stock', stock)), '[]')
      from item_sizes where item_id = i.id
    )
  ) order by i.seq) as items
  from items i where i.id = any((select $1)::uuid[])`;

// One statement, so that the ids and the database snapshot that they came from agree. The items
// are read afterwards, so one may be newer than the snapshot; it is then just read again next time.
const idsQuery = (ids) => `
  select pg_current_snapshot()::text as seen, to_json(array(${ids})) as item_ids`;

// Transactions that have ended since the snapshot $1: those begun after it, and those open in it.
// Naming just these keeps a long transaction, such as an import, from slowing every request.
// The upper bound also skips stamps that a restored backup brought from another cluster.
// Both are ranges whose ends the planner can't see, so that it plans once and uses the index
// even when one import has stamped every row alike.
const changedIn = (table, idColumn) => `
  select ${idColumn} from ${table}
  where changed_xid >= (select pg_snapshot_xmax($1))
    and changed_xid < (select pg_snapshot_xmax(pg_current_snapshot()))
  union all
  select unnest(array(select ${idColumn} from ${table} where changed_xid between xid and xid))
  from pg_snapshot_xip($1) as xid where pg_visible_in_snapshot(xid, pg_current_snapshot())`;

const ALL_IDS = idsQuery('select id from items order by seq');
const CHANGED_IDS = idsQuery(
  `${changedIn('items', 'id')} union all ${changedIn('item_sizes', 'item_id')}`,
);

/** The whole catalog in this process's memory, with the indexes that rank and search it. */
export class CatalogSnapshot {
  live = new LiveItems();
  search = new SearchIndex(this.live);

  #db;
  #items = new Map();
  #seen = null;
  #running = Promise.resolve();
  #next = null;

  constructor(db) {
    this.#db = db;
  }

  /**
   * Resolves to the snapshot once it holds everything committed before the call, by any process.
   * Callers that arrive during one query share the next. Never call it inside a transaction.
   */
  refresh() {
    this.#next ??= this.#running.then(() => {
      const fetching = this.#fetchChanges();
      this.#next = null;
      this.#running = fetching.catch(() => {});
      return fetching;
    });
    return this.#next;
  }

  item(itemId) {
    const item = this.#items.get(itemId);
    if (!item) throw notFound('piece');
    return item;
  }

  async #fetchChanges() {
    const { seen, itemIds } = this.#seen
      ? await this.#db.one(CHANGED_IDS, [this.#seen])
      : await this.#db.one(ALL_IDS);
    const unread = [...new Set(itemIds)];
    while (unread.length > 0) {
      const { items } = await this.#db.one(ITEMS, [unread.splice(0, ITEMS_PER_QUERY)]);
      for (const item of items) this.#replace(item);
    }
    this.#seen = seen;
    return this;
  }

  #replace(item) {
    item.sizes.sort((first, second) => compareSizes(first.size, second.size));
    shareParts(item);
    const before = this.#items.get(item.id);
    this.#items.set(item.id, item);
    const [liveBefore, liveNow] = [before, item].map((one) =>
      one?.status === 'live' ? one : null,
    );
    if (liveBefore) this.live.remove(liveBefore);
    if (liveNow) this.live.add(liveNow);
    this.search.replace(liveBefore, liveNow);
  }
}

/** Gives each row that has an `itemId` its current `item`. */
export async function withItems(context, rows) {
  const catalog = await context.catalog.refresh();
  return rows.map((row) => ({ ...row, item: catalog.item(row.itemId) }));
}

export async function findItem(context, itemId) {
  return (await context.catalog.refresh()).item(itemId);
}

import { randomUUID } from 'node:crypto';
import { isStatusBackwards, priceProblem } from '@clothing-rental/rules/catalog';
import { invalid, notFound, Refusal } from '@clothing-rental/rules/refusal';
import { transaction } from '../../database/transaction.js';
import { claimForCatalog } from '../media/photos.js';
import { announceArrivals, announceRetirements } from './availabilityNotices.js';
import { searchTextOf } from './search.js';
import { setStock } from './stock.js';

export const ITEM_COLUMNS = `id, style_code, brand, name, category, colors, occasions, style_tags,
  retail_price, purchase_price, photo_urls, status`;

const ITEMS_FROM_JSON = `json_to_recordset($1) as given (
  id uuid, "styleCode" text, brand text, name text, category text, colors text[], occasions text[],
  "styleTags" text[], "retailPrice" integer, "purchasePrice" integer, "photoUrls" text[],
  status text, "isSample" boolean, "searchText" text
)`;

function asJson(items) {
  return JSON.stringify(items.map((item) => ({ ...item, searchText: searchTextOf(item) })));
}

export async function lockItem({ db }, itemId) {
  const item = await db.one(`select ${ITEM_COLUMNS} from items where id = $1 for no key update`, [
    itemId,
  ]);
  if (!item) throw notFound('piece');
  return item;
}

/** For a member's rating. An import can hold an item for long, and waiters would fill the pool. */
export async function lockItemOrGiveUp(context, itemId) {
  await context.db.rows(`set local lock_timeout = '1s'`);
  return lockItem(context, itemId);
}

/** Stores items that already have their ids. Those later in the list count as newer. */
export async function insertItems({ db }, items) {
  await db.rows(
    `insert into items (${ITEM_COLUMNS}, is_sample, search_text)
     select id, "styleCode", brand, name, category, colors, occasions, "styleTags", "retailPrice",
       "purchasePrice", "photoUrls", status, coalesce("isSample", false), "searchText"
     from ${ITEMS_FROM_JSON}`,
    [asJson(items)],
  );
}

/** Stores `{ before, after }` pairs of locked items, and tells members what their status means. */
export async function rewriteItems(context, pairs) {
  await context.db.rows(
    `update items set (brand, name, category, colors, occasions, style_tags, retail_price,
         purchase_price, photo_urls, status, search_text)
       = (given.brand, given.name, given.category, given.colors, given.occasions, "styleTags",
         "retailPrice", "purchasePrice", "photoUrls", given.status, "searchText")
     from ${ITEMS_FROM_JSON} where items.id = given.id`,
    [asJson(pairs.map(({ after }) => after))],
  );
  const idsMoved = (from, to) =>
    pairs
      .filter(({ before, after }) => before.status === from && after.status === to)
      .map(({ after }) => after.id);
  await announceArrivals(context, idsMoved('incoming', 'live'));
  await announceRetirements(context, idsMoved('live', 'retired'));
}

function countSizes(context, itemId, sizes, actorId) {
  const counts = sizes.map((row) => ({ itemId, ...row }));
  return setStock(context, counts, { reason: 'count', actorId });
}

/** Only a change of price is checked, so an item stored with wrong prices can still be retired. */
function checkPrices(after, before = {}) {
  const changed = ['purchasePrice', 'retailPrice'].find((field) => after[field] !== before[field]);
  const problem = changed && priceProblem(after);
  if (problem) throw invalid({ [changed]: problem });
}

export function createItem(context, actorId, { sizes, ...fields }) {
  return transaction(context, async (context) => {
    checkPrices(fields);
    const itemId = randomUUID();
    await claimForCatalog(context, fields.photoUrls, actorId);
    await insertItems(context, [{ ...fields, id: itemId }]);
    await countSizes(context, itemId, sizes, actorId);
    return itemId;
  });
}

export function updateItem(context, actorId, itemId, { sizes = [], ...changes }) {
  return transaction(context, async (context) => {
    const before = await lockItem(context, itemId);
    const after = { ...before, ...changes };
    if (isStatusBackwards(before.status, after.status)) {
      const message = `A ${before.status} style can’t go back to ${after.status}.`;
      throw new Refusal('status_backwards', message);
    }
    checkPrices(after, before);
    if (changes.photoUrls) await claimForCatalog(context, changes.photoUrls, actorId);
    await rewriteItems(context, [{ before, after }]);
    await countSizes(context, itemId, sizes, actorId);
  });
}

export function countOneSize(context, actorId, itemId, count) {
  return transaction(context, async (context) => {
    await lockItem(context, itemId);
    await countSizes(context, itemId, [count], actorId);
  });
}

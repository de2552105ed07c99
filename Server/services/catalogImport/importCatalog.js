import { randomUUID } from 'node:crypto';
import { fold } from '@clothing-rental/rules/text';
import { transaction } from '../../database/transaction.js';
import { insertItems, ITEM_COLUMNS, rewriteItems } from '../inventory/items.js';
import { setStock } from '../inventory/stock.js';
import { inBatches } from './batches.js';
import { storePhotos } from './photos.js';
import { planStyle } from './plan.js';

const BATCH_SIZE = 1000;

/** SQL for the key of the advisory lock that an import holds. */
export const IMPORT_LOCK = `hashtext('catalog import')`;

/** Gives each style its item's id. New ids rise in file order, since ties rank by id. */
async function withIds({ db }, styles) {
  const rows = await db.rows('select id, style_code from items where style_code is not null');
  const idsByCode = new Map(rows.map(({ id, styleCode }) => [fold(styleCode), id]));
  const newIds = styles.map(() => randomUUID()).sort();
  return styles.map((style, index) => ({
    ...style,
    id: idsByCode.get(fold(style.styleCode)) ?? newIds[index],
  }));
}

async function planAgainstStored({ db }, styles, options) {
  const items = await db.rows(
    `select ${ITEM_COLUMNS}, (
       select coalesce(json_object_agg(size, stock), '{}') from item_sizes where item_id = items.id
     ) as stock_by_size
     from items where id = any($1)`,
    [styles.map(({ id }) => id)],
  );
  const storedById = new Map(items.map((item) => [item.id, item]));
  return styles.map((style) => planStyle(style, storedById.get(style.id), options));
}

const changesStored = (plan) => !plan.isNew && (plan.isRewritten || plan.counts.length > 0);

/** Locks only the styles that change, as ratings and edits of those wait for the whole import. */
async function planAndLock(context, styles, options) {
  const plans = await planAgainstStored(context, styles, options);
  const changing = styles.filter((_style, index) => changesStored(plans[index]));
  if (changing.length === 0) return plans;
  await context.db.rows('select from items where id = any($1) order by id for no key update', [
    changing.map(({ id }) => id),
  ]);
  const lockedPlans = await planAgainstStored(context, changing, options);
  return plans.map((plan) => (changesStored(plan) ? lockedPlans.shift() : plan));
}

async function writeBatch(context, styles, options) {
  const plans = await planAndLock(context, styles, options);
  const added = plans.filter((plan) => plan.isNew).map((plan) => plan.after);
  const rewritten = plans.filter((plan) => plan.isRewritten);
  const counts = plans.flatMap((plan) => plan.counts);
  await insertItems(context, added);
  await rewriteItems(context, rewritten);
  await setStock(context, counts, { reason: 'import' });
  return plans;
}

/** Styles that go live together rank by id, whether they were added or were incoming. */
async function rankById(context, itemIds) {
  await inBatches(itemIds.toSorted().reverse(), BATCH_SIZE, (batch) =>
    context.db.rows(
      `with ranked as (
         select id, nextval('item_live_order') as live_order from unnest($1::uuid[]) as id
       )
       update items set live_order = ranked.live_order from ranked where items.id = ranked.id`,
      [batch],
    ),
  );
}

function summarize(plans) {
  const countOf = (test) => plans.filter(test).length;
  const sumOf = (amountOf) => plans.reduce((sum, plan) => sum + amountOf(plan), 0);
  const added = countOf((plan) => plan.isNew);
  const updated = countOf(changesStored);
  return {
    added,
    updated,
    unchanged: plans.length - added - updated,
    sizesCounted: sumOf((plan) => plan.counts.length),
    garments: sumOf((plan) => plan.counts.reduce((sum, { stock }) => sum + stock, 0)),
    sizesLeftAlone: sumOf((plan) => plan.countsLeftAlone),
    statusesKept: countOf((plan) => plan.keepsStatus),
  };
}

/**
 * Stores what `readCatalog` read, all or nothing. Returns counts of what changed.
 * @param onProgress called with 'Photos' or 'Styles', how many are done, and their total
 */
export function importCatalog(context, { styles, photos }, { setsStock, onProgress } = {}) {
  const progressOf = (stage) => (done, total) => onProgress?.(stage, done, total);

  return transaction(context, async (context) => {
    await context.db.rows(`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
    const { urlsByPath, added } = await storePhotos(context, photos, progressOf('Photos'));

    // Lists show the latest first, so the top of the file is written last.
    const lastFirst = (await withIds(context, styles)).reverse();
    const plans = [];
    const write = async (batch) => {
      plans.push(...(await writeBatch(context, batch, { urlsByPath, setsStock })));
    };
    await inBatches(lastFirst, BATCH_SIZE, write, progressOf('Styles'));

    const liveIds = plans.filter((plan) => plan.goesLive).map((plan) => plan.after.id);
    await rankById(context, liveIds);
    return { ...summarize(plans), photosAdded: added };
  });
}

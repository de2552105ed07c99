import { Refusal } from '@clothing-rental/rules/refusal';
import { announceStockChanges } from './availabilityNotices.js';

const keyOf = ({ itemId, size }) => `${itemId} ${size}`;

function columnsOf(rows, ...fields) {
  return fields.map((field) => rows.map((row) => row[field]));
}

/**
 * Locks these sizes, always in the same order so that boxes sharing garments cannot deadlock.
 * @returns a function that gives the stock of one of them
 */
export async function lockStock({ db }, pieces) {
  const rows = await db.rows(
    `select item_id, size, stock from item_sizes
     where (item_id, size) in (select * from unnest($1::uuid[], $2::text[]))
     order by item_id, size for no key update`,
    columnsOf(pieces, 'itemId', 'size'),
  );
  const stockByKey = new Map(rows.map((row) => [keyOf(row), row.stock]));
  return (piece) => stockByKey.get(keyOf(piece));
}

// The only place where stock changes: with its ledger row and its notices.
async function applyMoves(context, moves, { reason, actorId = null, shipmentId = null }) {
  if (moves.length === 0) return;
  const moved = await context.db.rows(
    `with moved as (
       update item_sizes s set stock = s.stock + move.change
       from unnest($1::uuid[], $2::text[], $3::int[]) as move (item_id, size, change)
       where (s.item_id, s.size) = (move.item_id, move.size)
       returning s.item_id, s.size, move.change, s.stock
     )
     insert into stock_ledger
       (item_id, size, change, stock_after, reason, actor_id, shipment_id, created_at)
     select *, $4, $5, $6, $7 from moved
     returning item_id, size, change, stock_after`,
    [...columnsOf(moves, 'itemId', 'size', 'change'), reason, actorId, shipmentId, context.now()],
  );
  const crossedZero = moved.filter(({ change, stockAfter }) => [0, change].includes(stockAfter));
  await announceStockChanges(context, crossedZero);
}

/** Takes one garment of each locked piece off the shelf (`change` -1) or puts one back (+1). */
export function moveLockedStock(context, pieces, change, cause) {
  const moves = pieces.map(({ itemId, size }) => ({ itemId, size, change }));
  return applyMoves(context, moves, cause);
}

export async function moveStock(context, pieces, change, cause) {
  await lockStock(context, pieces);
  await moveLockedStock(context, pieces, change, cause);
}

/** Sets counts of `{ itemId, size, stock, expectedStock? }`, adding sizes that are new. */
export async function setStock(context, counts, cause) {
  await context.db.rows(
    `insert into item_sizes (item_id, size) select * from unnest($1::uuid[], $2::text[])
     on conflict do nothing`,
    columnsOf(counts, 'itemId', 'size'),
  );
  const stockOf = await lockStock(context, counts);
  for (const count of counts) {
    if (count.expectedStock !== undefined && count.expectedStock !== stockOf(count)) {
      const message = `Size ${count.size} has changed to ${stockOf(count)} since you looked.`;
      throw new Refusal('stock_changed', message, { stock: stockOf(count) });
    }
  }
  const moves = counts
    .map((count) => ({ ...count, change: count.stock - stockOf(count) }))
    .filter(({ change }) => change !== 0);
  await applyMoves(context, moves, cause);
}

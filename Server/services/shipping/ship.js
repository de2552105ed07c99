import { consumeShipment } from '@clothing-rental/rules/billing/allowance';
import { invalid, Refusal } from '@clothing-rental/rules/refusal';
import { shipGate, standingBlock } from '@clothing-rental/rules/shipGate';
import { readEntries, writeEntries } from '../closet/entries.js';
import { lockStock, moveLockedStock } from '../inventory/stock.js';
import { changeStanding } from '../standing/locks.js';
import { recordStep } from './changes.js';

function closetChanged(unavailable) {
  const message =
    unavailable.length > 0
      ? 'A piece is no longer available, so nothing shipped. Swap it and try again.'
      : 'Your closet has changed, so nothing shipped. Check it and try again.';
  return new Refusal('closet_changed', message, { unavailable });
}

function checkBox(standing, entries, seen) {
  const available = entries.filter((entry) => entry.available);
  const unavailable = seen.filter(
    ({ itemId, size }) =>
      !available.some((entry) => entry.itemId === itemId && entry.size === size),
  );
  if (unavailable.length > 0) throw closetChanged(unavailable);
  const gate = shipGate(standing, entries, 'UTC');
  if (!gate.enabled) throw new Refusal(gate.reason, gate.message);
  if (seen.length !== available.length) throw closetChanged([]);
  return available;
}

async function insertShipment(context, member, subscription, pieces) {
  const { box, changes } = consumeShipment(subscription);
  const shipment = await context.db.one(
    `with box as (
       insert into shipments (member_id, status, address, period_start, created_at, is_swap, was_owed)
       values ($1, 'queued', $2, $3, $4, $7, $8) returning id
     ), packed as (
       insert into shipment_items (shipment_id, item_id, size, position, state)
       select box.id, item_id, size, place, 'out'
       from box, unnest($5::uuid[], $6::text[]) with ordinality as given (item_id, size, place)
     ), counted as (
       update subscriptions set swaps_used_this_period = $9, boxes_owed = $10, is_swap_owed = $11
       where member_id = $1
     )
     select id from box`,
    [
      member.id,
      member.shippingAddress,
      box.periodStart,
      context.now(),
      pieces.map((piece) => piece.itemId),
      pieces.map((piece) => piece.size),
      box.isSwap,
      box.wasOwed,
      changes.swapsUsedThisPeriod,
      changes.boxesOwed,
      changes.isSwapOwed,
    ],
  );
  await recordStep(context, shipment, member, 'queued');
  return shipment.id;
}

/** Ships exactly the pieces that the member saw, all or none. Returns the shipment's id. */
export function ship(context, memberId, seen) {
  return changeStanding(context, memberId, async (context, standing, member) => {
    const block = standingBlock(standing, 'UTC');
    if (block) throw new Refusal(block.reason, block.message);

    await lockStock(context, seen);
    const entries = await readEntries(context, memberId);
    const pieces = checkBox(standing, entries, seen);
    if (!member.shippingAddress) {
      throw invalid({ shippingAddress: 'Add the address to ship to.' }, 'no_address');
    }

    const shipmentId = await insertShipment(context, member, standing.subscription, pieces);
    // The member's entries go first, so that she is not told of a sell-out that she caused.
    const staying = entries.filter((entry) => !entry.available);
    await writeEntries(context, memberId, staying);
    const cause = { reason: 'shipped', actorId: memberId, shipmentId };
    await moveLockedStock(context, pieces, -1, cause);
    return shipmentId;
  });
}

import { isDue } from '@clothing-rental/rules/billing/decisions';
import { returnWithdrawalBlock } from '@clothing-rental/rules/billing/unpaidPieces';
import { notFound, Refusal } from '@clothing-rental/rules/refusal';
import {
  piecesAtHome,
  returnWithStatus,
  statusAfterDelivery,
} from '@clothing-rental/rules/shipmentSteps';
import { paymentPending } from '../billing/ledger.js';
import { changeShipment, outOfOrder, recordStep } from './changes.js';
import { withParts } from './records.js';

/** Records a return's step, and lets the shipment's status follow. Returns that return. */
export async function afterReturnStep(context, shipment, actor, step, returnId) {
  await recordStep(context, shipment, actor, step);
  const [{ returns }] = await withParts(context, [shipment]);
  await context.db.rows('update shipments set status = $2 where id = $1', [
    shipment.id,
    statusAfterDelivery(returns),
  ]);
  return returns.find((candidate) => candidate.id === returnId);
}

/** Runs `work(context, shipment, theReturn, standing)` with the return's member locked. */
export async function changeReturn(context, actor, returnId, work) {
  const found = await context.db.one('select shipment_id from returns where id = $1', [returnId]);
  if (!found) throw notFound('return');
  return changeShipment(context, actor, found.shipmentId, (context, shipment, standing) => {
    const theReturn = shipment.returns.find((candidate) => candidate.id === returnId);
    if (!theReturn) throw notFound('return');
    return work(context, shipment, theReturn, standing);
  });
}

async function checkNoneBeingBought({ db }, shipment, itemIds) {
  const beingBought = await db.one(
    `select id from purchases where shipment_id = $1 and item_id = any($2) and status = 'pending'`,
    [shipment.id, itemIds],
  );
  if (beingBought) throw paymentPending();
}

export function startReturn(context, member, shipmentId, chosenIds) {
  return changeShipment(context, member, shipmentId, async (context, shipment) => {
    if (!shipment.deliveredAt)
      throw outOfOrder('You can start a return once the box is delivered.');
    if (returnWithStatus(shipment, 'started')) {
      throw new Refusal('return_pending', 'A return from this box is already on its way.');
    }
    const atHome = piecesAtHome(shipment).map((piece) => piece.itemId);
    const itemIds = chosenIds ?? atHome;
    if (itemIds.length === 0 || !itemIds.every((itemId) => atHome.includes(itemId))) {
      throw new Refusal('not_at_home', 'Only pieces that you still have can be returned.');
    }
    await checkNoneBeingBought(context, shipment, itemIds);

    const { id } = await context.db.one(
      `insert into returns (shipment_id, status, created_at) values ($1, 'started', $2) returning id`,
      [shipment.id, context.now()],
    );
    await context.db.rows(
      'insert into return_items (return_id, item_id) select $1, unnest($2::uuid[])',
      [id, itemIds],
    );
    return afterReturnStep(context, shipment, member, 'return_started', id);
  });
}

function checkMayKeepPieces(context, { subscription }) {
  const block = returnWithdrawalBlock(subscription);
  if (block) throw block;
  // The member's period has ended this moment, and whether another follows is not yet known.
  if (isDue({ subscription, now: context.now() })) throw paymentPending();
}

/** Returns the shipment's id. */
export function withdrawReturn(context, member, returnId) {
  return changeReturn(context, member, returnId, async (context, shipment, theReturn, standing) => {
    if (theReturn.status !== 'started') throw outOfOrder('We have already received this return.');
    checkMayKeepPieces(context, standing);

    await context.db.rows('delete from returns where id = $1', [returnId]);
    await afterReturnStep(context, shipment, member, 'return_withdrawn');
    return shipment.id;
  });
}

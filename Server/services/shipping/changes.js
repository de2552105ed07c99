import { Refusal } from '@clothing-rental/rules/refusal';
import { notify } from '../notifications/notify.js';
import { changeStanding } from '../standing/locks.js';
import { findOwnerId, findShipment } from './records.js';

/** Runs `work(context, shipment, standing)` on the shipment as it is once its member is locked. */
export async function changeShipment(context, actor, shipmentId, work) {
  const memberId = await findOwnerId(context, actor, shipmentId);
  return changeStanding(context, memberId, async (context, standing) => {
    const shipment = await findShipment(context, actor, shipmentId);
    return work(context, shipment, standing);
  });
}

export function outOfOrder(message) {
  return new Refusal('out_of_order', message);
}

export async function recordStep(context, shipment, actor, step, itemId = null) {
  await context.db.rows(
    `insert into shipment_events (shipment_id, step, item_id, actor_id, created_at)
     values ($1, $2, $3, $4, $5)`,
    [shipment.id, step, itemId, actor.id, context.now()],
  );
}

export async function setPieceStates({ db }, shipmentId, pieces, state) {
  await db.rows(
    'update shipment_items set state = $3 where shipment_id = $1 and item_id = any($2)',
    [shipmentId, pieces.map((piece) => piece.itemId), state],
  );
}

/** The member is not told of a step that she took herself. */
export async function tellMember(context, shipment, actor, { title, body }) {
  if (actor.id === shipment.memberId) return;
  await notify(context, [shipment.memberId], {
    kind: 'shipment_status',
    title,
    body,
    data: { shipmentId: shipment.id },
  });
}

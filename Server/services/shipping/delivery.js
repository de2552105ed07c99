import { restoreShipment } from '@clothing-rental/rules/billing/allowance';
import { invalid } from '@clothing-rental/rules/refusal';
import { canMove } from '@clothing-rental/rules/shipmentSteps';
import { bringUpToDate } from '../billing/renewals.js';
import { saveSubscriptions } from '../billing/subscriptionRecord.js';
import { restoreToCloset } from '../closet/closet.js';
import { moveStock } from '../inventory/stock.js';
import { readStanding } from '../standing/standing.js';
import { changeShipment, outOfOrder, recordStep, setPieceStates, tellMember } from './changes.js';
import { findOwnerId } from './records.js';

function whatWeOwe({ isSwap }) {
  const promise = isSwap ? 'even if you change your plan first' : 'and it won’t expire';
  return `We owe you a box in its place, ${promise}. It can ship while your membership is active.`;
}

const NOTICES = {
  packing: () => ({ title: 'We’re packing your box', body: 'Your pieces are being prepared.' }),
  shipped: ({ trackingCode }) => ({
    title: 'Your box is on its way',
    body: `Tracking code: ${trackingCode}`,
  }),
  delivered: () => ({ title: 'Your box has arrived', body: 'Enjoy your pieces.' }),
  canceled: (shipment) => ({
    title: 'We had to cancel your box',
    body: `Its pieces are back in your closet. ${whatWeOwe(shipment)}`,
  }),
  lost: (shipment) => ({
    title: 'Your box was lost on the way',
    body: `We’re sorry. You pay nothing for it. ${whatWeOwe(shipment)}`,
  }),
};

async function giveShipmentBack(context, shipment, actor) {
  const { memberId } = shipment;
  const standing = await readStanding(context, memberId);
  const isOurDoing = actor.id !== memberId;
  const changes = restoreShipment(standing.subscription, shipment, { isOurDoing });
  await saveSubscriptions(context, [{ memberId, standing, changes }]);
}

const CONSEQUENCES = {
  async canceled(context, shipment, actor) {
    await setPieceStates(context, shipment.id, shipment.items, 'canceled');
    const cause = { reason: 'canceled', actorId: actor.id, shipmentId: shipment.id };
    await moveStock(context, shipment.items, +1, cause);
    await restoreToCloset(context, shipment.memberId, shipment.items);
    await giveShipmentBack(context, shipment, actor);
  },
  async lost(context, shipment, actor) {
    await setPieceStates(context, shipment.id, shipment.items, 'written_off');
    await giveShipmentBack(context, shipment, actor);
  },
};

async function takeStep(context, shipment, actor, { status, trackingCode }) {
  if (!canMove(actor.role, shipment.status, status)) {
    const [from, to] = [shipment.status, status].map((name) => name.replace('_', ' '));
    throw outOfOrder(`This shipment’s status is “${from}”, so it can’t become “${to}”.`);
  }
  if (status === 'shipped' && !trackingCode) {
    throw invalid({ trackingCode: 'A tracking code is needed to ship.' });
  }
  await context.db.rows(
    `update shipments set status = $2, tracking_code = $3,
       shipped_at = case when $2 = 'shipped' then $4 else shipped_at end,
       delivered_at = case when $2 = 'delivered' then $4 else delivered_at end
     where id = $1`,
    [shipment.id, status, trackingCode, context.now()],
  );
  await recordStep(context, shipment, actor, status);
  await CONSEQUENCES[status]?.(context, shipment, actor);
  await tellMember(context, shipment, actor, NOTICES[status]({ ...shipment, trackingCode }));
}

async function correctTracking(context, shipment, actor, { status, trackingCode }) {
  if (!shipment.trackingCode) throw outOfOrder('A tracking code is given when the box ships.');
  await context.db.rows('update shipments set tracking_code = $2 where id = $1', [
    shipment.id,
    trackingCode,
  ]);
  await recordStep(context, shipment, actor, 'tracking_corrected');
  const isStillTravelling = shipment.status === 'shipped' && status === 'shipped';
  if (!isStillTravelling) return;
  await tellMember(context, shipment, actor, {
    title: 'Your tracking code has changed',
    body: `Tracking code: ${trackingCode}`,
  });
}

/** Moves a shipment one step, or corrects its tracking code. Repeating a step changes nothing. */
export async function moveShipment(context, actor, shipmentId, step) {
  // A box that the member cancels would be wiped by the renewal of a period that has already ended.
  await bringUpToDate(context, await findOwnerId(context, actor, shipmentId));

  return changeShipment(context, actor, shipmentId, async (context, shipment) => {
    const { status = shipment.status, trackingCode = shipment.trackingCode } = step;
    const isStep = status !== shipment.status;
    const bringsFirstCode = isStep && !shipment.trackingCode;
    if (trackingCode !== shipment.trackingCode && !bringsFirstCode) {
      await correctTracking(context, shipment, actor, { status, trackingCode });
    }
    if (isStep) await takeStep(context, shipment, actor, { status, trackingCode });
  });
}

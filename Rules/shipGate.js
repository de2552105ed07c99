import { hasPaidPeriod } from './billing/status.js';
import { counted, formatDay } from './text.js';

/*
 * A member's `standing` is what decides whether she can ship, apart from her closet:
 * { subscription (with slots and cadence) or null, itemsOut, returnPending, returnedSinceLastShipment }
 */

const BILLING_MESSAGES = {
  past_due: 'Your last payment didn’t go through. Pay now to ship again.',
  paused: 'Your membership is paused. Resume it to ship again.',
  canceled: 'Your membership has ended. Restart it to ship again.',
};

export function isMonthlyShipmentUsed(subscription) {
  return (
    subscription.cadence === 'monthly' &&
    subscription.swapsUsedThisPeriod > subscription.extraShipments
  );
}

/** How many pieces must come back before her next box. */
export function piecesToReturn({ subscription, itemsOut, returnedSinceLastShipment }) {
  if (subscription.cadence === 'monthly') return itemsOut;
  const mustSwap = itemsOut >= subscription.slots || (itemsOut > 0 && !returnedSinceLastShipment);
  return Number(mustSwap);
}

/** What her last box still stands in the way of, if anything. */
export function holdOn(standing) {
  if (!standing.subscription) return null;
  if (standing.returnPending) return 'return_pending';
  if (piecesToReturn(standing) > 0) return 'items_out';
  if (isMonthlyShipmentUsed(standing.subscription)) return 'monthly_limit';
  return null;
}

/** The fewest and most pieces in her next box. */
export function boxSize({ subscription, itemsOut }) {
  const { slots, cadence } = subscription;
  if (cadence === 'monthly') return { min: slots, max: slots };
  // With every slot taken she plans for the box that follows a full return.
  return { min: 1, max: itemsOut < slots ? slots - itemsOut : slots };
}

function holdMessage(hold, { subscription, itemsOut }, timeZone) {
  if (hold === 'return_pending') {
    return 'Your return is on its way. You can ship again as soon as we receive it.';
  }
  if (hold === 'monthly_limit') {
    const day = formatDay(subscription.currentPeriodEnd, timeZone);
    if (subscription.pendingStatus) {
      const stops = subscription.pendingStatus === 'paused' ? 'pauses' : 'ends';
      return `You’ve had this month’s box, and your membership ${stops} on ${day}. Keep it to ship again that day.`;
    }
    return `You’ve had this month’s box. Your next one can ship on ${day}.`;
  }
  const wayForward =
    subscription.cadence === 'monthly'
      ? `Your next box can ship once ${itemsOut === 1 ? 'it’s' : 'they’re'} back.`
      : 'Send at least one back to swap.';
  return `You have ${counted(itemsOut, 'piece')} out. ${wayForward}`;
}

function closed(reason, message) {
  return { enabled: false, reason, message };
}

/** Why she cannot ship whatever her closet holds, or null. */
export function standingBlock(standing, timeZone) {
  const { subscription } = standing;
  if (!subscription) return closed('no_plan', 'Choose a plan to ship your first box.');
  if (!hasPaidPeriod(subscription)) return closed('billing', BILLING_MESSAGES[subscription.status]);
  const hold = holdOn(standing);
  return hold ? closed(hold, holdMessage(hold, standing, timeZone)) : null;
}

/** Whether Ship is enabled and, if not, the first reason that applies. */
export function shipGate(standing, entries, timeZone) {
  const block = standingBlock(standing, timeZone);
  if (block) return block;

  const count = entries.filter((entry) => entry.available).length;
  const { min, max } = boxSize(standing);
  if (count < min) {
    const missing = counted(min - count, count === 0 ? 'piece' : 'more piece');
    return closed('too_few', `Add ${missing} to ship your box.`);
  }
  if (count > max) {
    const message = `Your box holds ${counted(max, 'piece')}, and your closet has ${count}.`;
    return closed('too_many', message);
  }
  return { enabled: true, reason: null, message: 'Your box is ready to ship.' };
}

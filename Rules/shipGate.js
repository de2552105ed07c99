import { boxesLeft } from './billing/allowance.js';
import { hasPaidPeriod } from './billing/status.js';
import { counted, formatDay } from './text.js';

/*
 * A member's `standing` is what decides whether she can ship, apart from her closet:
 * { subscription (with slots and cadence) or null, itemsOut, piecesNotSentBack, piecesAtHome,
 *   piecesMissing, returnPending, returnedSinceLastShipment }
 * Pieces not sent back include those of a box on its way to her. Those at home are the rest, and
 * include the ones that were missing from a return.
 */

export function isMonthlyShipmentUsed(subscription) {
  return subscription.cadence === 'monthly' && boxesLeft(subscription) <= 0;
}

/** How many pieces must come back before the member's next box. */
export function piecesToReturn({ subscription, itemsOut, returnedSinceLastShipment }) {
  if (subscription.cadence === 'monthly') return itemsOut;
  const mustSwap = itemsOut >= subscription.slots || (itemsOut > 0 && !returnedSinceLastShipment);
  return Number(mustSwap);
}

/** Why a member's last box blocks the next one, if it does. */
export function shippingHold(standing) {
  if (!standing.subscription) return null;
  if (standing.returnPending) return 'return_pending';
  if (piecesToReturn(standing) > 0) return 'items_out';
  if (isMonthlyShipmentUsed(standing.subscription)) return 'monthly_limit';
  return null;
}

/** The fewest and most pieces in the member's next box. */
export function boxSize({ subscription, itemsOut, returnPending, piecesNotSentBack }) {
  const { slots, cadence } = subscription;
  if (cadence === 'monthly') return { min: slots, max: slots };
  const staying = returnPending ? piecesNotSentBack : itemsOut;
  // With every slot taken the member plans for the box that follows a full return.
  return { min: 1, max: staying < slots ? slots - staying : slots };
}

function billingMessage({ subscription, piecesAtHome }) {
  if (subscription.status === 'past_due') {
    return 'Your last payment didn’t go through. Pay now to ship again.';
  }
  const state = subscription.status === 'paused' ? 'is paused' : 'has ended';
  const request = piecesAtHome > 0 ? ` Please send back ${counted(piecesAtHome, 'piece')}.` : '';
  return `Your membership ${state}.${request} Resume it to ship again.`;
}

const STOPS = { paused: 'pauses', canceled: 'ends' };

function whatIsOut(hold, itemsOut) {
  if (hold === 'monthly_limit') return 'You’ve had this month’s box.';
  if (hold === 'return_pending') return 'Your return is on its way.';
  return `You have ${counted(itemsOut, 'piece')} out.`;
}

// Names every condition that is left, so that meeting the first is not taken for a promise.
function nextStepText(hold, { subscription, piecesNotSentBack }, day) {
  const isUsed = isMonthlyShipmentUsed(subscription);
  const stops = STOPS[subscription.pendingStatus];
  if (isUsed && stops)
    return `Your membership ${stops} on ${day}, so no box follows unless you keep it.`;
  if (hold === 'monthly_limit') return `Your next one can ship on ${day}.`;

  const isMonthly = subscription.cadence === 'monthly';
  const nextBox = (condition) =>
    `Your next box can ship${isUsed ? ` from ${day},` : ''} once ${condition}.`;
  const ending = stops ? ` Your membership ${stops} on ${day}.` : '';
  if (hold === 'return_pending') {
    const rest =
      isMonthly && piecesNotSentBack > 0
        ? ` and the ${counted(piecesNotSentBack, 'piece')} still with you`
        : '';
    return nextBox(`we receive it${rest}`) + ending;
  }
  return (isMonthly ? nextBox('everything is back') : 'Send at least one back to swap.') + ending;
}

function holdMessage(hold, standing, timeZone) {
  const day = formatDay(standing.subscription.currentPeriodEnd, timeZone);
  return `${whatIsOut(hold, standing.itemsOut)} ${nextStepText(hold, standing, day)}`;
}

function closed(reason, message) {
  return { enabled: false, reason, message };
}

/** Why the member cannot ship whatever her closet holds, or null. */
export function standingBlock(standing, timeZone) {
  const { subscription } = standing;
  if (!subscription) return closed('no_plan', 'Choose a plan to ship your first box.');
  if (!hasPaidPeriod(subscription)) return closed('billing', billingMessage(standing));
  const hold = shippingHold(standing);
  return hold ? closed(hold, holdMessage(hold, standing, timeZone)) : null;
}

/** Whether Ship is enabled and, if not, the first reason that applies. */
export function shipGate(standing, entries, timeZone) {
  const block = standingBlock(standing, timeZone);
  if (block) return block;

  const count = entries.filter((entry) => entry.available).length;
  const { min, max } = boxSize(standing);
  if (count < min) {
    const missing =
      min < max
        ? `${min} to ${max} pieces`
        : counted(min - count, count === 0 ? 'piece' : 'more piece');
    return closed('too_few', `Add ${missing} to ship your box.`);
  }
  if (count > max) {
    const message = `Your box holds ${counted(max, 'piece')}, and your closet has ${count}.`;
    return closed('too_many', message);
  }
  return { enabled: true, reason: null, message: 'Your box is ready to ship.' };
}

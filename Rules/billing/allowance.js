/*
 * How a member's boxes are counted. A subscription has:
 *   swapsUsedThisPeriod  the boxes ordered in this period, less those canceled or lost
 *   extraShipments       the boxes that this period has beyond its own one
 *   boxesOwed            how many of her unused boxes we owe her. Only these outlast the period
 *   isSwapOwed           whether one of those is for a swap, which is a box ordered on Unlimited
 *
 * Unlimited counts no boxes, so nothing may pile up there: at most one swap is owed, and her next
 * swap settles it. It is worth a box only if she moves to a monthly plan first.
 */

const NOTHING_OWED = { boxesOwed: 0, isSwapOwed: false };

/** The boxes that a monthly plan can still ship in this period. */
export function boxesLeft({ swapsUsedThisPeriod, extraShipments }) {
  return 1 + extraShipments - swapsUsedThisPeriod;
}

/**
 * The subscription after a billing decision's `changes`. What is owed is carried into a new period
 * here and not in the decision, because a box can be lost while its payment is going through.
 */
export function withChanges(subscription, changes) {
  const after = { ...NOTHING_OWED, ...subscription, ...changes };
  if (!changes.currentPeriodStart) return after;
  return { ...after, swapsUsedThisPeriod: 0, extraShipments: after.boxesOwed };
}

/**
 * What Ship does: the `changes` to the subscription, and what the `box` must remember.
 * An owed box goes last, since any other would expire.
 */
export function consumeShipment(subscription) {
  const { swapsUsedThisPeriod, boxesOwed, isSwapOwed, currentPeriodStart } = subscription;
  const isSwap = subscription.cadence !== 'monthly';
  const wasOwed = isSwap ? isSwapOwed : boxesLeft(subscription) <= boxesOwed;
  return {
    box: { periodStart: currentPeriodStart, isSwap, wasOwed },
    changes: {
      swapsUsedThisPeriod: swapsUsedThisPeriod + 1,
      boxesOwed: boxesOwed - Number(wasOwed),
      isSwapOwed: isSwapOwed && !wasOwed,
    },
  };
}

/**
 * The changes that give a canceled or lost box back. One that a member cancels lasts only for the
 * present period, unless we owed it to her before.
 */
export function restoreShipment(subscription, box, { isOurDoing }) {
  const { swapsUsedThisPeriod, extraShipments, boxesOwed, isSwapOwed } = subscription;
  const isOfThisPeriod = Number(box.periodStart) === Number(subscription.currentPeriodStart);
  const uncounted = isOfThisPeriod
    ? { swapsUsedThisPeriod: swapsUsedThisPeriod - 1 }
    : { extraShipments: extraShipments + 1 };

  const isOwed = (isOurDoing || box.wasOwed) && !(box.isSwap && isSwapOwed);
  if (!isOwed) return uncounted;
  return { ...uncounted, boxesOwed: boxesOwed + 1, isSwapOwed: isSwapOwed || box.isSwap };
}

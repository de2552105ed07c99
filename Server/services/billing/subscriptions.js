import { checkAccepted, isDue } from '@clothing-rental/rules/billing/decisions';
import { quoteFor } from '@clothing-rental/rules/billing/quote';
import { changeStanding } from '../standing/locks.js';
import { readStanding } from '../standing/standing.js';
import { openCharge, paymentPending, pendingCharge } from './ledger.js';
import { listPlans, saveSubscriptions } from './subscriptionRecord.js';

async function accountOf(context, { subscription }) {
  return { subscription, plans: await listPlans(context), now: context.now() };
}

export async function readSubscription(context, memberId) {
  const standing = await readStanding(context, memberId);
  const { subscription, itemsOut, piecesNotSentBack, piecesAtHome, piecesMissing } = standing;
  return (
    subscription && { ...subscription, itemsOut, piecesNotSentBack, piecesAtHome, piecesMissing }
  );
}

export async function quotePlan(context, memberId, { planId, when }) {
  const standing = await readStanding(context, memberId);
  return quoteFor(await accountOf(context, standing), standing, planId, when);
}

/**
 * Carries out `decide(account)`, one of the billing decisions.
 * Returns the id of a charge that is still to be collected, or null if none was needed.
 */
export function beginPlanChange(context, memberId, decide, expectedAmount) {
  return changeStanding(context, memberId, async (context, standing) => {
    const account = await accountOf(context, standing);
    if (isDue(account) || (await pendingCharge(context, memberId))) throw paymentPending();

    const decision = decide(account);
    checkAccepted(decision, expectedAmount);
    const { charge, changes } = decision;
    if (charge) return openCharge(context, memberId, charge, { changes });
    await saveSubscriptions(context, [{ memberId, standing, changes }]);
    return null;
  });
}

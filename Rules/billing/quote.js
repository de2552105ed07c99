import { isMonthlyShipmentUsed, piecesToReturn } from '../shipGate.js';
import { withChanges } from './allowance.js';
import { changePlan, planOf, subscribe } from './decisions.js';
import { hasPaidPeriod } from './status.js';

/** A subscription as the API shows it: with its plan's terms beside its own fields. */
export function withPlanTerms(subscription, plans) {
  const { name, slots, cadence, price } = planOf({ plans }, subscription.planId);
  return { ...subscription, planName: name, slots, cadence, price };
}

function kindOf(before, decision) {
  if (!before) return 'subscribe';
  if (!hasPaidPeriod(before)) return 'switch';
  if (decision.charge) return 'upgrade';
  return decision.changes.pendingPlanId ? 'at_renewal' : 'keep';
}

/**
 * What choosing a plan would mean: the charge now, the charge at renewal, and the member's next
 * box.
 * @param pieces `itemsOut` and `returnedSinceLastShipment`
 */
export function quoteFor(account, pieces, planId, when) {
  const { subscription: before, plans, now } = account;
  const decision = before ? changePlan(account, planId, when) : subscribe(account, planId);
  const kind = kindOf(before, decision);
  const after = withPlanTerms(withChanges(before, decision.changes), plans);
  const chosenPlan = planOf(account, planId);
  const isRunning = hasPaidPeriod(after);
  const boxThisPeriod = isRunning && !isMonthlyShipmentUsed(after);
  const renewsAt = isRunning ? after.currentPeriodEnd : null;
  return {
    planId,
    kind,
    amount: decision.charge?.amount ?? 0,
    lines: decision.charge?.lines ?? [],
    effectiveAt: kind === 'at_renewal' ? renewsAt : now,
    renewalAmount: chosenPlan.price,
    renewsAt,
    boxThisPeriod,
    nextShipAt: boxThisPeriod ? now : renewsAt,
    returnFirst: piecesToReturn({ ...pieces, subscription: chosenPlan }),
  };
}

import { Refusal } from '../refusal.js';
import { DAY_MS, periodContaining } from './periods.js';
import { prorationLines } from './proration.js';
import { hasPaidPeriod } from './status.js';

/*
 * Each function takes an `account`, { subscription, plans, now }, and returns a decision:
 *   changes     the subscription's new fields, for `withChanges` once the charge (if any) is paid
 *   charge      { kind, amount, lines }, when money is due
 *   onFailure   fields to apply if that charge fails; without it, all stays as it was
 */

const RETRY_DAYS = [1, 3, 7];
const NOTHING_PENDING = { pendingPlanId: null, pendingStatus: null };
const NO_RETRIES = { pastDueSince: null, nextRetryAt: null };
const NO_CHANGE = { changes: {} };

export function planOf({ plans }, planId) {
  return plans.find((plan) => plan.id === planId);
}

function chargeOf(kind, lines) {
  return { kind, lines, amount: lines.reduce((sum, line) => sum + line.amount, 0) };
}

function paidPeriod(account, { kind, planId, anchorAt = account.now }) {
  const plan = planOf(account, planId);
  return {
    charge: chargeOf(kind, [{ label: `${plan.name} plan, one month`, amount: plan.price }]),
    changes: {
      planId,
      status: 'active',
      anchorAt,
      ...periodContaining(anchorAt, account.now),
      ...NOTHING_PENDING,
      ...NO_RETRIES,
    },
  };
}

function existing({ subscription }) {
  if (!subscription) throw new Refusal('no_plan', 'Choose a plan first.');
  return subscription;
}

export function subscribe(account, planId) {
  if (hasPaidPeriod(account.subscription)) {
    throw new Refusal('already_subscribed', 'You already have a plan. You can change it instead.');
  }
  return paidPeriod(account, { kind: 'subscription', planId });
}

export function changePlan(account, planId, when) {
  const subscription = existing(account);
  if (!hasPaidPeriod(subscription)) return { changes: { planId } };
  if (planId === subscription.planId) return { changes: NOTHING_PENDING };

  const oldPlan = planOf(account, subscription.planId);
  const newPlan = planOf(account, planId);
  if (newPlan.price <= oldPlan.price || when === 'renewal') {
    return { changes: { ...NOTHING_PENDING, pendingPlanId: planId } };
  }
  return {
    charge: chargeOf('proration', prorationLines(oldPlan, newPlan, subscription, account.now)),
    changes: { ...NOTHING_PENDING, planId },
  };
}

export function cancel(account) {
  if (!hasPaidPeriod(existing(account))) return { changes: { status: 'canceled', ...NO_RETRIES } };
  return { changes: { ...NOTHING_PENDING, pendingStatus: 'canceled' } };
}

export function pause(account) {
  const subscription = existing(account);
  if (subscription.status === 'paused') return NO_CHANGE;
  if (!hasPaidPeriod(subscription)) {
    throw new Refusal('not_active', 'Only an active membership can be paused.');
  }
  return { changes: { ...NOTHING_PENDING, pendingStatus: 'paused' } };
}

/** Restarts a stopped membership, or takes back a pause or cancellation that has not begun. */
export function resume(account) {
  const subscription = existing(account);
  if (hasPaidPeriod(subscription)) return { changes: { pendingStatus: null } };
  return subscribe(account, subscription.planId);
}

export function payOverdue(account) {
  const subscription = existing(account);
  // A retry may have just paid it, which is what the member wanted.
  if (hasPaidPeriod(subscription)) return NO_CHANGE;
  if (subscription.status !== 'past_due') {
    throw new Refusal('nothing_due', 'Nothing is due. Resume your membership to ship again.');
  }
  return paidPeriod(account, { kind: 'renewal', planId: subscription.planId });
}

function afterFailedRenewal(pastDueSince, now) {
  const nextRetryAt = RETRY_DAYS.map(
    (days) => new Date(pastDueSince.getTime() + days * DAY_MS),
  ).find((retryAt) => retryAt > now);
  if (!nextRetryAt) return { status: 'canceled', ...NO_RETRIES };
  return { status: 'past_due', pastDueSince, nextRetryAt };
}

/** The days between the member's last try and the next, and whether that is the last. */
export function nextRetryOf({ pastDueSince, nextRetryAt }) {
  const day = Math.round((new Date(nextRetryAt) - new Date(pastDueSince)) / DAY_MS);
  const index = RETRY_DAYS.indexOf(day);
  return { inDays: day - (RETRY_DAYS[index - 1] ?? 0), isLast: index === RETRY_DAYS.length - 1 };
}

function endPeriod(account, piecesNotSentBack) {
  const { pendingStatus, pendingPlanId, anchorAt } = account.subscription;
  if (pendingStatus === 'canceled' || (pendingStatus === 'paused' && piecesNotSentBack === 0)) {
    return { changes: { ...NOTHING_PENDING, status: pendingStatus } };
  }
  const planId = pendingPlanId ?? account.subscription.planId;
  return {
    ...paidPeriod(account, { kind: 'renewal', planId, anchorAt }),
    onFailure: { ...NOTHING_PENDING, planId, ...afterFailedRenewal(account.now, account.now) },
  };
}

/** When the passing of time next changes this subscription, or null. */
function dueAt(subscription) {
  if (hasPaidPeriod(subscription)) return subscription.currentPeriodEnd;
  return subscription?.nextRetryAt ?? null;
}

export function isDue({ subscription, now }) {
  const time = dueAt(subscription);
  return time !== null && time <= now;
}

/** The renewal, period-end change or retry that `isDue` announces. */
export function whenDue(account, piecesNotSentBack) {
  const { subscription, now } = account;
  if (hasPaidPeriod(subscription)) return endPeriod(account, piecesNotSentBack);
  return { ...payOverdue(account), onFailure: afterFailedRenewal(subscription.pastDueSince, now) };
}

/** The member pays the amount that she was shown, or nothing. */
export function checkAccepted(decision, expectedAmount) {
  // What the member asked for has already happened, so there is no price left to disagree about.
  if (decision === NO_CHANGE) return;
  if (expectedAmount === undefined || expectedAmount === (decision.charge?.amount ?? 0)) return;
  const message = 'The price has changed since you saw it. Nothing was charged; please look again.';
  throw new Refusal('quote_changed', message);
}

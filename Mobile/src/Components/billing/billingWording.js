import { formatMoney } from '@clothing-rental/rules/money';
import { counted, formatDay } from '@clothing-rental/rules/text';

export const STATUS_PILLS = {
  trialing: { label: 'Trial', tone: 'success' },
  active: { label: 'Active', tone: 'success' },
  past_due: { label: 'Payment due', tone: 'danger' },
  paused: { label: 'Paused', tone: 'warning' },
  canceled: { label: 'Canceled', tone: 'info' },
};

export const TEST_CARD_LABELS = {
  approves: 'Approves',
  declines: 'Declines',
  times_out: 'Times out',
};

export function planTerms({ slots, cadence }) {
  return cadence === 'monthly'
    ? [`${slots} pieces at a time`, 'One new box each month']
    : [`Up to ${slots} pieces at a time`, 'Swap as often as you like, even weekly'];
}

/** What happens at the period's end or to an overdue payment, as a label and a value. */
export function nextBillingFact(subscription, plans) {
  const { status, pendingStatus, pendingPlanId, currentPeriodEnd, nextRetryAt } = subscription;
  if (status === 'past_due') return { label: 'Next payment try', value: formatDay(nextRetryAt) };
  if (status === 'paused' || status === 'canceled') return { label: 'Next renewal', value: 'None' };
  const day = formatDay(currentPeriodEnd);
  if (pendingStatus) return { label: pendingStatus === 'paused' ? 'Pauses' : 'Ends', value: day };
  const { price } = plans.find((plan) => plan.id === pendingPlanId) ?? subscription;
  return { label: 'Next renewal', value: `${formatMoney(price)} on ${day}` };
}

export function pendingChangeText(subscription, plans) {
  const { pendingPlanId, pendingStatus, currentPeriodEnd, piecesNotSentBack } = subscription;
  const day = formatDay(currentPeriodEnd);
  if (pendingStatus === 'canceled') return `Your membership ends on ${day}.`;
  if (pendingStatus === 'paused') {
    const condition = piecesNotSentBack > 0 ? ', if your pieces are on their way back by then' : '';
    return `Your membership pauses on ${day}${condition}.`;
  }
  const plan = plans.find((candidate) => candidate.id === pendingPlanId);
  return (
    plan && `You move to the ${plan.name} plan on ${day}, at ${formatMoney(plan.price)} a month.`
  );
}

/** What a new choice would take the place of, as only the latest one counts. */
export function replacementWarning({ pendingStatus, pendingPlanId }) {
  if (pendingStatus === 'canceled') return 'This takes back your cancellation.';
  if (pendingStatus === 'paused') return 'This takes back your pause.';
  return pendingPlanId && 'This takes back the change of plan that you had scheduled.';
}

export function returnFirstWarning(count) {
  return count > 0 && `Your next box ships once you have sent back ${counted(count, 'piece')}.`;
}

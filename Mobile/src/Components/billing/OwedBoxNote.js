import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { counted } from '@clothing-rental/rules/text';
import { Note } from '../status/Notes';

function termsOf(subscription) {
  const { boxesOwed, isSwapOwed, cadence } = subscription;
  const [it, waits] = boxesOwed === 1 ? ['It', 'waits'] : ['They', 'wait'];
  if (!hasPaidPeriod(subscription)) return `${it} ${waits} until your membership is active again.`;
  if (cadence === 'monthly') {
    return `${it} won’t expire, and your monthly box is always used first.`;
  }
  if (boxesOwed === 1 && isSwapOwed) return 'Your next box takes its place.';
  const counts = isSwapOwed
    ? 'Your next box takes the place of one, and the rest wait'
    : `Unlimited doesn’t count boxes, so ${it.toLowerCase()} ${waits}`;
  return `${counts} in case you move to a monthly plan.`;
}

/** Tells a member of the boxes that we lost or canceled, and that she has yet to use. */
export function OwedBoxNote({ subscription }) {
  if (!subscription?.boxesOwed) return null;
  return (
    <Note
      tone="success"
      icon="package-variant-closed"
      text={`We owe you ${counted(subscription.boxesOwed, 'box', 'boxes')}. ${termsOf(subscription)}`}
    />
  );
}

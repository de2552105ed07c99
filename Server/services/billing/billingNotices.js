import { formatMoney } from '@clothing-rental/rules/money';
import { counted } from '@clothing-rental/rules/text';
import { notify } from '../notifications/notify.js';

const WORDING = {
  active: ({ subscription }, charge) => ({
    title: 'Your membership has renewed',
    body:
      subscription.pendingStatus === 'paused'
        ? `You still had pieces with you, so your pause didn’t start. We charged ${formatMoney(charge.amount)}.`
        : `We charged ${formatMoney(charge.amount)} for the month ahead.`,
  }),
  past_due: (_standing, charge) => ({
    title: 'Your payment didn’t go through',
    body: `We couldn’t charge ${formatMoney(charge.amount)} and will try again. Pay now to keep shipping.`,
  }),
  paused: () => ({
    title: 'Your membership is paused',
    body: 'Nothing is charged until you resume.',
  }),
  canceled: ({ piecesNotSentBack }, charge) => ({
    title: 'Your membership has ended',
    body: [
      charge ? 'We couldn’t take your payment.' : 'You won’t be charged again.',
      piecesNotSentBack > 0
        ? `Please send back the ${counted(piecesNotSentBack, 'piece')} you still have.`
        : 'You’re welcome back any time.',
    ].join(' '),
  }),
};

/** Tells her what a period's end or a retry did. `standing` is from before it. */
export function announceScheduledChange(context, standing, changes, charge) {
  const wording = WORDING[changes.status](standing, charge);
  const notice = { kind: 'billing', ...wording, data: { status: changes.status } };
  return notify(context, [standing.subscription.memberId], notice);
}

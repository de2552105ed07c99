import { nextRetryOf } from '@clothing-rental/rules/billing/decisions';
import { piecesRequest } from '@clothing-rental/rules/billing/unpaidPieces';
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
  past_due(_standing, charge, changes) {
    const { inDays, isLast } = nextRetryOf(changes);
    const retry = `We couldn’t charge ${formatMoney(charge.amount)} and will try again within ${counted(inDays, 'day')}.`;
    const stakes = isLast ? 'If that fails, your membership ends.' : 'Pay now to keep shipping.';
    return { title: 'Your payment didn’t go through', body: `${retry} ${stakes}` };
  },
  paused: () => ({
    title: 'Your membership is paused',
    body: 'Nothing is charged until you resume.',
  }),
  canceled: (_standing, charge) => ({
    title: 'Your membership has ended',
    body: charge
      ? 'We couldn’t take your payment.'
      : 'You won’t be charged again, and you’re welcome back any time.',
  }),
};

/**
 * A notice that asks for the member's pieces counts as that week's reminder, which a retry must not
 * repeat.
 */
function noticeOf({ standing, changes, charge }) {
  const { status } = changes;
  const { title, body } = WORDING[status](standing, charge, changes);
  const hasStopped = status !== 'active' && status !== standing.subscription.status;
  const request = hasStopped && piecesRequest(status, standing);
  if (!request) return { kind: 'billing', title, body, data: { status } };
  return {
    kind: 'billing',
    title,
    body: `${body} ${request}`,
    data: { status, asksForPieces: true },
  };
}

/**
 * Tells members what a period's end or a retry did. Those who get the same words share a statement.
 * @param decided each a `memberId`, her `standing` from before, the `changes` and any `charge`
 */
export async function announceScheduledChanges(context, decided) {
  const audiences = new Map();
  for (const { memberId, ...decision } of decided) {
    const notice = noticeOf(decision);
    const words = JSON.stringify(notice);
    if (!audiences.has(words)) audiences.set(words, { notice, memberIds: [] });
    audiences.get(words).memberIds.push(memberId);
  }
  for (const { notice, memberIds } of audiences.values()) await notify(context, memberIds, notice);
}

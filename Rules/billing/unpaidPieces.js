import { Refusal } from '../refusal.js';
import { counted } from '../text.js';
import { hasPaidPeriod } from './status.js';

/* The rules for a member who has pieces out and no paid period. */

export const RETURN_OVERDUE_DAYS = 14;
export const REMINDER_EVERY_DAYS = 7;

const NO_PAID_PERIOD = {
  past_due: { state: 'Your last payment didn’t go through', remedy: 'pay' },
  paused: { state: 'Your membership is paused', remedy: 'resume your membership' },
  canceled: { state: 'Your membership has ended', remedy: 'resume your membership' },
};

/** Why a member can't take a return back, or null. She would keep its pieces without paying. */
export function returnWithdrawalBlock(subscription) {
  if (hasPaidPeriod(subscription)) return null;
  const { state, remedy } = NO_PAID_PERIOD[subscription.status];
  return new Refusal(
    'billing',
    `${state}, so this return can’t be taken back. Please mail it. To keep the pieces, ${remedy} first.`,
  );
}

/** What to ask of a member, in a sentence for each place that her pieces are. Empty if nothing. */
export function piecesRequest(status, standing) {
  const { itemsOut, piecesNotSentBack, piecesInTransit, piecesAtHome, piecesMissing } = standing;
  const inUse = piecesAtHome - piecesMissing;
  const returning = itemsOut - piecesNotSentBack;
  const please = status === 'past_due' ? 'If you don’t renew, please' : 'Please';
  const sentences = [
    returning > 0 &&
      `We’re still expecting your return of ${counted(returning, 'piece')}. Please mail it if you haven’t yet.`,
    piecesInTransit > 0 &&
      `We sent you ${counted(piecesInTransit, 'piece')}. ${please} start a return under Shipments once the box has arrived.`,
    inUse > 0 && `${please} send back or buy the ${counted(inUse, 'piece')} you still have.`,
    piecesMissing > 0 &&
      `We didn’t find ${counted(piecesMissing, 'piece')} in an earlier return. Please look at home, and send back what you find.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The text of a member's weekly reminder, or null if she needs none. */
export function piecesReminder(standing) {
  const { subscription } = standing;
  if (hasPaidPeriod(subscription)) return null;
  const request = piecesRequest(subscription.status, standing);
  if (!request) return null;
  return {
    title: 'A reminder about your pieces',
    body: `${NO_PAID_PERIOD[subscription.status].state}. ${request}`,
  };
}

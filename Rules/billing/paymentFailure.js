import { Refusal } from '../refusal.js';

const MESSAGES = {
  declined: 'Your card was declined. Nothing was charged.',
  timeout: 'The payment timed out. Nothing was charged, so you can try again.',
  cancelled: 'The payment was cancelled. Nothing was charged.',
};

export function paymentFailure(reason) {
  return new Refusal(reason, MESSAGES[reason], { status: 402 });
}

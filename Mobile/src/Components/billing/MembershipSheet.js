import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { formatMoney } from '@clothing-rental/rules/money';
import { piecesToReturn } from '@clothing-rental/rules/shipGate';
import { counted, formatDay } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { useMessages } from '../../Context/MessagesContext';
import { useBillingChange } from '../../hooks/data/useBilling';
import { BillingService } from '../../services/billing/BillingService';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Note } from '../status/Notes';
import { replacementWarning, returnFirstWarning } from './billingWording';
import { TestCard } from './TestCard';

function payment(title, send) {
  return ({ price, planName }, standing) => ({
    title,
    warning: standing && returnFirstWarning(piecesToReturn(standing)),
    message: `You’ll pay ${formatMoney(price)} now for the ${planName} plan, and a new month starts today.`,
    action: `Pay ${formatMoney(price)}`,
    isPayment: true,
    send: () => send({ expectedAmount: price }),
    done: 'Your membership is active',
  });
}

const CHANGES = {
  pay: payment('Pay now', BillingService.payNow),
  resume: payment('Resume your membership', BillingService.resume),

  pause: ({ currentPeriodEnd, price, piecesNotSentBack }) => ({
    title: 'Pause your membership?',
    message: `It pauses on ${formatDay(currentPeriodEnd)}, if everything is back or on its way back. Otherwise it renews at ${formatMoney(price)}. Nothing is charged while paused.`,
    warning:
      piecesNotSentBack > 0 &&
      `You have ${counted(piecesNotSentBack, 'piece')} to send back first. We’ll remind you 3 days ahead.`,
    action: 'Schedule pause',
    send: BillingService.pause,
    done: 'Pause scheduled',
  }),

  cancel: (subscription) => ({
    title: 'Cancel your membership?',
    message: hasPaidPeriod(subscription)
      ? `You keep your plan until ${formatDay(subscription.currentPeriodEnd)}, and won’t be charged again. You can undo this until then.`
      : 'It ends now, and you won’t be charged again.',
    warning:
      subscription.piecesNotSentBack > 0 &&
      `You’ll need to send back or buy the ${counted(subscription.piecesNotSentBack, 'piece')} you have.`,
    action: 'Yes, cancel it',
    kind: 'danger',
    send: BillingService.cancel,
    done: 'Cancellation saved',
  }),
};

/** @param name 'pay', 'resume', 'pause' or 'cancel' */
export function MembershipSheet({ name, subscription, onClose }) {
  const { confirm } = useMessages();
  const { standing } = useCloset();
  const [replaced] = useState(() => replacementWarning(subscription));
  const [{ send, done, warning, isPayment, ...wording }] = useState(() =>
    CHANGES[name](subscription, standing),
  );
  const change = useBillingChange(send, {
    onSuccess() {
      onClose();
      confirm(done);
    },
  });

  return (
    <ConfirmSheet {...wording} change={change} onClose={onClose}>
      {replaced && name === 'pause' && (
        <Note tone="warning" icon="calendar-clock-outline" text={replaced} />
      )}
      {warning && <Note tone="warning" icon="keyboard-return" text={warning} />}
      {isPayment && <TestCard />}
    </ConfirmSheet>
  );
}

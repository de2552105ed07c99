import { quoteFor } from '@clothing-rental/rules/billing/quote';
import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { formatMoney } from '@clothing-rental/rules/money';
import { formatDay } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { useBillingChange } from '../../hooks/data/useBilling';
import { useRecord } from '../../hooks/data/useServerData';
import { BillingService } from '../../services/billing/BillingService';
import * as queryKeys from '../../services/queryKeys';
import { Segments } from '../controls/Segments';
import { Column, Fact } from '../layout/Boxes';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Loaded } from '../status/Loaded';
import { Note } from '../status/Notes';
import { RowPlaceholders } from '../status/Placeholders';
import { replacementWarning, returnFirstWarning } from './billingWording';
import { ChargeLines } from './Charges';
import { TestCard } from './TestCard';

const STARTS = { now: 'Upgrade now', renewal: 'Start at renewal' };

function nextBoxText({ nextShipAt, boxThisPeriod, returnFirst }) {
  if (!boxThisPeriod) return formatDay(nextShipAt);
  return returnFirst > 0 ? 'Once pieces are back' : 'Now';
}

function actionText(quote) {
  if (!quote) return 'Confirm';
  if (quote.amount > 0) return `Pay ${formatMoney(quote.amount)}`;
  return quote.kind === 'at_renewal' ? `Switch on ${formatDay(quote.effectiveAt)}` : 'Switch plan';
}

function Quote({ quote, replaced }) {
  const { kind, renewsAt, returnFirst } = quote;
  return (
    <>
      {replaced && <Note tone="warning" icon="calendar-clock-outline" text={replaced} />}
      {kind === 'upgrade' && !quote.boxThisPeriod && (
        <Note
          tone="warning"
          text="You’ve had this month’s box, so upgrading now won’t bring another. Start at renewal to pay nothing today."
        />
      )}
      <ChargeLines lines={quote.lines} total={quote.amount} totalLabel="Total now" />
      <Column gap={8}>
        <Fact label="Starts" value={kind === 'at_renewal' ? formatDay(quote.effectiveAt) : 'Now'} />
        <Fact
          label={`From ${formatDay(renewsAt)}`}
          value={`${formatMoney(quote.renewalAmount)} a month`}
        />
        <Fact label="Next box can ship" value={nextBoxText(quote)} />
      </Column>
      {returnFirst > 0 && <Note icon="keyboard-return" text={returnFirstWarning(returnFirst)} />}
      {quote.amount > 0 && <TestCard />}
    </>
  );
}

function accept({ kind, planId, amount }, when) {
  if (kind === 'subscribe') return BillingService.subscribe(planId, { expectedAmount: amount });
  return BillingService.changePlan(planId, { when, expectedAmount: amount });
}

/** Shows all that choosing `plan` means before the member confirms. Closing it charges nothing. */
export function QuoteSheet({ plan, membership, onClose, onDone }) {
  const [{ subscription, plans }] = useState(membership);
  const { standing } = useCloset();
  const [when, setWhen] = useState('now');
  const isRestart = subscription && !hasPaidPeriod(subscription);
  // A membership that has stopped starts afresh on the plan that she picks, like a new one.
  const fetchQuote = async () =>
    isRestart
      ? quoteFor(
          { subscription: null, plans, now: new Date() },
          { ...subscription, ...standing },
          plan.id,
        )
      : BillingService.getQuote(plan.id, when);
  // The quote is not refetched while it is open, or while a payment's outcome is unknown.
  const query = useRecord(queryKeys.quote(plan.id, when), fetchQuote, {
    gcTime: 0,
    staleTime: Infinity,
  });
  const quote = query.data;
  const change = useBillingChange(() => accept(quote, when), {
    onSuccess: () => onDone(quote),
    onError: (error) => error.status === 409 && query.refetch(),
  });
  const offersRenewal = when === 'renewal' || (quote?.kind === 'upgrade' && !quote.boxThisPeriod);

  return (
    <ConfirmSheet
      title={`${plan.name} plan`}
      action={actionText(quote)}
      disabled={!quote}
      change={change}
      onClose={onClose}
    >
      {offersRenewal && <Segments label="When" options={STARTS} value={when} onChange={setWhen} />}
      <Loaded query={query} placeholder={<RowPlaceholders count={2} />}>
        {() => <Quote quote={quote} replaced={subscription && replacementWarning(subscription)} />}
      </Loaded>
    </ConfirmSheet>
  );
}

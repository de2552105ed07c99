import { formatMoney } from '@clothing-rental/rules/money';
import { counted, formatDay } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useBillingChange } from '../../hooks/data/useBilling';
import { useRecord } from '../../hooks/data/useServerData';
import { BillingService } from '../../services/billing/BillingService';
import { Segments } from '../controls/Segments';
import { Column, Fact } from '../layout/Boxes';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Loaded } from '../status/Loaded';
import { Note } from '../status/Notes';
import { RowPlaceholders } from '../status/Placeholders';
import { ChargeLines } from './Charges';
import { TestCard } from './TestCard';

const STARTS = { now: 'Upgrade now', renewal: 'Start at renewal' };

function nextBoxText({ nextShipAt, boxThisPeriod, returnFirst }) {
  if (!nextShipAt) return 'After you resume';
  if (!boxThisPeriod) return formatDay(nextShipAt);
  return returnFirst > 0 ? 'After your return arrives' : 'Now';
}

function actionText(quote) {
  if (!quote) return 'Confirm';
  if (quote.amount > 0) return `Pay ${formatMoney(quote.amount)}`;
  return quote.kind === 'at_renewal' ? `Switch on ${formatDay(quote.effectiveAt)}` : 'Switch plan';
}

function Quote({ quote }) {
  const { kind, renewsAt, returnFirst } = quote;
  const renewal = renewsAt ? `From ${formatDay(renewsAt)}` : 'When you resume';
  return (
    <>
      {kind === 'upgrade' && !quote.boxThisPeriod && (
        <Note
          tone="warning"
          text="You’ve had this month’s box, so upgrading now won’t bring another. Start at renewal to pay nothing today."
        />
      )}
      <ChargeLines lines={quote.lines} total={quote.amount} totalLabel="Total now" />
      <Column gap={8}>
        <Fact label="Starts" value={kind === 'at_renewal' ? formatDay(quote.effectiveAt) : 'Now'} />
        <Fact label={renewal} value={`${formatMoney(quote.renewalAmount)} a month`} />
        <Fact label="Next box can ship" value={nextBoxText(quote)} />
      </Column>
      {returnFirst > 0 && (
        <Note
          icon="keyboard-return"
          text={`Send back ${counted(returnFirst, 'piece')} before your next box on this plan.`}
        />
      )}
      {quote.amount > 0 && <TestCard />}
    </>
  );
}

function accept({ kind, planId, amount }, when) {
  if (kind === 'subscribe') return BillingService.subscribe(planId, { expectedAmount: amount });
  return BillingService.changePlan(planId, { when, expectedAmount: amount });
}

/** Shows all that choosing `plan` means before she confirms. Closing it charges nothing. */
export function QuoteSheet({ plan, onClose, onDone }) {
  const [when, setWhen] = useState('now');
  // The quote holds still while she reads it, and while a payment's outcome is unknown.
  const query = useRecord(['quote', plan.id, when], () => BillingService.getQuote(plan.id, when), {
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
        {() => <Quote quote={quote} />}
      </Loaded>
    </ConfirmSheet>
  );
}

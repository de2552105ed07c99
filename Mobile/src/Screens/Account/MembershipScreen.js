import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { MembershipSheet } from '../../Components/billing/MembershipSheet';
import { PendingChange } from '../../Components/billing/PendingChange';
import { PlanSummary } from '../../Components/billing/PlanSummary';
import { TestCardPanel } from '../../Components/billing/TestCard';
import { Button } from '../../Components/controls/Button';
import { MenuCard, MenuRow } from '../../Components/controls/MenuRows';
import { Page, Scroll } from '../../Components/layout/Page';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { Note } from '../../Components/status/Notes';
import { useMembership } from '../../hooks/data/useBilling';

function Membership({ subscription, plans, navigation }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { status, pendingStatus } = subscription;
  const isStopped = status === 'paused' || status === 'canceled';

  return (
    <>
      <PendingChange subscription={subscription} plans={plans} />
      <PlanSummary subscription={subscription} plans={plans}>
        {status === 'past_due' && (
          <>
            <Note
              tone="danger"
              text="Your last payment didn’t go through. You can browse and return, but not ship."
            />
            <Button label="Pay now" onPress={() => setOpenSheet('pay')} />
          </>
        )}
        {isStopped && subscription.piecesAtHome > 0 && (
          <Note
            tone="warning"
            icon="keyboard-return"
            text={`Please send back or buy the ${counted(subscription.piecesAtHome, 'piece')} you have, under Shipments.`}
          />
        )}
        {isStopped && <Button label="Resume membership" onPress={() => setOpenSheet('resume')} />}
      </PlanSummary>
      <TestCardPanel />
      <MenuCard>
        <MenuRow
          icon="swap-horizontal"
          title="Change plan"
          onPress={() => navigation.navigate('Plans')}
        />
        <MenuRow
          icon="receipt-text-outline"
          title="Charges"
          onPress={() => navigation.navigate('Charges')}
        />
        {hasPaidPeriod(subscription) && pendingStatus !== 'paused' && (
          <MenuRow icon="pause" title="Pause membership" onPress={() => setOpenSheet('pause')} />
        )}
        {status !== 'canceled' && pendingStatus !== 'canceled' && (
          <MenuRow
            icon="close"
            title="Cancel membership"
            isDestructive
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </MenuCard>
      {openSheet && (
        <MembershipSheet
          name={openSheet}
          subscription={subscription}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function MembershipScreen({ navigation }) {
  const membership = useMembership();
  return (
    <Page title="Membership">
      <Loaded query={membership}>
        {(data) => (
          <Scroll query={membership}>
            {data.subscription ? (
              <Membership {...data} navigation={navigation} />
            ) : (
              <EmptyState
                icon="card-account-details-star-outline"
                message="You don’t have a plan yet."
                action="See plans"
                onPress={() => navigation.navigate('Plans')}
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { formatDay } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { PendingChange } from '../../Components/billing/PendingChange';
import { PlanCard } from '../../Components/billing/PlanCard';
import { QuoteSheet } from '../../Components/billing/QuoteSheet';
import { SimulatedCaption } from '../../Components/billing/TestCard';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { Loaded } from '../../Components/status/Loaded';
import { useMessages } from '../../Context/MessagesContext';
import { useMembership } from '../../hooks/data/useBilling';
import { SkipToHome } from '../../Components/account/SkipToHome';

function offerOf(plan, subscription) {
  if (!subscription) return { action: `Choose ${plan.name}` };
  const isOwnPlan = plan.id === subscription.planId;
  if (!hasPaidPeriod(subscription)) {
    return { mark: isOwnPlan && 'Your last plan', action: `Resume on ${plan.name}` };
  }
  if (isOwnPlan) return { mark: 'Your plan' };
  const isUpgrade = plan.price > subscription.price;
  const action = `${isUpgrade ? 'Upgrade' : 'Switch'} to ${plan.name}`;
  if (plan.id !== subscription.pendingPlanId) return { action };
  return { mark: `From ${formatDay(subscription.currentPeriodEnd)}`, action: isUpgrade && action };
}

export function PlansScreen({ navigation }) {
  const membership = useMembership();
  const { confirm } = useMessages();
  const [chosen, setChosen] = useState(null);

  function finish({ kind, amount }) {
    setChosen(null);
    confirm(kind === 'at_renewal' ? 'Change scheduled' : `You’re on the ${chosen.name} plan`);
    if (amount > 0 && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'ForYou' });
  }

  return (
    <Page title="Plans" actions={!navigation.canGoBack() && <SkipToHome />}>
      <Loaded query={membership}>
        {({ subscription, plans }) => (
          <Scroll query={membership}>
            <Text tone="secondary">
              Every plan covers shipping, dry cleaning and minor wear. Change or cancel any time.
            </Text>
            {subscription && <PendingChange subscription={subscription} plans={plans} />}
            {plans.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                onChoose={() => setChosen(plan)}
                {...offerOf(plan, subscription)}
              />
            ))}
            <SimulatedCaption />
          </Scroll>
        )}
      </Loaded>
      {chosen && (
        <QuoteSheet
          plan={chosen}
          membership={membership.data}
          onClose={() => setChosen(null)}
          onDone={finish}
        />
      )}
    </Page>
  );
}

import { AppearanceChoice, IdentityCard, SignInRows } from '../../Components/account/AccountParts';
import { ServiceRows } from '../../Components/account/ServiceLinks';
import {
  nextBillingFact,
  STATUS_PILLS,
  TEST_CARD_LABELS,
} from '../../Components/billing/billingWording';
import { MenuGroup, MenuRow } from '../../Components/controls/MenuRows';
import { MemberTab } from '../../Components/layout/MemberTab';
import { Scroll } from '../../Components/layout/Page';
import { NotificationToggles } from '../../Components/notifications/NotificationToggles';
import { useMember } from '../../Context/SessionContext';
import { useMembership } from '../../hooks/data/useBilling';

function sizesText({ top = '–', bottom = '–', dress = '–' }) {
  return `Tops ${top}, bottoms ${bottom}, dresses ${dress}`;
}

function planRow(membership) {
  if (!membership) return { title: 'Your plan' };
  const { subscription, plans } = membership;
  if (!subscription) return { title: 'Your plan', subtitle: 'None yet' };
  const { label, value } = nextBillingFact(subscription, plans);
  return {
    title: `${subscription.planName} plan · ${STATUS_PILLS[subscription.status].label}`,
    subtitle: `${label}: ${value}`,
    isDestructive: subscription.status === 'past_due',
  };
}

export function AccountScreen({ navigation }) {
  const { id, sizes, shippingAddress, testCard } = useMember();
  const membership = useMembership();
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <MemberTab title="Account">
      <Scroll query={membership}>
        <IdentityCard />
        <MenuGroup title="Membership">
          <MenuRow
            icon="card-account-details-star-outline"
            {...planRow(membership.data)}
            onPress={open('Membership')}
          />
          {testCard && (
            <MenuRow
              icon="credit-card-outline"
              title="Test card"
              subtitle={`${TEST_CARD_LABELS[testCard]}. Payments are simulated`}
              onPress={open('Membership')}
            />
          )}
          <MenuRow icon="receipt-text-outline" title="Charges" onPress={open('Charges')} />
        </MenuGroup>
        <MenuGroup title="About you">
          <MenuRow
            icon="tape-measure"
            title="Fit profile"
            subtitle={sizes ? sizesText(sizes) : 'Not filled in'}
            onPress={open('FitProfile')}
          />
          <MenuRow
            icon="map-marker-outline"
            title="Shipping address"
            subtitle={shippingAddress?.line1 ?? 'None yet'}
            onPress={open('Address')}
          />
          <MenuRow
            icon="image-multiple-outline"
            title="Your Looks"
            onPress={() => navigation.navigate('AuthorLooks', { authorId: id })}
          />
          <MenuRow
            icon="account-cancel-outline"
            title="Blocked members"
            onPress={open('Blocked')}
          />
        </MenuGroup>
        <NotificationToggles />
        <AppearanceChoice />
        <SignInRows>
          <MenuRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={open('DeleteAccount')}
          />
        </SignInRows>
        <ServiceRows />
      </Scroll>
    </MemberTab>
  );
}

import { AppearanceChoice, IdentityCard, SignInRows } from '../../Components/account/AccountParts';
import { Page, Scroll } from '../../Components/layout/Page';

export function StaffAccountScreen() {
  return (
    <Page title="Account">
      <Scroll>
        <IdentityCard />
        <AppearanceChoice />
        <SignInRows />
      </Scroll>
    </Page>
  );
}

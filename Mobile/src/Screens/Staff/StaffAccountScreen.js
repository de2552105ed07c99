import { AppearanceChoice, IdentityCard, SignOutRow } from '../../Components/account/AccountParts';
import { Page, Scroll } from '../../Components/layout/Page';

export function StaffAccountScreen() {
  return (
    <Page title="Account">
      <Scroll>
        <IdentityCard />
        <AppearanceChoice />
        <SignOutRow />
      </Scroll>
    </Page>
  );
}

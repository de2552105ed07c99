import { AppearanceChoice, IdentityCard, SignInRows } from '../../Components/account/AccountParts';
import { ServiceRows } from '../../Components/account/ServiceLinks';
import { MenuCard, MenuRow } from '../../Components/controls/MenuRows';
import { Page, Scroll } from '../../Components/layout/Page';
import { useMember } from '../../Context/SessionContext';

export function StaffAccountScreen({ navigation }) {
  const { role } = useMember();
  return (
    <Page title="Account">
      <Scroll>
        <IdentityCard />
        {role === 'ops' && (
          <MenuCard>
            <MenuRow
              icon="account-group-outline"
              title="Team"
              onPress={() => navigation.navigate('Team')}
            />
          </MenuCard>
        )}
        <AppearanceChoice />
        <SignInRows />
        <ServiceRows />
      </Scroll>
    </Page>
  );
}

import { Touchable } from '../../Components/controls/Touchable';
import { Column, useCardStyle } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { ColleagueLine } from '../../Components/staff/ColleagueLine';
import { Loaded } from '../../Components/status/Loaded';
import { useTeam } from '../../hooks/data/useStaffData';

export function TeamScreen({ navigation }) {
  const cardStyle = useCardStyle();
  const team = useTeam();

  return (
    <Page title="Team">
      <Loaded query={team}>
        {(staff) => (
          <Scroll query={team}>
            <Column>
              {staff.map((colleague) => (
                <Touchable
                  key={colleague.id}
                  role="link"
                  style={cardStyle}
                  onPress={() => navigation.navigate('Colleague', { staffId: colleague.id })}
                >
                  <ColleagueLine colleague={colleague} />
                </Touchable>
              ))}
            </Column>
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { AccountHistory } from '../../Components/staff/AccountHistory';
import { ColleagueLine } from '../../Components/staff/ColleagueLine';
import { ColleagueTools } from '../../Components/staff/ColleagueTools';
import { EmptyState } from '../../Components/status/EmptyState';
import { Loaded } from '../../Components/status/Loaded';
import { Note } from '../../Components/status/Notes';
import { useMember } from '../../Context/SessionContext';
import { useTeam } from '../../hooks/data/useStaffData';

export function ColleagueScreen({ route }) {
  const { id: ownId } = useMember();
  const team = useTeam();

  function renderColleague(staff) {
    const colleague = staff.find(({ id }) => id === route.params.staffId);
    if (!colleague) {
      return (
        <EmptyState isProblem icon="eye-off-outline" message="We couldn’t find that account." />
      );
    }
    const isManager = staff.some(({ id, manager }) => id === ownId && manager);
    return (
      <Scroll query={team}>
        <Card>
          <ColleagueLine colleague={colleague} />
        </Card>
        {isManager ? (
          <ColleagueTools colleague={colleague} />
        ) : (
          <Note text="Only a manager can change staff accounts." />
        )}
        <AccountHistory memberId={colleague.id} />
      </Scroll>
    );
  }

  return (
    <Page title="Staff account">
      <Loaded query={team}>{renderColleague}</Loaded>
    </Page>
  );
}

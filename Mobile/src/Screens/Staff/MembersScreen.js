import { useState } from 'react';
import { IconButton } from '../../Components/controls/IconButton';
import { SearchBox } from '../../Components/controls/SearchBox';
import { Segments } from '../../Components/controls/Segments';
import { Touchable } from '../../Components/controls/Touchable';
import { useCardStyle } from '../../Components/layout/Boxes';
import { Page, Toolbar } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { MemberLine } from '../../Components/staff/MemberLine';
import { EmptyState } from '../../Components/status/EmptyState';
import { useStaffSearch, useWorkCounts } from '../../hooks/data/useStaffData';
import { staffApi } from '../../services/api/staff';

export function MembersScreen({ navigation }) {
  const cardStyle = useCardStyle();
  const overdueCount = useWorkCounts().data?.overdue ?? '';
  const [view, setView] = useState('all');
  const overdue = view === 'overdue';
  const { list, params, searchBox } = useStaffSearch('members', staffApi.members, () => ({
    overdue,
  }));
  const announce = () => navigation.navigate('Announce');

  function showEveryone() {
    searchBox.onChange('');
    setView('all');
  }

  return (
    <Page
      title="Members"
      actions={
        <IconButton
          icon="bullhorn-outline"
          tone="onHeader"
          label="Send an update"
          onPress={announce}
        />
      }
    >
      <Toolbar>
        <SearchBox label="Name or email" {...searchBox} />
        <Segments
          label="Show"
          options={{ all: 'Everyone', overdue: `Overdue ${overdueCount}` }}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      <PagedList
        list={list}
        topKey={`${view} ${params.q}`}
        renderRow={(member) => (
          <Touchable
            role="link"
            style={cardStyle}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          >
            <MemberLine member={member} />
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            message={
              overdue
                ? 'Nobody here has pieces out without a paid plan.'
                : 'No member matches that.'
            }
            action="Show everyone"
            onPress={showEveryone}
          />
        }
      />
    </Page>
  );
}

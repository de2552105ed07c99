import { ItemLine } from '../../Components/catalog/ItemLine';
import { LookCard } from '../../Components/feed/LookCard';
import { LookThread } from '../../Components/feed/LookThread';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { EmptyState } from '../../Components/status/EmptyState';
import { usePages } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';

export function StaffFeedScreen() {
  const list = usePages(['looks', {}], feedApi.looks(), 'looks');
  return (
    <Page title="Feed">
      <PagedList
        list={list}
        renderRow={(look) => <LookCard look={look} />}
        empty={
          <EmptyState
            icon="image-multiple-outline"
            message="No member has posted a Look yet."
            action="Look again"
            onPress={list.refetch}
          />
        }
      />
    </Page>
  );
}

export function StaffLookScreen({ route }) {
  return <LookThread lookId={route.params.lookId} TaggedItem={ItemLine} />;
}

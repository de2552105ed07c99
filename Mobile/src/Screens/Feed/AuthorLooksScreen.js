import { LookList } from '../../Components/feed/LookList';
import { Page } from '../../Components/layout/Page';
import { useMember } from '../../Context/SessionContext';
import { useLooks } from '../../hooks/data/useFeed';

export function AuthorLooksScreen({ route }) {
  const { authorId } = route.params;
  const isOwnPage = useMember().id === authorId;
  const list = useLooks({ authorId });
  const author = list.rows[0]?.author;

  return (
    <Page title={isOwnPage ? 'Your Looks' : (author?.displayName ?? 'Looks')}>
      <LookList
        list={list}
        emptyMessage={isOwnPage ? 'You haven’t posted a Look yet.' : 'She has no Looks to show.'}
      />
    </Page>
  );
}

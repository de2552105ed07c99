import { Feed } from '../../Components/feed/Feed';
import { Page } from '../../Components/layout/Page';

export function StaffFeedScreen() {
  return (
    <Page title="Feed">
      <Feed views={['newest', 'trending']} />
    </Page>
  );
}

import { Page } from '../Components/layout/Page';
import { EmptyState } from '../Components/status/EmptyState';

/** What the web build shows at an address that none of the user's role's screens has. */
export function NotFoundScreen({ navigation }) {
  return (
    <Page title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        message="There is nothing at this address."
        action="Go to the start"
        onPress={() => navigation.popTo('Tabs')}
      />
    </Page>
  );
}

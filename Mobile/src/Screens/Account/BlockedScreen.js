import { Avatar } from '../../Components/account/Avatar';
import { Button } from '../../Components/controls/Button';
import { Card, Column, Row } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { EmptyState } from '../../Components/status/EmptyState';
import { useMessages } from '../../Context/MessagesContext';
import { useChange, usePages } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import * as queryKeys from '../../services/queryKeys';

export function BlockedScreen({ navigation }) {
  const { showError } = useMessages();
  const unblock = useChange(feedApi.unblock, {
    refreshes: queryKeys.afterUnblock,
    onError: showError,
  });

  const renderRow = ({ id, displayName, avatarUrl }) => (
    <Card>
      <Row>
        <Avatar person={{ displayName, avatarUrl }} />
        <Column grow>
          <Text>{displayName}</Text>
        </Column>
        <Button
          kind="secondary"
          small
          label="Unblock"
          fullLabel={`Unblock ${displayName}`}
          onPress={() => unblock.mutate(id)}
        />
      </Row>
    </Card>
  );

  return (
    <Page title="Blocked members">
      <PagedList
        list={usePages(queryKeys.blocked(), feedApi.blocked, 'members')}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="account-heart-outline"
            message="You haven’t blocked anyone."
            action="Go to the feed"
            onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })}
          />
        }
      />
    </Page>
  );
}

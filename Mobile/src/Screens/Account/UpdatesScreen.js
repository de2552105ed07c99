import { IconButton } from '../../Components/controls/IconButton';
import { Touchable } from '../../Components/controls/Touchable';
import { useCardStyle } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { PushInvitation } from '../../Components/notifications/PushInvitation';
import { UpdateSummary } from '../../Components/notifications/UpdateSummary';
import { EmptyState } from '../../Components/status/EmptyState';
import { useColors } from '../../Context/AppearanceContext';
import { useMessages } from '../../Context/MessagesContext';
import { useUpdates } from '../../Context/UpdatesContext';
import { useMarkRead } from '../../hooks/data/useMarkRead';
import { useOpenUpdate } from '../../hooks/useOpenUpdate';
import { usePages } from '../../hooks/data/useServerData';
import { updatesApi } from '../../services/api/updates';
import * as queryKeys from '../../services/queryKeys';
import { formatAge } from '../../services/timeFormats';

function UpdateRow({ update }) {
  const openUpdate = useOpenUpdate();
  const { infoFill } = useColors();
  const isUnread = !update.readAt;
  return (
    <Touchable
      onPress={() => openUpdate(update)}
      style={[useCardStyle(), isUnread && { backgroundColor: infoFill }]}
    >
      <UpdateSummary update={update}>
        <Text variant={isUnread ? 'tag' : 'caption'} tone={isUnread ? 'info' : 'secondary'}>
          {isUnread ? `New · ${formatAge(update.createdAt)}` : formatAge(update.createdAt)}
        </Text>
      </UpdateSummary>
    </Touchable>
  );
}

export function UpdatesScreen({ navigation }) {
  const { unread, push } = useUpdates();
  const { showError } = useMessages();
  const list = usePages(queryKeys.updates(), updatesApi.list, 'notifications');
  const markAll = useMarkRead(() => updatesApi.markAllRead(list.rows[0].id), {
    onError: showError,
  });
  const canMarkAll = unread > 0 && list.rows.length > 0;

  return (
    <Page
      title="Updates"
      actions={
        canMarkAll && (
          <IconButton
            icon="check-all"
            tone="onHeader"
            label="Mark all read"
            onPress={() => markAll.mutate()}
          />
        )
      }
    >
      <PagedList
        list={list}
        header={
          push.status === 'undecided' && (
            <PushInvitation reason="See updates as they happen, wherever you are in the app." />
          )
        }
        renderRow={(update) => <UpdateRow update={update} />}
        empty={
          <EmptyState
            icon="bell-outline"
            message="News about your boxes, Looks and plan will collect here."
            action="Choose what you hear"
            onPress={() => navigation.popTo('Tabs', { screen: 'Account' })}
          />
        }
      />
    </Page>
  );
}

import { mayPostToFeed } from '@clothing-rental/rules/feed';

import { IconButton } from '../../Components/controls/IconButton';
import { ViewSwitch } from '../../Components/controls/ViewSwitch';
import { LookCard } from '../../Components/feed/LookCard';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { UpdatesBell } from '../../Components/notifications/UpdatesBell';
import { EmptyState } from '../../Components/status/EmptyState';
import { Note } from '../../Components/status/Notes';
import { useCloset } from '../../Context/ClosetContext';
import { usePages } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';

const VIEWS = { all: 'Everyone', mySize: 'My size' };

const EMPTY_MESSAGES = {
  all: 'No Looks yet. Be the first to share what you’re wearing.',
  mySize: 'Nobody in your dress size is asking for fit feedback right now.',
};

export function FeedScreen({ navigation, route }) {
  const subscription = useCloset().standing?.subscription;
  // Posting replaces the params, which brings her back to the top of everyone's Looks.
  const view = route.params?.view === 'mySize' ? 'mySize' : 'all';
  const filter = { mySize: view === 'mySize' };
  const list = usePages(['looks', filter], feedApi.looks(filter), 'looks');
  const mayPost = mayPostToFeed(subscription);
  const newLook = () => navigation.navigate('NewLook');

  const actions = (
    <>
      {mayPost && (
        <IconButton icon="camera-plus-outline" tone="onHeader" label="New Look" onPress={newLook} />
      )}
      <UpdatesBell />
    </>
  );

  if (list.error?.status === 403) {
    return (
      <Page title="Feed" actions={actions}>
        <EmptyState
          icon="lock-outline"
          message={list.error.message}
          action="See plans"
          onPress={() => navigation.navigate('Plans')}
        />
      </Page>
    );
  }

  const isReadOnly = subscription && !mayPost;
  return (
    <Page title="Feed" actions={actions}>
      <ViewSwitch
        options={VIEWS}
        value={view}
        onChange={(next) => navigation.setParams({ view: next })}
      />
      <PagedList
        list={list}
        topKey={`${view} ${route.params?.postedAt}`}
        header={
          isReadOnly && (
            <Note text="You can still look around. Restart your membership to post and comment." />
          )
        }
        renderRow={(look) => <LookCard look={look} />}
        empty={
          <EmptyState
            icon="image-multiple-outline"
            message={EMPTY_MESSAGES[view]}
            action={mayPost && 'Post a Look'}
            onPress={newLook}
          />
        }
      />
    </Page>
  );
}

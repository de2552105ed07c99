import { useNavigation, useRoute } from '@react-navigation/native';
import { useLooks } from '../../hooks/data/useFeed';
import { ViewSwitch } from '../controls/ViewSwitch';
import { LookList } from './LookList';

const NO_LOOKS = 'No Looks have been shared yet.';

const VIEWS = {
  newest: { label: 'Newest', filter: { sort: 'newest' }, emptyMessage: NO_LOOKS },
  trending: { label: 'Trending', filter: { sort: 'trending' }, emptyMessage: NO_LOOKS },
  mySize: {
    label: 'My size',
    filter: { mySize: true },
    emptyMessage: 'Nobody in your dress size is asking for fit feedback right now.',
  },
};

/** @param views the names of those to offer, the first being the default */
export function Feed({ views, header }) {
  const navigation = useNavigation();
  // Posting replaces the params, which brings her back to the top of the newest Looks.
  const { params } = useRoute();
  const view = views.includes(params?.view) ? params.view : views[0];
  const list = useLooks(VIEWS[view].filter);

  return (
    <>
      {list.error?.status !== 403 && (
        <ViewSwitch
          options={Object.fromEntries(views.map((name) => [name, VIEWS[name].label]))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      )}
      <LookList
        list={list}
        header={list.data && header}
        topKey={`${view} ${params?.postedAt}`}
        emptyMessage={VIEWS[view].emptyMessage}
      />
    </>
  );
}

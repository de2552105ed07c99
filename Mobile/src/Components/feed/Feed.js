import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLooks } from '../../hooks/data/useFeed';
import * as queryKeys from '../../services/queryKeys';
import { ViewSwitch } from '../controls/ViewSwitch';
import { LookList } from './LookList';

const NO_LOOKS = 'No Looks have been shared yet.';

// New Looks would shift the list on the way back from one. A tab press or a pull loads them.
const STABLE_ORDER = { staleTime: 5 * 60 * 1000 };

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
  const client = useQueryClient();
  // Posting replaces the params, which returns to the top of the newest Looks.
  const { params } = useRoute();
  const view = views.includes(params?.view) ? params.view : views[0];
  const list = useLooks(VIEWS[view].filter, STABLE_ORDER);
  const { refetch } = list;
  useEffect(() => navigation.addListener('tabPress', () => refetch()), [navigation, refetch]);

  function show(next) {
    client.invalidateQueries({ queryKey: queryKeys.looks(), refetchType: 'none' });
    navigation.setParams({ view: next });
  }

  return (
    <>
      {list.error?.status !== 403 && (
        <ViewSwitch
          options={Object.fromEntries(views.map((name) => [name, VIEWS[name].label]))}
          value={view}
          onChange={show}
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

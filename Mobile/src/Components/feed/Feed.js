import { useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLooks } from '../../hooks/data/useFeed';
import * as queryKeys from '../../services/queryKeys';
import { ViewSwitch } from '../controls/ViewSwitch';
import { LookList } from './LookList';

const NO_LOOKS = 'No Looks have been shared yet.';

// New Looks would move her place as she comes back from one. Its tab or a pull brings them.
const HOLDS_STILL = { staleTime: 5 * 60 * 1000 };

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
  // Posting replaces the params, which brings her back to the top of the newest Looks.
  const { params } = useRoute();
  const view = views.includes(params?.view) ? params.view : views[0];
  const list = useLooks(VIEWS[view].filter, HOLDS_STILL);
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

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, QueryClient } from '@tanstack/react-query';
import { isOutcomeUnknown } from './api/client';
import * as queryKeys from './queryKeys';

const MUTATION_KEPT_MS = 500;

function asStored(query, pageCount) {
  const { data } = query.state;
  const trimmed = pageCount
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
  // A failed refresh does not make the last good data any less useful.
  const settled = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, promise: undefined, state: { ...query.state, ...settled, data: trimmed } };
}

function serialize(client) {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = queryKeys.keptOffline.flatMap((kept) =>
    newestFirst
      .filter((query) => partialMatchKey(query.queryKey, kept.kind()))
      .slice(0, kept.queries)
      .map((query) => asStored(query, kept.pages)),
  );
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** One account's server data, in memory and on the device. */
export function createAccountCache(memberId) {
  const key = `cache:${memberId}`;
  let isDiscarded = false;

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // Whatever leaves memory also leaves the offline copy.
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && isOutcomeUnknown(error),
      },
      // A change is tried at once and shows its error. Only closet edits wait for the network.
      mutations: { networkMode: 'always', gcTime: MUTATION_KEPT_MS },
    },
  });

  const persister = createAsyncStoragePersister({
    key,
    serialize,
    throttleTime: 500,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // A throttled write can come after sign-out.
      setItem: async (...entry) => isDiscarded || AsyncStorage.setItem(...entry),
    },
  });

  return {
    client,
    persistOptions: {
      persister,
      maxAge: Infinity,
      dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
    },
    /** What comes back from the device is shown at once, and then fetched again. */
    markStale: () => client.invalidateQueries({ refetchType: 'none' }),
    async discard() {
      isDiscarded = true;
      await AsyncStorage.removeItem(key);
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { pagedQuery } from '../../services/pagedQuery';
import { invalidate, untilDoneOrOffline } from '../../services/refreshing';
import { useOnline } from '../useOnline';

/* A covered screen does not fetch. Its data is refreshed on the way back. */

export function useRecord(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused(), ...options });
}

export const idOf = (row) => row.id ?? row.itemId;

/**
 * A paged list, with its `rows` joined and repeated ids dropped.
 * @param field the name of the list in each reply
 */
export function usePages(queryKey, fetchPage, field, options) {
  const query = useInfiniteQuery({
    ...pagedQuery(queryKey, fetchPage),
    subscribed: useIsFocused(),
    ...options,
  });
  const { data, error, failureReason, fetchStatus, refetch, hasNextPage, isFetchingNextPage } =
    query;

  const rows = useMemo(() => {
    const all = data?.pages.flatMap((page) => page[field]) ?? [];
    return [...new Map(all.map((row) => [idOf(row), row])).values()];
  }, [data, field]);

  return {
    data,
    error,
    failureReason,
    fetchStatus,
    refetch,
    rows,
    firstPage: data?.pages[0],
    hasNextPage,
    isFetchingNextPage,
    loadMore: () => hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** The same for a search, which shows its last results until the next arrive. */
export function useSearchPages(queryKey, fetchPage, field, options) {
  // Offline, the last search's results would pass for this one's.
  const placeholderData = useOnline() ? keepPreviousData : undefined;
  return usePages(queryKey, fetchPage, field, { placeholderData, ...options });
}

/**
 * A change on the server. `refreshes`, a list from queryKeys.js, is fetched again even if it fails,
 * since a failure often means that the data has changed.
 */
export function useChange(mutationFn, { mutationKey, refreshes = [], onSuccess, onError } = {}) {
  const client = useQueryClient();
  const refresh = () => invalidate(client, refreshes);

  return useMutation({
    mutationKey,
    mutationFn,
    async onSuccess(result, input) {
      await untilDoneOrOffline(refresh());
      onSuccess?.(result, input);
    },
    onError(error, input) {
      refresh();
      onError?.(error, input);
    },
  });
}

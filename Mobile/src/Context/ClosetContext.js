import { applyClosetEdit, isClosetEdit } from '@clothing-rental/rules/closet';
import { shipGate } from '@clothing-rental/rules/shipGate';
import { onlineManager, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { createStore, useStore } from 'zustand';
import { catalogApi } from '../services/api/catalog';
import { closetApi } from '../services/api/closet';
import { shipmentsApi } from '../services/api/shipments';
import { EditQueue } from '../services/editQueue';
import { showLatestStock } from '../services/latestStock';
import { pagedQuery } from '../services/pagedQuery';
import { acceptIntoCache, entriesWith, favoriteIdsWith } from '../services/pendingEdits';
import * as queryKeys from '../services/queryKeys';
import { invalidate } from '../services/refreshing';
import { rememberRemoved } from '../services/removedItems';
import { useMessages } from './MessagesContext';
import { useMember } from './SessionContext';

const ClosetContext = createContext(null);
const StoreContext = createContext(null);

const NONE = [];

function useEditQueue() {
  const member = useMember();
  const client = useQueryClient();
  const { showError } = useMessages();
  const [queue] = useState(() => new EditQueue(member.id));

  useEffect(() => {
    queue.start({
      onAccepted: (edit) => acceptIntoCache(client, edit),
      onRefused(edit, error) {
        const subject = edit.item?.name ?? 'your closet';
        showError({ message: `We couldn’t save your change to ${subject}. ${error.message}` });
      },
      onStuck() {
        showError({
          message:
            'We can’t save your closet right now. Your changes are kept, and we’ll keep trying.',
        });
      },
      onEmptied: () => invalidate(client, queryKeys.afterQueuedEdits),
    });
    const stopWatching = onlineManager.subscribe((isOnline) => isOnline && queue.send());
    return () => {
      stopWatching();
      queue.stop();
    };
  }, [queue, client, showError]);

  return [queue, useStore(queue.store, ({ edits }) => edits)];
}

/**
 * A function that makes an edit, unless the closet's rules refuse it, and returns whether it did.
 */
function useEdit(queue) {
  const client = useQueryClient();
  const { showError } = useMessages();

  return useCallback(
    (change) => {
      // Not the rendered entries, which lack the first half of a swap.
      const saved = client.getQueryData(queryKeys.closet())?.entries ?? [];
      try {
        if (isClosetEdit(change)) applyClosetEdit(entriesWith(saved, queue.pending()), change);
      } catch (refusal) {
        showError(refusal);
        return false;
      }
      if (['remove', 'toFavorites'].includes(change.type)) rememberRemoved(client, change.itemIds);
      queue.add(change).catch(() => showError({ message: 'This device is out of storage.' }));
      return true;
    },
    [client, queue, showError],
  );
}

/** A member's closet and favorites: the server's data with unsent edits applied. */
export function ClosetProvider({ children }) {
  const [queue, edits] = useEditQueue();
  const edit = useEdit(queue);
  const query = useQuery({ queryKey: queryKeys.closet(), queryFn: closetApi.read });
  const savedIds = useQuery({
    queryKey: queryKeys.favoriteIds(),
    queryFn: catalogApi.favoriteIds,
  }).data;
  const pieces =
    useQuery({ queryKey: queryKeys.heldPieces(), queryFn: shipmentsApi.heldPieces }).data ?? NONE;
  // Kept loaded so that Favorites opens offline even if the member has not looked at it lately.
  useInfiniteQuery({
    ...pagedQuery(queryKeys.favorites(), catalogApi.favorites),
    notifyOnChangeProps: [],
  });
  const { data, error, fetchStatus, refetch } = query;

  const client = useQueryClient();
  useEffect(() => {
    // What comes back from the device's storage may be older than the lists.
    if (query.isFetchedAfterMount && data)
      showLatestStock(
        client,
        data.entries.map((entry) => entry.item),
      );
  }, [client, data, query.isFetchedAfterMount]);

  const entries = useMemo(() => entriesWith(data?.entries ?? [], edits), [data, edits]);
  const closet = useMemo(
    () => ({
      query: { data, error, fetchStatus, refetch },
      entries,
      pieces,
      standing: data?.standing,
      gate: data && shipGate(data.standing, entries),
      favoriteIds: new Set(favoriteIdsWith(savedIds ?? [], edits)),
      edits,
      edit,
    }),
    [data, error, fetchStatus, refetch, entries, pieces, savedIds, edits, edit],
  );

  const [store] = useState(() => createStore(() => closet));
  useLayoutEffect(() => store.setState(closet, true), [store, closet]);

  return (
    <StoreContext value={store}>
      <ClosetContext value={closet}>{children}</ClosetContext>
    </StoreContext>
  );
}

export const useCloset = () => use(ClosetContext);

/** For what is on screen many times: it renders again only when `select(closet)` changes. */
export function useClosetPart(select) {
  return useStore(use(StoreContext), select);
}

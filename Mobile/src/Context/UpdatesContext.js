import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { updatesApi } from '../services/api/updates';
import { markRankingStale } from '../services/latestStock';
import { PushService } from '../services/push/PushService';
import * as queryKeys from '../services/queryKeys';
import { refetchLatest, invalidate } from '../services/refreshing';
import { useLiveTopic } from './LiveContext';
import { useSession } from './SessionContext';
import { usePushPermission } from './usePushPermission';

const UpdatesContext = createContext(null);

/** With `goneIds`: those that had arrived before this request, and are no longer among the latest. */
async function fetchLatest(seenIds) {
  const arrivedIds = [...seenIds];
  const latest = await updatesApi.latest();
  const listedIds = latest.notifications.map(({ id }) => id);
  return { ...latest, goneIds: arrivedIds.filter((id) => !listedIds.includes(id)) };
}

/** Each notification reaches PushService once, whether the socket or a catch-up brings it first. */
function useArrivals(latest, seenIds) {
  const client = useQueryClient();
  const hasLoaded = useRef(false);

  const arrive = useMemo(
    () => (notification) => {
      if (seenIds.has(notification.id)) return;
      seenIds.add(notification.id);
      if (!notification.readAt) PushService.emit(notification);
      invalidate(client, queryKeys.afterNotification);
      if (queryKeys.notificationsOfStockChange.includes(notification.kind))
        markRankingStale(client);
    },
    [client, seenIds],
  );

  useEffect(() => {
    if (!latest) return;
    const oldestFirst = [...latest.notifications].reverse();
    // What came while the app was closed is for the list, not for banners.
    oldestFirst.forEach(hasLoaded.current ? arrive : ({ id }) => seenIds.add(id));
    hasLoaded.current = true;
  }, [latest, arrive, seenIds]);

  return arrive;
}

export function UpdatesProvider({ children }) {
  const { member, refreshMember } = useSession();
  const client = useQueryClient();
  const push = usePushPermission();
  const [seenIds] = useState(() => new Set());
  const { data: latest } = useQuery({
    queryKey: queryKeys.latestUpdates(),
    queryFn: () => fetchLatest(seenIds),
  });
  const arrive = useArrivals(latest, seenIds);

  useLiveTopic(`member:${member.id}`, {
    onMessage({ type, subject, notification }) {
      if (type === 'push') arrive(notification);
      if (type !== 'changed') return;
      if (subject === 'member') refreshMember();
      if (['updates', 'feed'].includes(subject)) refetchLatest(client, queryKeys.latestUpdates());
      invalidate(client, queryKeys.afterChangedEvent[subject] ?? []);
    },
    catchUp() {
      refetchLatest(client, queryKeys.latestUpdates());
      invalidate(client, queryKeys.afterChangedEvent.updates);
      refreshMember();
    },
  });

  const updates = useMemo(() => {
    const { unread = 0, notifications = [], goneIds = [] } = latest ?? {};
    return { unread, latestUnread: notifications.filter(({ readAt }) => !readAt), goneIds, push };
  }, [latest, push]);
  return <UpdatesContext value={updates}>{children}</UpdatesContext>;
}

export const useUpdates = () => use(UpdatesContext);

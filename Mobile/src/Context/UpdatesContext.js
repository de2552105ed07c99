import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { usePushPermission } from '../hooks/usePushPermission';
import { updatesApi } from '../services/api/updates';
import { PushService } from '../services/push/PushService';
import { fetchAfresh } from '../services/refreshing';
import { useLiveTopic } from './LiveContext';
import { useSession } from './SessionContext';

const LATEST = ['latestUpdates'];

// What an update may be about.
const SUBJECTS = [
  'updates',
  'closet',
  'shipments',
  'shipment',
  'subscription',
  'charges',
  'item',
  'picks',
  'unreviewedItems',
];

const UpdatesContext = createContext(null);

/** Each notification reaches PushService once, whether the socket or a catch-up brings it first. */
function useArrivals(latest) {
  const client = useQueryClient();
  const [seenIds] = useState(() => new Set());
  const hasLoaded = useRef(false);

  const arrive = useMemo(
    () => (notification) => {
      if (seenIds.has(notification.id)) return;
      seenIds.add(notification.id);
      if (!notification.readAt) PushService.emit(notification);
      for (const key of SUBJECTS) client.invalidateQueries({ queryKey: [key] });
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
  const { data: latest } = useQuery({ queryKey: LATEST, queryFn: updatesApi.latest });
  const arrive = useArrivals(latest);

  useLiveTopic(`member:${member.id}`, {
    onMessage({ type, subject, notification }) {
      if (type === 'push') arrive(notification);
      if (type === 'changed' && subject === 'member') refreshMember();
      if (type === 'changed' && subject === 'updates') {
        fetchAfresh(client, LATEST);
        client.invalidateQueries({ queryKey: ['updates'] });
      }
    },
    catchUp() {
      fetchAfresh(client, LATEST);
      refreshMember();
    },
  });

  const updates = useMemo(() => {
    const { unread = 0, notifications = [] } = latest ?? {};
    const unreadMessages = notifications.filter(
      ({ kind, readAt }) => kind === 'stylist_message' && !readAt,
    );
    return { unread, unreadMessages, push };
  }, [latest, push]);
  return <UpdatesContext value={updates}>{children}</UpdatesContext>;
}

export const useUpdates = () => use(UpdatesContext);

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';
import { updatesApi } from '../services/api/updates';
import { rankAgainLater } from '../services/latestStock';
import { PushService } from '../services/push/PushService';
import { fetchAfresh } from '../services/refreshing';
import { useLiveTopic } from './LiveContext';
import { useSession } from './SessionContext';
import { usePushPermission } from './usePushPermission';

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
  'heldPieces',
  'unreviewedItems',
];

// What a block or a report may hide.
const POSTS = ['looks', 'look', 'comments', 'reviews', 'blocked'];

const KINDS_THAT_MOVE_STOCK = ['box_ready', 'closet_back_in_stock', 'preview_live'];

function refreshSubjects(client, subjects = SUBJECTS) {
  for (const key of subjects) client.invalidateQueries({ queryKey: [key] });
}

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
      refreshSubjects(client);
      if (KINDS_THAT_MOVE_STOCK.includes(notification.kind)) rankAgainLater(client);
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
      // These come in place of a notice that she has turned off.
      if (type === 'changed' && ['shipments', 'stylist'].includes(subject)) refreshSubjects(client);
      if (type === 'changed' && subject === 'feed') refreshSubjects(client, POSTS);
      if (type === 'changed' && ['updates', 'feed'].includes(subject)) {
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
    return { unread, latestUnread: notifications.filter(({ readAt }) => !readAt), push };
  }, [latest, push]);
  return <UpdatesContext value={updates}>{children}</UpdatesContext>;
}

export const useUpdates = () => use(UpdatesContext);

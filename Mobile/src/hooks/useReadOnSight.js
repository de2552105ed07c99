import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUpdates } from '../Context/UpdatesContext';
import { updatesApi } from '../services/api/updates';
import { useMarkRead } from './data/useMarkRead';

/** Seeing an update's subject is reading it. `isAboutThis` picks the updates of this screen. */
export function useReadOnSight(isAboutThis) {
  const isFocused = useIsFocused();
  const unreadId = useUpdates().latestUnread.find(isAboutThis)?.id;
  const { mutate: markRead } = useMarkRead(updatesApi.markRead);

  useEffect(() => {
    if (isFocused && unreadId) markRead(unreadId);
  }, [isFocused, unreadId, markRead]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUpdates } from '../Context/UpdatesContext';
import { updatesApi } from '../services/api/updates';
import { useMarkRead } from './data/useMarkRead';

/**
 * Marks an update read when its subject is shown. `isAboutThis` picks the updates of this screen.
 */
export function useMarkReadOnView(isAboutThis) {
  const isFocused = useIsFocused();
  const unreadId = useUpdates().latestUnread.find(isAboutThis)?.id;
  const { mutate: markRead } = useMarkRead(updatesApi.markRead);

  useEffect(() => {
    if (isFocused && unreadId) markRead(unreadId);
  }, [isFocused, unreadId, markRead]);
}

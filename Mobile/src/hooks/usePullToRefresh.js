import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useColors } from '../Context/AppearanceContext';
import { probeServer } from '../services/connection';
import { untilDoneOrOffline } from '../services/refreshing';

/** The `refreshControl` for a query's list. Browsers have none. */
export function usePullToRefresh(query) {
  const { accent } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query || Platform.OS === 'web') return undefined;

  async function refresh() {
    setIsRefreshing(true);
    if (onlineManager.isOnline()) await untilDoneOrOffline(query.refetch());
    else probeServer();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
}

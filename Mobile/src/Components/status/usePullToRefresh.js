import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { probeServer } from '../../services/connection';

/** The `refreshControl` for a query's list. Browsers have none. */
export function usePullToRefresh(query) {
  const { accent } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query || Platform.OS === 'web') return undefined;

  async function refresh() {
    setIsRefreshing(true);
    // Offline, a refetch would wait for the network and leave the spinner turning.
    await (onlineManager.isOnline() ? query.refetch() : probeServer());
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

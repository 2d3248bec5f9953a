import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors } from '../../../theme';

/** Returns a `refreshControl` that spins for a pull only, never for a background refetch. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      // Offline, a refetch is paused and its promise stays pending.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useColors } from '../../styles/theme';

/** Returns a RefreshControl for `query` that spins for a pull only, not for background refetches. */
export const useRefreshControl = (query) => {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) return undefined;

  const refreshQuery = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQuery}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
};

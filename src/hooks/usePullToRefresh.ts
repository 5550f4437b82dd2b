import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';
import { useIsOnline } from './useIsOnline';

/**
 * Returns the props of a `RefreshControl`. Its spinner follows the gesture alone: on iOS, showing
 * it for a background refresh would shift the list.
 */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    // Offline, a query waits for the connection, and the spinner must not wait with it.
    refreshing: isRefreshing && isOnline,
    onRefresh: refreshList,
    tintColor: colors.secondaryText,
    colors: [colors.accentColor],
    progressBackgroundColor: colors.cardFill,
  };
}

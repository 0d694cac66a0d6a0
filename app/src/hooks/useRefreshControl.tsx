import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showErrorToast } from '../services/toasts';
import { colors } from '../theme';
import { useIsOnline } from './useIsOnline';

/** Returns a pull-to-refresh control that refetches every visible query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  // A refetch that loses the connection is paused, not rejected, so the spinner also depends on this.
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries(): void {
    setIsRefreshing(true);
    queryClient
      .invalidateQueries({}, { throwOnError: true })
      .catch(showErrorToast)
      .finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

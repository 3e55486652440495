import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useConnectivity } from './useConnectivity';

/** Pull to refresh. The spinner shows only for a pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  /** The height of whatever covers the top of the scroll view, such as the status bar. */
  topOffset = 0
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppearance();
  const { isOffline } = useConnectivity();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressViewOffset={topOffset}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

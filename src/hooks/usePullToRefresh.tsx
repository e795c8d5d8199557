import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {useAppTheme} from '../context/ThemeContext';
import {useIsOnline} from './useIsOnline';

/** A `refreshControl` that spins for a pull only, not for background refetches. */
export const usePullToRefresh = (
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined => {
  const {colors} = useAppTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
};

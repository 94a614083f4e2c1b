import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

/**
 * A themed `refreshControl` that spins from the user's pull until `onRefresh` settles. `topOffset`
 * moves the spinner down, for a scroll view that extends under the status bar.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topOffset}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}

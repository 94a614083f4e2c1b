import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { useBottomClearance } from '@/components/ui/bottomClearance';
import { useScreenStyles } from '@/components/ui/screenStyles';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { spacing } from '@/theme/tokens';

interface ScreenScrollProps {
  /** The distance between children. */
  gap?: number;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling body of a Screen or TabScreen, with gutters and bottom clearance. */
export function ScreenScroll({
  gap = spacing.sectionGap,
  onRefresh,
  ref,
  children,
}: ScreenScrollProps): ReactElement {
  const styles = useScreenStyles();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      // A keyboard can then scroll content that has no control.
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { gap, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

const MIN_BOTTOM_OFFSET = 14;

/** What lies at the bottom of the current screen or sheet. The layout primitives provide it. */
export const BottomEdgeContext = createContext<'safeArea' | 'tabBar' | 'footer'>('safeArea');

/** The distance from the bottom of the window to the tab bar or to a footer's content. */
export function useBottomOffset(): number {
  return Math.max(MIN_BOTTOM_OFFSET, useSafeAreaInsets().bottom);
}

/** The bottom padding that keeps scrolled content clear of the tab bar and the home indicator. */
export function useBottomClearance(): number {
  const bottomOffset = useBottomOffset();
  const coveredHeights = { safeArea: bottomOffset, tabBar: bottomOffset + sizes.tabBar, footer: 0 };
  return coveredHeights[use(BottomEdgeContext)] + spacing.xl;
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomOffset } from '@/components/ui/bottomClearance';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

/** The bar that screens put around their `footer`. Its children stack vertically. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomOffset();
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));

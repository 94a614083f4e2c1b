import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Rail } from '@/components/ui/Rail';
import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  /** Scrolls horizontally, as a Rail, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactElement {
  if (isScrollable) return <Rail gap={spacing.sm}>{children}</Rail>;
  return <View style={styles.wrappingRow}>{children}</View>;
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

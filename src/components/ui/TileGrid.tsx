import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

/** Two columns of tiles, for a screen that scrolls by itself. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={styles.cell}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.cardGap / 2 },
  cell: { width: '50%', padding: spacing.cardGap / 2 },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

interface Stat {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Two to four figures side by side, each optionally a button. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} />
      ))}
    </View>
  );
}

function StatCell({ label, value, onPress }: Stat): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <Text variant="numeric" align="center">
        {value}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable feedback="fade" onPress={() => onPress()} style={styles.cell}>
      {content}
    </Pressable>
  ) : (
    <View accessible style={styles.cell}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  cell: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
}));

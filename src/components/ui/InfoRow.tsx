import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface InfoRowProps {
  label: string;
  value: string;
  icon?: IconComponent;
}

/** A label and its value, which moves to a second line when both do not fit. Stack without a gap. */
export function InfoRow({ label, value, icon }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {icon && <Icon icon={icon} size={18} tone="secondary" />}
      <Text tone="secondary">{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 5,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

interface CheckboxProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  value,
  onValueChange,
  disabled,
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      feedback="fade"
      disabled={disabled}
      isDimmed={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} size={16} tone="onAccent" strokeWidth={3} />}
      </View>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
}));

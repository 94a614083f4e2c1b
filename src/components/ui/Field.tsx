import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the screen already explains the input. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  /** Replaces the hint. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  counter?: { count: number; max: number };
  children: ReactNode;
}

/** The label, counter, hint and error around any input. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  error,
  hint,
  counter,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const counterText = counter && (
    <Text
      variant="caption"
      tone={counter.count > counter.max ? 'danger' : 'secondary'}
      style={styles.counter}
    >
      {`${formatNumber(counter.count)} / ${formatNumber(counter.max)}`}
    </Text>
  );

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="labelStrong" style={styles.wrappingText}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" tone="secondary">
              {t('optional')}
            </Text>
          )}
          {counterText}
        </View>
      )}
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" style={styles.errorRow}>
          <Icon icon={CircleAlert} size={16} tone="danger" />
          <Text variant="caption" tone="danger" style={styles.wrappingText}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
      {isLabelHidden && counterText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  errorRow: { flexDirection: 'row', gap: 6 },
  wrappingText: { flexShrink: 1 },
  counter: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** An Avatar or Thumbnail before the title. */
  leading?: ReactNode;
  /** The current value of a setting, after the title. */
  value?: string;
  /** Static content, such as a Badge, that replaces the chevron. `null` only removes the chevron. */
  trailing?: ReactNode;
  /** A separate control, such as a Follow button, outside the row's own touch target. */
  action?: ReactNode;
  tone?: 'default' | 'accent' | 'danger';
  onPress?: () => unknown;
  disabled?: boolean;
  /** Removes the vertical padding, for a row inside a Card. */
  isCompact?: boolean;
}

/** A row without horizontal padding: the screen, ListGroup or Card around it supplies that. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  action,
  tone = 'default',
  onPress,
  disabled,
  isCompact = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && action === undefined;
  // A single word, such as a nickname, is truncated instead of being split across lines.
  const titleLineCount = title.includes(' ') ? 2 : 1;
  const contentStyle = [styles.content, !isCompact && styles.padded];
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant={leading ? 'bodyStrong' : 'body'} tone={tone} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="label" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {hasChevron ? <Icon icon={ChevronRight} size={18} tone="secondary" /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          feedback="fade"
          disabled={disabled}
          isDimmed={disabled}
          onPress={() => onPress()}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  padded: { minHeight: 54, paddingVertical: 10 },
  labels: { flex: 1 },
  value: { maxWidth: '55%' },
});

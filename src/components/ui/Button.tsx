import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ColorPair } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const VARIANT_COLORS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'surfaceMuted', tone: 'default' },
  tonal: { fill: 'accentMuted', tone: 'accent' },
  outline: { fill: 'transparent', tone: 'default' },
  ghost: { fill: 'transparent', tone: 'secondary' },
  danger: { fill: 'dangerFill', tone: 'onAccent' },
} satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = { fill: 'surfaceMuted', tone: 'secondary' };

interface ButtonProps {
  label: string;
  /** The label of a toggle's other state. The button fits both, so toggling keeps its width. */
  alternateLabel?: string;
  /** When this returns a promise, the button is busy until the promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner at the same width and ignores presses. */
  isBusy?: boolean;
  /** The label stays legible, so it can state the reason: "Entry closed". */
  disabled?: boolean;
  'aria-label'?: string;
  /** Layout only, such as `flex` or `alignSelf`. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  alternateLabel,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  'aria-label': accessibleName,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPending, handlePress] = useExclusivePress(onPress);
  const showsSpinner = isBusy || isPending;
  const isSmall = size === 'small';
  const { fill, tone } = disabled && !showsSpinner ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const labelProps = {
    variant: isSmall ? 'labelStrong' : 'button',
    maxFontSizeMultiplier: maxFontScales.compact,
  } as const;

  return (
    <Pressable
      aria-label={accessibleName ?? label}
      aria-busy={showsSpinner}
      disabled={disabled || showsSpinner}
      onPress={handlePress}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles[size],
          variant !== 'ghost' && { backgroundColor: colors[fill] },
          variant === 'outline' && [styles.outline, isSmall && styles.pill],
        ]}
      >
        <View style={[styles.content, showsSpinner && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 16 : 20} tone={tone} />}
          <Text {...labelProps} tone={tone} align="center" style={styles.label}>
            {label}
          </Text>
        </View>
        {!!alternateLabel && (
          <Text {...labelProps} aria-hidden style={[styles.hidden, styles.collapsed]}>
            {alternateLabel}
          </Text>
        )}
        {showsSpinner && <Spinner tone={tone} style={StyleSheet.absoluteFill} />}
      </View>
    </Pressable>
  );
}

/** Wraps `onPress` so that it is not called again while the promise it returned is pending. */
function useExclusivePress(onPress: () => unknown): [isPending: boolean, handlePress: () => void] {
  // The ref rejects a second press that arrives before the state update has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return [isPending, handlePress];
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  regular: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.buttonSmall,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  pill: { borderRadius: radii.pill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  collapsed: { height: 0, overflow: 'hidden' },
}));

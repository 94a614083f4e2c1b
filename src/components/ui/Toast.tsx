import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import type { Action } from '@/components/ui/types';
import { createStyles } from '@/theme/createStyles';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { durations, radii, sizes, spacing } from '@/theme/tokens';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

const TONE_ICONS = {
  info: { icon: Info, tone: 'accent' },
  success: { icon: CircleCheck, tone: 'success' },
  danger: { icon: CircleAlert, tone: 'danger' },
} as const;

interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  /** Replaces the icon, for example with a Thumbnail of size 36. */
  leading?: ReactNode;
  action?: Action;
}

const { setRequest, useRequest } = createOverlayChannel<ToastOptions>();

/** Shows a message under the header for a few seconds, replacing the current one. */
export function showToast(options: ToastOptions): void {
  setRequest(options);
}

export function ToastHost(): ReactElement {
  const toast = useRequest();
  return <ThemeProvider scheme="dark">{toast && <Toast toast={toast} />}</ThemeProvider>;
}

function Toast({ toast }: { toast: ToastOptions }): ReactElement {
  const { message, tone = 'info', leading, action } = toast;
  const styles = useStyles();
  const top = useSafeAreaInsets().top + sizes.header;
  const visibility = useSharedValue(0);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * spacing.lg }],
  }));

  useEffect(() => {
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timing = { duration: durations.toggle };
    AccessibilityInfo.announceForAccessibility(toast.message);
    visibility.set(withTiming(1, timing));
    const timeouts = [
      setTimeout(() => visibility.set(withTiming(0, timing)), durationMs),
      setTimeout(() => setRequest(null), durationMs + timing.duration),
    ];
    return (): void => timeouts.forEach(clearTimeout);
  }, [toast, visibility]);

  return (
    <Animated.View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.toast, { top }, transitionStyle]}
    >
      <View style={styles.body}>
        {leading ?? <Icon {...TONE_ICONS[tone]} />}
        <Text variant="labelStrong" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <TextLink
          label={action.label}
          onPress={() => {
            setRequest(null);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Only the action receives touches, so a toast never blocks the screen under it.
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.toastShadow}`,
    pointerEvents: 'box-none',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));

import '@/i18n/i18n';

import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { PushAlert } from '@/services/pushGateway';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

import type { FakePushGateway } from './FakePushGateway';

const DISPLAY_DURATION_MS = 6000;

/** Displays the alerts of `gateway` over the app, as a phone's notification banner does. */
export function PushBanner({ gateway }: { gateway: FakePushGateway }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [alert, setAlert] = useState<PushAlert | null>(null);

  useEffect(() => gateway.onShow(setAlert), [gateway]);
  useEffect(() => {
    const timeout = setTimeout(() => setAlert(null), DISPLAY_DURATION_MS);
    return (): void => clearTimeout(timeout);
  }, [alert]);

  function openAlert(tappedAlert: PushAlert): void {
    setAlert(null);
    gateway.tapAlert(tappedAlert);
  }

  if (!alert) return null;
  return (
    <Animated.View key={alert.id} testID="push-banner" entering={FadeInUp} style={styles.banner}>
      <Pressable feedback="fade" onPress={() => openAlert(alert)} style={styles.content}>
        <View style={styles.appIcon}>
          <Logo size={24} />
        </View>
        <View style={styles.texts}>
          <Text variant="labelStrong">{t('appName')}</Text>
          <Text variant="label" numberOfLines={3}>
            {alert.body}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label="Dismiss alert"
        size="small"
        tone="secondary"
        onPress={() => setAlert(null)}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  appIcon: {
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.photoBadgeText,
  },
  texts: { flex: 1 },
}));

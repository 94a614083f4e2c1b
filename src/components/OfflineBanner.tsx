import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { probeHealth, useIsOnline } from '@/query/online';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';

/** Every screen shows this through ScreenBannerContext. It renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isProbing, setIsProbing] = useState(false);
  if (isOnline) return null;

  async function retryConnection(): Promise<void> {
    setIsProbing(true);
    await probeHealth();
    setIsProbing(false);
  }

  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={18} tone="inverse" />
      <Text variant="labelStrong" tone="inverse" style={styles.message}>
        {t('offline')}
      </Text>
      {isProbing ? (
        <Spinner tone="inverse" />
      ) : (
        <TextLink label={t('common:actions.retry')} tone="inverse" onPress={retryConnection} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1 },
}));

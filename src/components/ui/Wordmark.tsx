import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

export function Wordmark({ size = 'regular' }: { size?: 'regular' | 'small' }): ReactElement {
  const { t } = useTranslation();
  const isSmall = size === 'small';
  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.wordmark}>
      <Logo size={isSmall ? 24 : 26} />
      <Text variant={isSmall ? 'heading' : 'title'} allowFontScaling={false}>
        {t('appName').toLowerCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

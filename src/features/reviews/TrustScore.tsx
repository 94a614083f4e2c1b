import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

/** A member without a score is "New". */
export function TrustScore({ score }: { score: number | null }): ReactElement {
  const { t } = useTranslation('reviews');
  if (score === null) return <Badge label={t('trust.new')} tone="accent" />;
  return (
    <View style={styles.score}>
      <Icon icon={Star} size={18} tone="star" isFilled />
      <Text variant="numeric" aria-label={t('trust.score', { score: score.toFixed(1) })}>
        {score.toFixed(1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

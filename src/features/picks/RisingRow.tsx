import { router } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PicksItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { formatPartnerNames } from '@/features/collabs/labels';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

const MAX_HIGHLIGHTED_RANK = 3;

interface RisingRowProps {
  item: PicksItem;
  rank: number;
}

export function RisingRow({ item: { collab, score }, rank }: RisingRowProps): ReactElement | null {
  const { t } = useTranslation(['picks', 'collabs']);
  const { formatCompactCount, formatWon } = useFormat();
  if (!collab || score === null) return null;
  const tone = rank <= MAX_HIGHLIGHTED_RANK ? 'accent' : undefined;
  return (
    <Pressable
      role="link"
      aria-label={t('rankLabel', { rank, title: collab.title })}
      feedback="fade"
      onPress={() => router.push(`/collabs/${collab.id}`)}
      style={styles.row}
    >
      <Text variant="numericMedium" tone={tone} align="center" style={styles.rank}>
        {rank}
      </Text>
      <Thumbnail photo={collab.images[0]} size={68} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {collab.title}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {formatPartnerNames(collab)}
        </Text>
        <View style={styles.figures}>
          <Text variant="bodyStrong">
            {collab.priceKrw === null ? t('collabs:priceUnknown') : formatWon(collab.priceKrw)}
          </Text>
          <Badge icon={TrendingUp} label={formatCompactCount(score)} tone={tone} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  rank: { minWidth: 28 },
  labels: { flex: 1, gap: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

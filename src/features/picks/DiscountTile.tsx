import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PicksItem } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getDiscountedPrice } from '@/features/picks/labels';
import { useFormat } from '@/components/useFormat';
import { radii, spacing } from '@/theme/tokens';

interface DiscountTileProps {
  item: PicksItem;
  /** Fills a grid cell. By default the tile has the width of an item in a Rail. */
  isInGrid?: boolean;
}

export function DiscountTile({
  item: { collab, discountPct, endsAt },
  isInGrid = false,
}: DiscountTileProps): ReactElement | null {
  const { t } = useTranslation('picks');
  const { formatDate, formatWon } = useFormat();
  if (!collab?.priceKrw || discountPct === null) return null;
  const price = formatWon(getDiscountedPrice(collab.priceKrw, discountPct));
  const originalPrice = formatWon(collab.priceKrw);
  return (
    <Pressable
      role="link"
      aria-label={t('discountLabel', { title: collab.title, discountPct, price, originalPrice })}
      onPress={() => router.push(`/collabs/${collab.id}`)}
      style={!isInGrid && styles.railItem}
    >
      <Photo photo={collab.images[0]} style={styles.photo}>
        {!!endsAt && <Badge label={t('endsOn', { date: formatDate(endsAt) })} tone="photoDark" />}
      </Photo>
      <Text variant="labelStrong" numberOfLines={2}>
        {collab.title}
      </Text>
      <View style={styles.priceRow}>
        <Text variant="numeric" tone="danger">{`${discountPct}%`}</Text>
        <Text variant="numeric">{price}</Text>
      </View>
      <Text variant="caption" tone="secondary" style={styles.originalPrice}>
        {originalPrice}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  railItem: { width: 156 },
  photo: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  originalPrice: { textDecorationLine: 'line-through' },
});

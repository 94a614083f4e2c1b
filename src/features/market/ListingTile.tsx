import { router } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListingCard } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useListingLabels } from '@/features/market/labels';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { ListingStatusBadge } from '@/features/market/ListingStatusBadge';
import { SaveButton } from '@/features/market/SaveButton';
import { radii, sizes, spacing } from '@/theme/tokens';

/** Fills the width of its parent. */
export function ListingTile({ listing }: { listing: ListingCard }): ReactElement {
  const { t } = useTranslation('market');
  const { formatWon } = useFormat();
  const { formatSize, formatCondition } = useListingLabels();
  const { status } = listing;
  return (
    <View>
      <Pressable role="link" onPress={() => router.push(`/listings/${listing.id}`)}>
        <Photo photo={listing.photos[0]} style={styles.photo}>
          <View style={styles.badges}>
            {status !== 'active' && <ListingStatusBadge status={status} isOnPhoto />}
            {listing.isWonOnTwofold && <Badge label={t('won')} icon={Trophy} tone="solid" />}
            {listing.isHidden && <Badge label={t('hidden')} tone="photoDark" />}
          </View>
        </Photo>
        <View style={styles.labels}>
          <View style={styles.price}>
            <Text
              variant="numeric"
              tone={status === 'sold' ? 'secondary' : 'default'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.amount}
            >
              {formatWon(listing.priceKrw)}
            </Text>
            {listing.previousPriceKrw !== null && status !== 'sold' && (
              <Icon icon={TrendingDown} size={16} tone="success" />
            )}
          </View>
          <Text variant="labelStrong" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.details}>
            {joinDetails(
              formatSize(listing.size),
              formatCondition(listing.condition),
              listing.area,
            )}
          </Text>
        </View>
      </Pressable>
      <SaveButton listing={listing} variant="onPhoto" size="small" style={styles.saveButton} />
    </View>
  );
}

export function ListingTileSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton aspectRatio={1} radius={radii.card} />
      <Skeleton width="52%" height={18} />
      <Skeleton width="84%" height={12} />
      <Skeleton width="68%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: sizes.touchTarget,
  },
  saveButton: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  labels: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  price: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flexShrink: 1 },
  details: { marginTop: spacing.xxs },
  skeleton: { gap: spacing.sm, paddingBottom: spacing.xs },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useThreadLabels } from '@/features/chat/labels';
import { useListingLabels } from '@/features/market/labels';
import { ListingStatusBadge } from '@/features/market/ListingStatusBadge';
import { ThreadTradeAction } from '@/features/trades/ThreadTradeAction';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

export const HEADER_THUMBNAIL_SIZE = 48;

export function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <ListingLink thread={thread} />
      <ThreadTradeAction thread={thread} />
    </View>
  );
}

function ListingLink({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { formatWon } = useFormat();
  const { formatSize } = useListingLabels();
  const { reservationLabel } = useThreadLabels(thread);
  const { listing, isListingAvailable } = thread;
  if (!listing) {
    return (
      <View style={styles.listing}>
        <Thumbnail photo={undefined} size={HEADER_THUMBNAIL_SIZE} />
        <Text variant="label" tone="secondary" style={styles.details}>
          {t('listingInvisible')}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      feedback="fade"
      disabled={!isListingAvailable}
      onPress={() => router.push(`/listings/${listing.id}`)}
      style={styles.listing}
    >
      <Thumbnail photo={listing.photos[0]} size={HEADER_THUMBNAIL_SIZE} />
      <View style={styles.details}>
        <Text variant="labelStrong" numberOfLines={1}>
          {joinDetails(listing.title, formatSize(listing.size))}
        </Text>
        <Text variant="numeric">{formatWon(listing.priceKrw)}</Text>
        {thread.isReservedForBuyer && isListingAvailable && (
          <Text variant="caption" tone="warning">
            {reservationLabel}
          </Text>
        )}
      </View>
      {isListingAvailable ? (
        <ListingStatusBadge status={listing.status} />
      ) : (
        <Badge label={t('listingUnavailable')} />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  listing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
}));

import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { ListingSectionProps } from '@/features/listings/detail/sectionProps';
import { SellerButtons } from '@/features/listings/selling/SellerButtons';
import { useListingLabels } from '@/features/market/labels';
import { joinDetails } from '@/lib/text';
import { ListingStatusBadge } from '@/features/market/ListingStatusBadge';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

const BUTTON_NAMES = ['edit', 'changePrice', 'reserve', 'reactivate'] as const;

export function ListingOverview({ listing, sellerActions }: ListingSectionProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatSize, formatCondition } = useListingLabels();
  const { formatRelativeTime } = useFormat();
  const { title, status, saveCount, threadCount } = listing;
  return (
    <View style={styles.overview}>
      <View style={styles.badges}>
        {status !== 'active' && <ListingStatusBadge status={status} />}
        {listing.isWonOnTwofold && <Badge label={t('wonOnTwofold')} icon={Trophy} tone="accent" />}
        <Badge label={formatSize(listing.size)} />
        <Badge label={formatCondition(listing.condition)} />
      </View>
      <View style={styles.titles}>
        <Text role="heading" variant="title" selectable>
          {title}
        </Text>
        <Text variant="label" tone="secondary">
          {joinDetails(
            listing.area,
            formatRelativeTime(listing.createdAt),
            saveCount > 0 && t('saveCount', { count: saveCount }),
            threadCount > 0 && t('threadCount', { count: threadCount }),
          )}
        </Text>
      </View>
      <SellerButtons title={title} actions={sellerActions} names={BUTTON_NAMES} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  titles: { gap: spacing.xs },
});

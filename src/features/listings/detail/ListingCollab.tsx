import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { CollabRow } from '@/features/collabs/CollabRow';
import { ListingAlertButton } from '@/features/market/alerts/ListingAlertButton';
import { ListingRail } from '@/features/market/ListingRail';
import { useCollabListingList } from '@/features/market/queries';
import { spacing } from '@/theme/tokens';

interface ListingCollabProps {
  listing: Listing;
  isSeller: boolean;
}

/** The linked collab with its retail price, and its other listings. */
export function ListingCollab({ listing, isSeller }: ListingCollabProps): ReactElement | null {
  const { t } = useTranslation('market');
  const { collab } = listing;
  if (!collab) return null;
  return (
    <>
      <Section title={t('detail.collab')}>
        <Card>
          <CollabRow collab={collab} isCompact />
          {collab.priceKrw !== null && (
            <RetailComparison priceKrw={listing.priceKrw} retailPriceKrw={collab.priceKrw} />
          )}
          {!isSeller && <ListingAlertButton collab={collab} initialSize={listing.size} />}
        </Card>
      </Section>
      <OtherListings collabId={collab.id} excludedId={listing.id} />
    </>
  );
}

function RetailComparison({
  priceKrw,
  retailPriceKrw,
}: {
  priceKrw: number;
  retailPriceKrw: number;
}): ReactElement {
  const { t } = useTranslation('market');
  const percent = Math.round((priceKrw / retailPriceKrw - 1) * 100);
  const difference = t(percent > 0 ? 'detail.aboveRetail' : 'detail.belowRetail', {
    percent: Math.abs(percent),
  });
  return (
    <View style={styles.comparison}>
      <Text variant="label" tone="secondary">
        {t('detail.retail', { price: retailPriceKrw })}
      </Text>
      <Badge
        label={percent === 0 ? t('detail.atRetail') : difference}
        tone={percent < 0 ? 'success' : 'neutral'}
      />
    </View>
  );
}

function OtherListings({
  collabId,
  excludedId,
}: {
  collabId: string;
  excludedId: string;
}): ReactElement | null {
  const { t } = useTranslation('market');
  const listings = useCollabListingList(collabId).items.filter(({ id }) => id !== excludedId);
  if (listings.length === 0) return null;
  return (
    <Section
      title={t('detail.more')}
      onSeeAll={() => router.push(`/listings?collabId=${collabId}`)}
    >
      <ListingRail listings={listings} />
    </Section>
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Listing } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { spacing } from '@/theme/tokens';

/** Links a sold listing to its trade, for the two parties. */
export function ListingTradeSection({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('trades');
  const role = useCurrentUser().id === listing.sellerId ? 'seller' : 'buyer';
  if (listing.tradeId === null) return null;
  return (
    <Card variant="accent" style={styles.card}>
      <ListRow
        title={t(`listingNotice.${role}`)}
        icon={Handshake}
        tone="accent"
        onPress={() => router.navigate(`/trades/${listing.tradeId}`)}
        isCompact
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

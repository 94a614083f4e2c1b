import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingCard } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { MenuButton } from '@/components/ui/MenuButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { SellerButtons } from '@/features/listings/selling/SellerButtons';
import type { SellerAction } from '@/features/listings/selling/useSellerActions';
import { useListingLabels } from '@/features/market/labels';
import { joinDetails } from '@/lib/text';
import { useFormat } from '@/components/useFormat';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

const BUTTON_NAMES = ['changePrice', 'reserve', 'reactivate', 'markSold'] as const;

interface MyListingRowProps {
  listing: ListingCard;
  actions: SellerAction[];
}

export function MyListingRow({ listing, actions }: MyListingRowProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const styles = useStyles();
  const { formatSize } = useListingLabels();
  const { formatRelativeTime, formatWon } = useFormat();
  const { title, saveCount } = listing;

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Pressable
          role="link"
          feedback="fade"
          onPress={() => router.push(`/listings/${listing.id}`)}
          style={styles.link}
        >
          <Thumbnail photo={listing.photos[0]} size={72} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {joinDetails(
                formatSize(listing.size),
                saveCount > 0 && t('saveCount', { count: saveCount }),
                formatRelativeTime(listing.createdAt),
              )}
            </Text>
            <View style={styles.price}>
              <Text variant="numeric">{formatWon(listing.priceKrw)}</Text>
              {listing.isHidden && <Badge label={t('hidden')} tone="danger" />}
            </View>
          </View>
        </Pressable>
        <MenuButton
          label={t('selling.actionFor', { action: t('common:actions.more'), title })}
          tone="secondary"
          title={title}
          actions={actions}
          style={styles.menuButton}
        />
      </View>
      <SellerButtons key={listing.id} title={title} actions={actions} names={BUTTON_NAMES} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: { flexDirection: 'row' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xxs },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  menuButton: { marginTop: -spacing.sm, marginRight: -spacing.sm },
}));

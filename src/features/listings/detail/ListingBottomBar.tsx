import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { StartChatButton } from '@/features/chat/StartChatButton';
import type { ListingSectionProps } from '@/features/listings/detail/sectionProps';
import { SaveButton } from '@/features/market/SaveButton';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

export function ListingBottomBar({ listing, sellerActions }: ListingSectionProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatWon } = useFormat();
  const { priceKrw, previousPriceKrw } = listing;
  return (
    <View style={styles.bar}>
      <SaveButton listing={listing} size="large" style={styles.saveButton} />
      <View style={styles.price}>
        {previousPriceKrw !== null && (
          <Text
            variant="caption"
            tone="secondary"
            aria-label={t('previousPrice', { price: previousPriceKrw })}
            style={styles.previousPrice}
          >
            {formatWon(previousPriceKrw)}
          </Text>
        )}
        <Text variant="numericMedium" maxFontSizeMultiplier={maxFontScales.compact}>
          {formatWon(priceKrw)}
        </Text>
      </View>
      <View style={styles.mainAction}>
        <MainAction listing={listing} sellerActions={sellerActions} />
      </View>
    </View>
  );
}

function MainAction({ listing, sellerActions }: ListingSectionProps): ReactElement | null {
  const { t } = useTranslation('market');
  const markSold = sellerActions.find(({ name }) => name === 'markSold');
  if (markSold)
    return (
      <Button label={markSold.label} disabled={markSold.disabled} onPress={markSold.onPress} />
    );
  if (listing.status === 'active' || listing.threadId) return <StartChatButton listing={listing} />;
  return <Button label={t(`status.${listing.status}`)} disabled onPress={() => undefined} />;
}

const styles = StyleSheet.create({
  // The action moves to a second line when a long price leaves no room for it.
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  saveButton: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
  price: { flexGrow: 1 },
  previousPrice: { textDecorationLine: 'line-through' },
  mainAction: { flexGrow: 1 },
});

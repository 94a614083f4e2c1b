import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getDiscountedPrice } from '@/features/picks/labels';
import { useFormat } from '@/components/useFormat';

interface DiscountedPriceProps {
  /** The collab's title, as part of the accessible name. */
  title: string;
  priceKrw: number;
  discountPct: number;
}

/** The percentage, the reduced price and the struck-through retail price of a Picks deal. */
export function DiscountedPrice({
  title,
  priceKrw,
  discountPct,
}: DiscountedPriceProps): ReactElement {
  const { t } = useTranslation('picks');
  const { formatWon } = useFormat();
  const price = formatWon(getDiscountedPrice(priceKrw, discountPct));
  const originalPrice = formatWon(priceKrw);
  return (
    <View
      accessible
      role="group"
      aria-label={t('discountLabel', { title, discountPct, price, originalPrice })}
      style={styles.row}
    >
      <Text variant="numericMedium" tone="danger">{`${discountPct}%`}</Text>
      <Text variant="numericMedium">{price}</Text>
      <Text tone="secondary" style={styles.originalPrice}>
        {originalPrice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  originalPrice: { textDecorationLine: 'line-through' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePriceHistoryQuery } from '@/features/trades/queries';
import { useFormat } from '@/components/useFormat';
import { radii, spacing } from '@/theme/tokens';

const PRICE_STEP = limits.NewListing.priceKrw.multipleOf;

interface PriceGuideProps {
  collabId: string;
  onSelect: (priceKrw: number) => void;
}

/** The lowest, median and highest recent price of a collab, each a button. */
export function PriceGuide({ collabId, onSelect }: PriceGuideProps): ReactElement | null {
  const { t } = useTranslation('trades');
  const { formatWon } = useFormat();
  const { data: history } = usePriceHistoryQuery(collabId);
  if (!history?.medianPriceKrw) return null;
  const prices = history.points.map((point) => point.priceKrw);
  const suggestions = [
    { name: 'lowest', priceKrw: Math.min(...prices) },
    // The median of an even number of prices can lie between two valid prices.
    { name: 'median', priceKrw: Math.round(history.medianPriceKrw / PRICE_STEP) * PRICE_STEP },
    { name: 'highest', priceKrw: Math.max(...prices) },
  ] as const;
  return (
    <View style={styles.guide}>
      <View style={styles.suggestions}>
        {suggestions.map(({ name, priceKrw }) => (
          <Card
            key={name}
            variant={name === 'median' ? 'accent' : 'outline'}
            onPress={() => onSelect(priceKrw)}
            style={styles.suggestion}
          >
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {t(`prices.guide.${name}`)}
            </Text>
            <Text
              variant="labelStrong"
              tone={name === 'median' ? 'accent' : 'default'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatWon(priceKrw)}
            </Text>
          </Card>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {t('prices.guide.hint', { count: prices.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.sm, paddingTop: spacing.md },
  suggestions: { flexDirection: 'row', gap: spacing.sm },
  suggestion: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
  },
});

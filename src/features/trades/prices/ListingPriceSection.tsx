import Equal from 'lucide-react-native/icons/equal';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { PriceChart } from '@/features/trades/prices/PriceChart';
import { compareWithMedian, type PriceComparison } from '@/features/trades/prices/priceComparison';
import { spacing } from '@/theme/tokens';

const BADGE_APPEARANCES = {
  below: { icon: ArrowDown, tone: 'success' },
  equal: { icon: Equal, tone: 'neutral' },
  above: { icon: ArrowUp, tone: 'neutral' },
} as const;

/** The recent trades of a listing's collab, and how the listing's price compares with them. */
export function ListingPriceSection({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('trades');
  const history = listing.priceHistory;
  if (!history?.medianPriceKrw) return null;
  const comparison = listing.status !== 'sold' && compareWithMedian(listing.priceKrw, history);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('prices.title')}
        </Text>
        <Text variant="label" tone="secondary">
          {t('prices.summary', { count: history.tradeCount, median: history.medianPriceKrw })}
        </Text>
      </View>
      <PriceChart history={history} />
      {comparison && <ComparisonResult comparison={comparison} />}
    </View>
  );
}

function ComparisonResult({ comparison }: { comparison: PriceComparison }): ReactElement {
  const { t } = useTranslation('trades');
  const { direction, percent, isSuspiciouslyLow } = comparison;
  const label = t(`prices.comparison.${direction}`, { percent });
  if (isSuspiciouslyLow)
    return <Notice tone="warning" title={label} message={t('prices.lowPriceWarning')} />;
  return <Badge label={label} {...BADGE_APPEARANCES[direction]} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

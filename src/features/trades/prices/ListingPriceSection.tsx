import Equal from 'lucide-react-native/icons/equal';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { PriceChart } from '@/features/trades/prices/PriceChart';
import { compareWithMedian, type PriceComparison } from '@/features/trades/prices/priceComparison';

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
    <Section
      title={t('prices.title')}
      subtitle={t('prices.summary', { count: history.tradeCount, median: history.medianPriceKrw })}
    >
      <PriceChart history={history} />
      {comparison && <ComparisonResult comparison={comparison} />}
    </Section>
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

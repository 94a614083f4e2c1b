import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collab } from '@/api/generated/types.gen';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useListingLabels } from '@/features/market/labels';
import { PriceChart } from '@/features/trades/prices/PriceChart';
import { usePriceHistoryQuery } from '@/features/trades/queries';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';

const LISTED_TRADE_COUNT = 3;

export function CollabPriceSection({ collab }: { collab: Collab }): ReactElement | null {
  const { t } = useTranslation('trades');
  const { formatDate, formatWon } = useFormat();
  const { formatSize, formatCondition } = useListingLabels();
  const { data: history } = usePriceHistoryQuery(collab.id);
  if (!history?.medianPriceKrw) return null;
  const latestPoints = history.points.slice(-LISTED_TRADE_COUNT).reverse();
  return (
    <Section
      title={t('prices.title')}
      subtitle={t('prices.summary', { count: history.tradeCount, median: history.medianPriceKrw })}
    >
      <PriceChart history={history} />
      <Divider />
      {latestPoints.map(({ completedAt, size, condition, priceKrw }, index) => (
        <ListRow
          key={index}
          title={joinDetails(formatSize(size), formatCondition(condition))}
          subtitle={formatDate(completedAt)}
          trailing={<Text variant="bodyStrong">{formatWon(priceKrw)}</Text>}
          isCompact
        />
      ))}
    </Section>
  );
}

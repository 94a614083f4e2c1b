import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trade } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useListingLabels } from '@/features/market/labels';
import { DisputeNotice, DisputeSection } from '@/features/moderation/DisputeSection';
import { openReviews } from '@/features/reviews/openReviews';
import { useTradeQuery } from '@/features/trades/queries';
import { TradeReviews } from '@/features/trades/TradeReviews';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { radii } from '@/theme/tokens';

export function TradeScreen(): ReactElement {
  const { t } = useTranslation('trades');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTradeQuery(id);
  return (
    <Screen title={query.data && t(`detail.title.${query.data.role}`)}>
      <QueryView query={query} skeleton={<TradeSkeleton />}>
        {(trade) => (
          <ScreenScroll onRefresh={query.refetch}>
            <TradeSummary trade={trade} />
            {trade.reviewState === 'voided' ? (
              <Notice
                tone="warning"
                title={t('detail.voided.title')}
                message={t('detail.voided.message')}
              />
            ) : (
              <>
                {trade.role === 'buyer' && <DisputeNotice tradeId={trade.id} />}
                <TradeReviews trade={trade} />
                {trade.role === 'buyer' && <DisputeSection tradeId={trade.id} />}
              </>
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function TradeSummary({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation('trades');
  const { formatDateTime, formatWon } = useFormat();
  const { formatSize, formatCondition } = useListingLabels();
  const openListing = (): void => router.push(`/listings/${trade.listingId}`);
  return (
    <Card>
      <ListRow
        title={trade.title}
        subtitle={joinDetails(formatSize(trade.size), formatCondition(trade.condition))}
        leading={<Thumbnail photo={trade.photo} size={72} />}
        onPress={trade.isListingAvailable ? openListing : undefined}
        isCompact
      />
      <View>
        <InfoRow label={t('detail.price')} value={formatWon(trade.priceKrw)} />
        <InfoRow label={t('detail.completedAt')} value={formatDateTime(trade.completedAt)} />
      </View>
      <Divider />
      <PartnerRow trade={trade} />
    </Card>
  );
}

function PartnerRow({ trade: { partner, role, threadId } }: { trade: Trade }): ReactElement {
  const { t } = useTranslation(['trades', 'reviews']);
  const name = partner?.nickname ?? t('reviews:anonymous');
  return (
    <ListRow
      title={name}
      subtitle={t(`detail.partnerRole.${role}`)}
      leading={<Avatar photo={partner?.avatar} name={name} />}
      onPress={partner ? (): void => openReviews(partner.id) : undefined}
      action={
        threadId !== null && (
          <Button
            label={t('detail.chat')}
            icon={MessageCircle}
            variant="secondary"
            size="small"
            onPress={() => router.push(`/threads/${threadId}`)}
          />
        )
      }
      isCompact
    />
  );
}

function TradeSkeleton(): ReactElement {
  return (
    <ScreenScroll>
      <Skeleton height={244} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </ScreenScroll>
  );
}

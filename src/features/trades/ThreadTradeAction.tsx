import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useTradeQuery } from '@/features/trades/queries';
import { useTradeSheets } from '@/features/trades/useTradeSheets';
import { useIsOnline } from '@/query/online';

function canCompleteTrade(thread: Thread, userId: string): boolean {
  return (
    thread.sellerId === userId &&
    thread.isListingAvailable &&
    thread.listing?.status !== 'sold' &&
    thread.partnerStatus === 'active'
  );
}

/** The next step of a thread's trade: complete it, review it, or view it. */
export function ThreadTradeAction({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation('trades');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: trade } = useTradeQuery(thread.tradeId);
  const { openCompletion, openReview, sheets } = useTradeSheets();
  return (
    <>
      {canCompleteTrade(thread, user.id) && (
        <Button
          label={t('completion.action')}
          variant="tonal"
          size="small"
          disabled={!isOnline}
          onPress={() => openCompletion(thread)}
        />
      )}
      {trade?.reviewState === 'pending' && (
        <Button
          label={t('leaveReview')}
          icon={Star}
          variant="tonal"
          size="small"
          disabled={!isOnline}
          onPress={() => openReview(trade.id)}
        />
      )}
      {trade && trade.reviewState !== 'pending' && (
        <Button
          label={t('viewTrade')}
          variant="secondary"
          size="small"
          onPress={() => router.push(`/trades/${trade.id}`)}
        />
      )}
      {sheets}
    </>
  );
}

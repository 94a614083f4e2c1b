import { millisecondsInMinute } from 'date-fns/constants';
import { isBefore } from 'date-fns/isBefore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Review, Trade } from '@/api/generated/types.gen';
import { useServerTime } from '@/api/serverClock';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { ReplySheet } from '@/features/reviews/ReplySheet';
import { ReviewItem } from '@/features/reviews/ReviewItem';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { ReviewPrompt } from '@/features/trades/ReviewPrompt';

/** The review that the viewer wrote and the one that they received. */
export function TradeReviews({ trade }: { trade: Trade }): ReactElement {
  const { t } = useTranslation('trades');
  const [reviewedTrade, setReviewedTrade] = useState<Trade | null>(null);
  const [repliedReview, setRepliedReview] = useState<Review | null>(null);
  const isWindowOpen = isBefore(useServerTime(millisecondsInMinute), trade.reviewDeadline);
  const { reviewState, writtenReview, receivedReview } = trade;
  return (
    <>
      <Section title={t('detail.writtenReview')}>
        {writtenReview && <ReviewItem review={writtenReview} onReply={setRepliedReview} />}
        {reviewState === 'pending' && <ReviewPrompt trade={trade} onReview={setReviewedTrade} />}
        {reviewState === 'expired' && <Text tone="secondary">{t('detail.expired')}</Text>}
      </Section>
      <Section title={t('detail.receivedReview')}>
        {receivedReview ? (
          <ReviewItem review={receivedReview} onReply={setRepliedReview} />
        ) : (
          <Text tone="secondary">
            {isWindowOpen ? t('detail.notReceived') : t('detail.neverReceived')}
          </Text>
        )}
      </Section>
      <ReviewSheet trade={reviewedTrade} onClose={() => setReviewedTrade(null)} />
      <ReplySheet review={repliedReview} onClose={() => setRepliedReview(null)} />
    </>
  );
}

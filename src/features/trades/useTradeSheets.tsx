import { useState, type ReactElement } from 'react';

import type { Listing, Thread } from '@/api/generated/types.gen';
import { playHaptic } from '@/components/ui/haptics';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { CompleteTradeSheet } from '@/features/trades/CompleteTradeSheet';
import { useTradeQuery } from '@/features/trades/queries';

interface TradeSheets {
  /** Asks the seller to confirm a trade with the buyer of `thread`, and then for a review. */
  openCompletion: (thread: Thread) => void;
  openReview: (tradeId: string) => void;
  /** Render them once per screen. */
  sheets: ReactElement;
}

export function useTradeSheets(): TradeSheets {
  const [thread, setThread] = useState<Thread | null>(null);
  const [reviewedTradeId, setReviewedTradeId] = useState<string | null>(null);
  const { data: reviewedTrade = null } = useTradeQuery(reviewedTradeId);

  function handleCompleted({ tradeId }: Listing): void {
    playHaptic('success');
    setThread(null);
    setReviewedTradeId(tradeId);
  }

  return {
    openCompletion: setThread,
    openReview: setReviewedTradeId,
    sheets: (
      <>
        <CompleteTradeSheet
          thread={thread}
          onClose={() => setThread(null)}
          onCompleted={handleCompleted}
        />
        <ReviewSheet trade={reviewedTrade} onClose={() => setReviewedTradeId(null)} />
      </>
    ),
  };
}

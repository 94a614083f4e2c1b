import { useTranslation } from 'react-i18next';

import type { Claim, EventSummary } from '@/api/generated/types.gen';
import { joinDetails } from '@/lib/text';
import { useFormat } from '@/components/useFormat';

interface EventLabels {
  /** `Free gift` or `Right to buy · ₩179,000` */
  formatPrize: (event: Pick<EventSummary, 'priceKrw'>) => string;
  /** `Jan 10 – 15 · 50 winners` */
  formatPeriodAndWinners: (event: EventSummary) => string;
  /** The winner's next deadline, or else the progress of the prize. Not for a forfeited claim. */
  formatClaimProgress: (claim: Claim, event: EventSummary) => string;
}

export function useEventLabels(): EventLabels {
  const { t } = useTranslation('events');
  const { formatDate, formatDateRange, formatDateTime } = useFormat();

  function formatClaimProgress(claim: Claim, { fulfillmentMethod }: EventSummary): string {
    const { status, claimBy, fulfillBy, fulfilledAt } = claim;
    if (status === 'pending') return t('claim.next.claim', { date: formatDateTime(claimBy) });
    if (fulfilledAt) {
      return t(`claim.fulfilled.${fulfillmentMethod}`, { date: formatDate(fulfilledAt) });
    }
    if (fulfillBy) return t(`claim.next.${fulfillmentMethod}`, { date: formatDateTime(fulfillBy) });
    return t('claim.next.preparing');
  }

  return {
    formatPrize: ({ priceKrw }) =>
      priceKrw === null ? t('prize.gift') : t('prize.purchase', { price: priceKrw }),
    formatPeriodAndWinners: ({ startsAt, endsAt, winnerCount }) =>
      joinDetails(formatDateRange(startsAt, endsAt), t('winnerCount', { count: winnerCount })),
    formatClaimProgress,
  };
}

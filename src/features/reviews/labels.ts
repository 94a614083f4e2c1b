import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';

import type { Trade, TrustProfile } from '@/api/generated/types.gen';
import { useServerTime } from '@/api/serverClock';
import { useFormat } from '@/components/useFormat';
import { getKoreaDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

/** A younger account shows its join day, because the year alone would overstate its age. */
const YOUNG_ACCOUNT_DAYS = 90;

interface TrustLabels {
  /** `23 trades · 21 people · since 2026` */
  formatTradeRecord: (profile: TrustProfile) => string;
  /** `13 days left to review` */
  formatReviewTimeLeft: (trade: Trade) => string;
}

export function useTrustLabels(): TrustLabels {
  const { t } = useTranslation('reviews');
  const { formatDate } = useFormat();
  const now = useServerTime(millisecondsInMinute);

  function formatJoinDate(createdAt: string): string {
    return differenceInDays(now, createdAt) < YOUNG_ACCOUNT_DAYS
      ? t('trust.sinceDate', { date: formatDate(createdAt) })
      : t('trust.sinceYear', { year: getKoreaDate(createdAt).year });
  }

  return {
    formatTradeRecord: ({ tradeCount, tradePartnerCount, createdAt }) =>
      joinDetails(
        tradeCount > 0 ? t('trust.tradeCount', { count: tradeCount }) : t('trust.noTrades'),
        tradeCount > 0 && t('trust.partnerCount', { count: tradePartnerCount }),
        formatJoinDate(createdAt),
      ),
    formatReviewTimeLeft: ({ reviewDeadline }) => {
      const count = differenceInDays(reviewDeadline, now);
      return count > 0 ? t('daysLeft', { count }) : t('lastDay');
    },
  };
}

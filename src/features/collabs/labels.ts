import { useTranslation } from 'react-i18next';

import type { CollabSummary } from '@/api/generated/types.gen';
import { useServerTimeSelector } from '@/api/serverClock';
import { useFormat } from '@/components/useFormat';

/** `Brand × Artist` */
export function formatPartnerNames({ partners }: Pick<CollabSummary, 'partners'>): string {
  return partners.map((partner) => partner.name).join(' × ');
}

export function useIsReleased(releaseAt: string): boolean {
  return useServerTimeSelector((now) => now >= Date.parse(releaseAt));
}

/** `Drops Jan 15, 11:00 KST`, then `Released Jan 15`. */
export function useReleaseLabel(releaseAt: string): string {
  const { t } = useTranslation('collabs');
  const { formatDate, formatDateTime } = useFormat();
  return useIsReleased(releaseAt)
    ? t('released', { date: formatDate(releaseAt) })
    : t('drops', { date: formatDateTime(releaseAt) });
}

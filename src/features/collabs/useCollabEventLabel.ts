import { useTranslation } from 'react-i18next';

import type { CollabEvent } from '@/api/generated/types.gen';
import { useServerTimeSelector } from '@/api/serverClock';
import { useFormat } from '@/components/useFormat';
import { formatDday } from '@/lib/dates';

/** `Raffle Jan 14` until it opens, then `Raffle D-3`. Null without an event and once it has ended. */
export function useCollabEventLabel(event: CollabEvent | null): string | null {
  const { t } = useTranslation('events');
  const { formatDate } = useFormat();
  const dday = useServerTimeSelector((now) => event && formatDday(event.endsAt, now));
  const isUpcoming = useServerTimeSelector((now) => event && now < Date.parse(event.startsAt));
  if (!event || !dday) return null;
  return isUpcoming
    ? t('collab.upcoming', { date: formatDate(event.startsAt) })
    : t('collab.open', { dday });
}

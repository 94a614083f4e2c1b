import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedEvent } from '@/api/generated/types.gen';
import { ListRow } from '@/components/ui/ListRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useEventPhase } from '@/features/events/phase';
import { EventPhaseBadge } from '@/features/studio/events/EventPhaseBadge';
import { useFormat } from '@/components/useFormat';

export function ManagedEventRow({ event }: { event: ManagedEvent }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const { formatDateRange } = useFormat();
  const phase = useEventPhase(event);
  const hasOpened = phase !== 'draft' && phase !== 'upcoming';
  return (
    <ListRow
      title={event.title}
      subtitle={
        hasOpened
          ? t('entryCount', { count: event.entryCount })
          : formatDateRange(event.startsAt, event.endsAt)
      }
      leading={<Thumbnail photo={event.cover} />}
      trailing={<EventPhaseBadge phase={phase} />}
      onPress={() => router.push(`/studio/events/${event.id}`)}
    />
  );
}

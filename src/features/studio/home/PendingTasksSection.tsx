import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedEvent, StudioEventSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { FulfillmentCard } from '@/features/studio/claims/FulfillmentCard';
import { RedeemButton } from '@/features/studio/claims/RedeemButton';
import { DrawButton } from '@/features/studio/events/DrawButton';
import { joinDetails } from '@/lib/text';

/** "Needs you": the draws that are due, then the prizes to send or hand over. */
export function PendingTasksSection({
  summary,
}: {
  summary: StudioEventSummary;
}): ReactElement | null {
  const { t } = useTranslation('studio');
  const { eventsToDraw, eventsToFulfill } = summary;
  if (eventsToDraw.length + eventsToFulfill.length === 0) return null;
  return (
    <Section title={t('home.pendingTasks')}>
      {eventsToDraw.map((event) => (
        <DrawTaskCard key={event.id} event={event} />
      ))}
      {eventsToFulfill.map((event) => (
        <FulfillmentCard
          key={event.id}
          event={event}
          claimCounts={event.claimCounts}
          onPress={() => router.push(`/studio/events/${event.id}/claims?status=claimed`)}
        />
      ))}
      {eventsToFulfill.some((event) => event.fulfillmentMethod === 'pickup') && (
        <RedeemButton variant="tonal" />
      )}
    </Section>
  );
}

function DrawTaskCard({ event }: { event: ManagedEvent }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  return (
    <Card>
      <ListRow
        title={event.title}
        subtitle={joinDetails(
          t('entryCount', { count: event.entryCount }),
          t('winnerCount', { count: event.winnerCount }),
        )}
        leading={<Thumbnail photo={event.cover} />}
        onPress={() => router.push(`/studio/events/${event.id}`)}
        isCompact
      />
      <DrawButton event={event} />
    </Card>
  );
}

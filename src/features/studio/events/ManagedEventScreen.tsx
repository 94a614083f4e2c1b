import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { FeaturedEventCard } from '@/features/events/cards/FeaturedEventCard';
import { useEventPhase } from '@/features/events/phase';
import { EventHeaderActions } from '@/features/studio/events/EventHeaderActions';
import { EventStatisticsSections } from '@/features/studio/events/EventStatisticsSections';
import { EventTermsSection } from '@/features/studio/events/EventTermsSection';
import { ManagedEventOverview } from '@/features/studio/events/ManagedEventOverview';
import { ManagedNoticesSection } from '@/features/studio/events/ManagedNoticesSection';
import { OwnEventScreen } from '@/features/studio/events/OwnEventScreen';
import { useManagedEventFooter } from '@/features/studio/events/useManagedEventFooter';
import { PreviewSection, PreviewSkeleton } from '@/features/studio/shared/PreviewSection';
import { useRefreshEntity } from '@/query/useRefreshEntity';

export function ManagedEventScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnEventScreen id={id} title={t('manage')} skeleton={<PreviewSkeleton title={t('manage')} />}>
      {(event) => <EventDashboard event={event} />}
    </OwnEventScreen>
  );
}

function EventDashboard({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const phase = useEventPhase(event);
  const footer = useManagedEventFooter(event, phase);
  const refreshEvent = useRefreshEntity(event.id);
  return (
    <Screen title={t('manage')} actions={<EventHeaderActions event={event} />} footer={footer}>
      <ScreenScroll onRefresh={refreshEvent}>
        <ManagedEventOverview event={event} phase={phase} />
        {event.entryCount > 0 && <EventStatisticsSections event={event} />}
        <PreviewSection onOpenPage={() => router.push(`/events/${event.id}`)}>
          <FeaturedEventCard event={event} />
        </PreviewSection>
        <EventTermsSection event={event} />
        {phase !== 'draft' && <ManagedNoticesSection event={event} />}
      </ScreenScroll>
    </Screen>
  );
}

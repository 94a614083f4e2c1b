import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/Confirmation';
import type { EventPhase } from '@/features/events/phase';
import { DrawButton } from '@/features/studio/events/DrawButton';
import { usePublishEventMutation } from '@/features/studio/events/queries';
import { useIsOnline } from '@/query/online';

/** The main action for `phase`, or null when the event needs none. */
export function useManagedEventFooter(event: EventDetail, phase: EventPhase): ReactElement | null {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const openClaims = (): void => router.push(`/studio/events/${event.id}/claims`);
  switch (phase) {
    case 'draft':
      return <PublishButton eventId={event.id} />;
    case 'closed':
    case 'drawDue':
      return <DrawButton event={event} />;
    case 'announced':
      return <Button label={t('openClaims')} onPress={openClaims} />;
    default:
      return null;
  }
}

function PublishButton({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation('studio');
  const isOnline = useIsOnline();
  const publication = usePublishEventMutation(eventId);

  async function confirmPublication(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('events.publish.title'),
      message: t('events.publish.message'),
      confirmLabel: t('events.publish.confirm'),
      cancelLabel: t('notNow'),
    });
    if (isConfirmed) publication.mutate({ path: { id: eventId } });
  }

  return (
    <Button
      label={t('events.publish.label')}
      isBusy={publication.isPending}
      disabled={!isOnline}
      onPress={() => void confirmPublication()}
    />
  );
}

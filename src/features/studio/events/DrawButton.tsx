import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/Confirmation';
import { playHaptic } from '@/components/ui/haptics';
import { useEventPhase } from '@/features/events/phase';
import { useRunDrawMutation } from '@/features/studio/events/queries';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';

/** Runs the draw after a confirmation, then opens the winners. */
export function DrawButton({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation('studio');
  const { formatDateTime } = useFormat();
  const isDue = useEventPhase(event) === 'drawDue';
  const isOnline = useIsOnline();
  const draw = useRunDrawMutation(event.id, () => {
    playHaptic('success');
    router.push(`/studio/events/${event.id}/claims`);
  });

  async function confirmDraw(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('events.draw.title', { count: Math.min(event.winnerCount, event.entryCount) }),
      message: t('events.draw.message', { title: event.title, count: event.entryCount }),
      confirmLabel: t('events.draw.confirm'),
      cancelLabel: t('notNow'),
    });
    if (isConfirmed) draw.mutate({ path: { id: event.id } });
  }

  return (
    <Button
      label={
        isDue
          ? t('events.draw.label')
          : t('events.draw.opensAt', { date: formatDateTime(event.announceAt) })
      }
      isBusy={draw.isPending}
      disabled={!isDue || !isOnline}
      onPress={() => void confirmDraw()}
    />
  );
}

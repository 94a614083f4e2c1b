import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { EventDetail } from '@/api/generated/types.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { canEditEvent } from '@/features/studio/events/canEditEvent';
import { useCancelEventMutation, useDeleteEventMutation } from '@/features/studio/events/queries';
import { useIsOnline } from '@/query/online';

export function EventHeaderActions({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const isOnline = useIsOnline();
  const { mutate: deleteEvent } = useDeleteEventMutation();
  const [isCancellationOpen, setIsCancellationOpen] = useState(false);
  const { id, state } = event;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('events.delete.title'),
      message: t('events.delete.message'),
      confirmLabel: t('events.delete.label'),
      isDestructive: true,
    });
    if (isConfirmed) deleteEvent({ path: { id } }, { onSuccess: goBack });
  }

  function listActions(): MenuAction[] {
    const destructive = { isDestructive: true, disabled: !isOnline };
    const actions: MenuAction[] = [
      {
        label: t('events.duplicate.label'),
        subtitle: t('events.duplicate.hint'),
        icon: Copy,
        onPress: () => router.push(`/studio/events/${id}/duplicate`),
      },
    ];
    if (state === 'draft') {
      actions.push({
        ...destructive,
        label: t('events.delete.label'),
        icon: Trash,
        onPress: confirmDeletion,
      });
    } else if (state !== 'announced' && !event.cancelledAt) {
      actions.push({
        ...destructive,
        label: t('events.cancel.label'),
        icon: Ban,
        onPress: () => setIsCancellationOpen(true),
      });
    }
    return actions;
  }

  return (
    <>
      {canEditEvent(event) && (
        <IconButton
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() => router.push(`/studio/events/${id}/edit`)}
        />
      )}
      <MenuButton title={event.title} actions={listActions()} />
      <CancellationSheet
        eventId={id}
        isOpen={isCancellationOpen}
        onClose={() => setIsCancellationOpen(false)}
      />
    </>
  );
}

interface CancellationSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
}

function CancellationSheet({ eventId, isOpen, onClose }: CancellationSheetProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.cancel' });
  const { mutateAsync: cancelEvent } = useCancelEventMutation(eventId);
  const prompt: Prompt = {
    title: t('title'),
    message: t('message'),
    field: { label: t('reason'), placeholder: t('reasonPlaceholder'), multiline: true },
    textLimits: limits.EventCancellation.reason,
    submitLabel: t('label'),
    isDestructive: true,
    onSubmit: (reason) => cancelEvent({ path: { id: eventId }, body: { reason } }),
  };
  return <PromptSheet prompt={isOpen ? prompt : null} onClose={onClose} />;
}

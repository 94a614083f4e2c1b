import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Collab } from '@/api/generated/types.gen';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { createDateTimeSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePublishCollabMutation } from '@/features/studio/collabs/queries';
import { useCollabConfirmation } from '@/features/studio/collabs/useCollabConfirmation';
import { useIsOnline } from '@/query/online';

export function PublishButtons({ collab }: { collab: Collab }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const isOnline = useIsOnline();
  const confirmCollabAction = useCollabConfirmation();
  const publication = usePublishCollabMutation({ successMessage: t('published') });
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const actionName = collab.status === 'unpublished' ? 'republish' : 'publish';

  async function publishNow(): Promise<void> {
    if (await confirmCollabAction(actionName))
      publication.mutate({ path: { id: collab.id }, body: {} });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t(collab.status === 'scheduled' ? 'schedule.change' : 'schedule.open')}
          icon={CalendarClock}
          variant="secondary"
          disabled={!isOnline}
          onPress={() => setIsScheduleOpen(true)}
        />
        <Button
          label={t(`actions.${actionName}.label`)}
          isBusy={publication.isPending}
          disabled={!isOnline}
          onPress={() => void publishNow()}
        />
      </ButtonRow>
      <Sheet
        isOpen={isScheduleOpen}
        onClose={() => setIsScheduleOpen(false)}
        title={t('schedule.title')}
      >
        <ScheduleForm collab={collab} onScheduled={() => setIsScheduleOpen(false)} />
      </Sheet>
    </>
  );
}

const scheduleSchema = z.object({ publishAt: createDateTimeSchema() });

interface ScheduleFormProps {
  collab: Collab;
  onScheduled: () => void;
}

function ScheduleForm({ collab, onScheduled }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.schedule' });
  const publication = usePublishCollabMutation({ successMessage: t('saved'), showsError: false });
  const form = useAppForm({
    schema: scheduleSchema,
    defaultValues: { publishAt: collab.publishedAt ?? '' },
    warnsBeforeDiscard: false,
    onSubmit: (body) => publication.mutateAsync({ path: { id: collab.id }, body }),
    onSuccess: onScheduled,
  });
  return (
    <>
      <FormDateTimeField
        control={form.control}
        name="publishAt"
        label={t('publishAt')}
        hint={t('hint')}
      />
      <SubmitButton form={form} label={t('submit')} />
    </>
  );
}

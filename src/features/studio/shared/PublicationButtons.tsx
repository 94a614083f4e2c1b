import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { createDateTimeSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/query/online';

interface ScheduleOptions {
  title: string;
  hint: string;
  /** The time that is scheduled already. */
  publishAt: string | null;
  onSubmit: (body: { publishAt: string }) => Promise<unknown>;
}

interface PublicationButtonsProps {
  publishLabel: string;
  isPublishing: boolean;
  onPublish: () => Promise<void>;
  schedule: ScheduleOptions;
}

/** The footer of a record that is not published yet: Schedule, with its sheet, and Publish. */
export function PublicationButtons({
  publishLabel,
  isPublishing,
  onPublish,
  schedule,
}: PublicationButtonsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'schedule' });
  const isOnline = useIsOnline();
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label={t(schedule.publishAt ? 'change' : 'open')}
          icon={CalendarClock}
          variant="secondary"
          disabled={!isOnline}
          onPress={() => setIsScheduleOpen(true)}
        />
        <Button
          label={publishLabel}
          isBusy={isPublishing}
          disabled={!isOnline}
          onPress={() => void onPublish()}
        />
      </ButtonRow>
      <Sheet
        isOpen={isScheduleOpen}
        onClose={() => setIsScheduleOpen(false)}
        title={schedule.title}
      >
        <ScheduleForm schedule={schedule} onScheduled={() => setIsScheduleOpen(false)} />
      </Sheet>
    </>
  );
}

const scheduleSchema = v.object({ publishAt: createDateTimeSchema() });

interface ScheduleFormProps {
  schedule: ScheduleOptions;
  onScheduled: () => void;
}

function ScheduleForm({ schedule, onScheduled }: ScheduleFormProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'schedule' });
  const form = useAppForm({
    schema: scheduleSchema,
    defaultValues: { publishAt: schedule.publishAt ?? '' },
    warnsBeforeDiscard: false,
    onSubmit: schedule.onSubmit,
    onSuccess: onScheduled,
  });
  return (
    <>
      <FormDateTimeField
        control={form.control}
        name="publishAt"
        label={t('publishAt')}
        hint={schedule.hint}
      />
      <SubmitButton form={form} label={t('submit')} />
    </>
  );
}

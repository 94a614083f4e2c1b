import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { EventDetail, NewEvent } from '@/api/generated/types.gen';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormImage } from '@/components/form/FormImage';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { eventSchema, type EventFormValues } from '@/features/studio/events/editor/eventForm';
import { FieldGroup } from '@/features/studio/events/editor/FieldGroup';
import { FormCountField } from '@/features/studio/events/editor/FormCountField';
import { LinkedCollabField } from '@/features/studio/events/editor/LinkedCollabField';
import { PrizeFields } from '@/features/studio/events/editor/PrizeFields';

interface EventEditorProps {
  title: string;
  submitLabel: string;
  defaultValues: EventFormValues;
  draftName?: string;
  saveEvent: (body: NewEvent) => Promise<EventDetail>;
  onSaved: (event: EventDetail) => void;
}

export function EventEditor({
  title,
  submitLabel,
  defaultValues,
  draftName,
  saveEvent,
  onSaved,
}: EventEditorProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.form' });
  const { uploadPhoto } = usePhotoUploader();
  const form = useAppForm({
    schema: eventSchema,
    defaultValues,
    draftName,
    onSubmit: async ({ coverUrl, ...values }) =>
      saveEvent({ ...values, coverUrl: coverUrl && (await uploadPhoto(coverUrl)) }),
    onSuccess: onSaved,
  });
  const { control } = form;

  return (
    <FormScreen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <LinkedCollabField form={form} />
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        maxCharacters={limits.NewEvent.title.maxLength}
      />
      <FormImage
        control={control}
        name="coverUrl"
        shape="cover"
        label={t('cover')}
        hint={t('coverHint')}
        isOptional
      />
      <FieldGroup title={t('schedule')} subtitle={t('scheduleHint')}>
        <FormDateTimeField control={control} name="startsAt" label={t('startsAt')} />
        <FormDateTimeField control={control} name="endsAt" label={t('endsAt')} />
        <FormDateTimeField
          control={control}
          name="announceAt"
          label={t('announceAt')}
          hint={t('announceAtHint')}
        />
      </FieldGroup>
      <PrizeFields control={control} />
      <FieldGroup title={t('entry')}>
        <FormTextField
          control={control}
          name="rules"
          label={t('rules')}
          placeholder={t('rulesPlaceholder')}
          maxCharacters={limits.NewEvent.rules.maxLength}
          multiline
        />
        <FormCountField
          control={control}
          name="minAccountAgeDays"
          label={t('minAccountAge')}
          hint={t('minAccountAgeHint')}
          unit={t('units.days')}
          isOptional
        />
        <Notice icon={Lock} message={t('freezeWarning')} />
      </FieldGroup>
    </FormScreen>
  );
}

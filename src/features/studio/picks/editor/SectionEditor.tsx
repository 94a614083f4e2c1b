import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { getManagedPicksSection } from '@/api/generated/sdk.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { confirmAction } from '@/components/ui/Confirmation';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useCategoryOptions } from '@/features/collabs/categories';
import { ItemList } from '@/features/studio/picks/editor/ItemList';
import {
  buildItemBody,
  buildSectionValues,
  sectionSchema,
  type SectionControl,
  type SectionValues,
} from '@/features/studio/picks/editor/sectionForm';
import { useDeleteSectionMutation, useSaveSectionMutation } from '@/features/studio/picks/queries';
import { ConflictPanel, isVersionConflict } from '@/features/studio/shared/ConflictPanel';
import { useIsOnline } from '@/query/online';

export function SectionEditor({ defaultValues }: { defaultValues: SectionValues }): ReactElement {
  const { t } = useTranslation(['studio', 'picks', 'common']);
  const { uploadPhoto } = usePhotoUploader();
  const saveMutation = useSaveSectionMutation();
  const deletion = useDeleteSectionMutation();
  const form = useAppForm({
    schema: sectionSchema,
    defaultValues,
    warnsBeforeDiscard: !deletion.isSuccess,
    onSubmit: async ({ base, ...values }) => {
      const items = await Promise.all(values.items.map((item) => buildItemBody(item, uploadPhoto)));
      return saveMutation.mutateAsync({ base, body: { ...values, items } });
    },
    onSuccess: goBack,
    onError: (error) => {
      if (!isVersionConflict(error)) showToast({ message: error.message, tone: 'danger' });
    },
  });
  const { control } = form;
  const { kind, base } = defaultValues;

  // Navigation waits for the render that turns the discard warning off.
  useEffect(() => {
    if (deletion.isSuccess) goBack();
  }, [deletion.isSuccess]);

  const footer =
    base && isVersionConflict(saveMutation.error) ? (
      <ConflictPanel
        form={form}
        fetchLatest={() => getManagedPicksSection({ path: { id: base.id } })}
        buildValues={buildSectionValues}
        onResolved={saveMutation.reset}
      />
    ) : (
      <SubmitButton form={form} label={t('common:actions.save')} />
    );
  return (
    <FormScreen
      title={t(`picks.kinds.${kind}.title`)}
      actions={
        base && <DeleteButton onConfirm={() => deletion.mutate({ path: { id: base.id } })} />
      }
      footer={footer}
    >
      {(['title', 'titleKo'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`picks.form.${name}`)}
          maxCharacters={limits.NewPicksSection[name].maxLength}
          isOptional={name === 'titleKo'}
        />
      ))}
      {kind === 'category' && <CategoryField control={control} />}
      {kind === 'rising' ? (
        <Notice message={t('picks:risingRule')} />
      ) : (
        <ItemList control={control} kind={kind} />
      )}
      <ListGroup>
        <FormSwitch control={control} name="active" title={t('picks.form.active')} />
      </ListGroup>
    </FormScreen>
  );
}

function CategoryField({ control }: { control: SectionControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.form' });
  const options = useCategoryOptions();
  return (
    <FormChips
      control={control}
      name="categoryId"
      label={t('category')}
      options={[{ value: '', label: t('anyCategory') }, ...options]}
    />
  );
}

function DeleteButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.delete' });
  const isOnline = useIsOnline();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('label'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon={Trash}
      label={t('label')}
      tone="danger"
      disabled={!isOnline}
      onPress={confirmAndDelete}
    />
  );
}

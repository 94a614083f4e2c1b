import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { Collab, NewCollab } from '@/api/generated/types.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormPhotos } from '@/components/form/FormPhotos';
import { FormPriceField } from '@/components/form/FormPriceField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { QueryView } from '@/components/QueryView';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCategoriesQuery, useCategoryOptions } from '@/features/collabs/categories';
import {
  collabSchema,
  type CollabFormControl,
  type CollabFormValues,
} from '@/features/studio/collabs/collabForm';
import { PartnersField } from '@/features/studio/collabs/PartnersField';
import { FormUrlField } from '@/features/studio/shared/FormUrlField';
import { sizes } from '@/theme/tokens';

interface CollabEditorProps {
  title: string;
  submitLabel: string;
  defaultValues: CollabFormValues;
  draftName?: string;
  saveCollab: (body: NewCollab) => Promise<Collab>;
  onSaved: (collab: Collab) => void;
}

export function CollabEditor({
  title,
  submitLabel,
  defaultValues,
  draftName,
  saveCollab,
  onSaved,
}: CollabEditorProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.form' });
  const { uploadPhotos } = usePhotoUploader();
  const form = useAppForm({
    schema: collabSchema,
    defaultValues,
    draftName,
    onSubmit: async (values) =>
      saveCollab({ ...values, imageUrls: await uploadPhotos(values.imageUrls) }),
    onSuccess: onSaved,
  });
  const { control } = form;

  return (
    <FormScreen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <FormPhotos
        control={control}
        name="imageUrls"
        label={t('photos')}
        hint={t('photosHint')}
        maxCount={limits.NewCollab.imageUrls.maxItems}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        maxCharacters={limits.NewCollab.title.maxLength}
      />
      <PartnersField control={control} />
      <CategoryField control={control} />
      <FormDateTimeField control={control} name="releaseAt" label={t('releaseAt')} />
      <FormPriceField control={control} name="priceKrw" label={t('price')} isOptional />
      <ListGroup>
        <FormSwitch
          control={control}
          name="isLimited"
          title={t('limited')}
          subtitle={t('limitedHint')}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="description"
        label={t('description')}
        maxCharacters={limits.NewCollab.description.maxLength}
        multiline
        isOptional
      />
      <FormUrlField control={control} name="shopUrl" label={t('shopUrl')} isOptional />
    </FormScreen>
  );
}

function CategoryField({ control }: { control: CollabFormControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.form' });
  const options = useCategoryOptions();
  const query = useCategoriesQuery();
  return (
    <QueryView query={query} skeleton={<Skeleton height={sizes.input} />} isCompact>
      {() => (
        <FormChips control={control} name="categoryId" label={t('category')} options={options} />
      )}
    </QueryView>
  );
}

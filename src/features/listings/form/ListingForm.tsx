import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing, NewListing } from '@/api/generated/types.gen';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { AreaField } from '@/features/listings/form/AreaField';
import {
  CategoryFields,
  CollabField,
  ConditionField,
  DescriptionField,
  PhotosField,
  TitleField,
} from '@/features/listings/form/ItemFields';
import { listingSchema, type ListingValues } from '@/features/listings/form/listingSchema';
import { PriceField } from '@/features/listings/form/PriceField';
import { PrizeField } from '@/features/listings/form/PrizeField';

interface ListingFormProps {
  /** The listing that is being edited. */
  listing?: Listing;
  defaultValues: ListingValues;
  draftName: string;
  onSubmit: (body: NewListing) => Promise<Listing>;
  onSuccess: (listing: Listing) => void;
}

export function ListingForm({ listing, onSubmit, ...formOptions }: ListingFormProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { uploadPhotos } = usePhotoUploader();
  const form = useAppForm({
    ...formOptions,
    schema: listingSchema,
    onSubmit: async ({ collab, photoUrls, ...fields }) =>
      onSubmit({
        ...fields,
        collabId: collab?.id ?? null,
        photoUrls: await uploadPhotos(photoUrls),
      }),
  });
  return (
    <FormScreen
      title={t(listing ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <SubmitButton form={form} label={t(listing ? 'common:actions.save' : 'form.publish')} />
      }
    >
      <PhotosField form={form} />
      <CollabField form={form} />
      <PrizeField form={form} listing={listing} />
      <TitleField form={form} />
      <CategoryFields form={form} />
      <ConditionField form={form} />
      <PriceField form={form} />
      <DescriptionField form={form} />
      <AreaField form={form} />
    </FormScreen>
  );
}

import { router } from 'expo-router';
import * as v from 'valibot';

import { FormChips } from '@/components/form/FormChips';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormImage } from '@/components/form/FormImage';
import { FormPhotos } from '@/components/form/FormPhotos';
import { FormPriceField } from '@/components/form/FormPriceField';
import { FormSwitch } from '@/components/form/FormSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import * as schemas from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { useWriteMutation } from '@/query/useWriteMutation';

const schema = v.object({
  title: schemas.createTextSchema({ maxLength: 10 }),
  priceKrw: schemas.allowBlank(schemas.createPriceSchema({ minimum: 1000, maximum: 1_000_000 })),
  condition: schemas.createChoiceSchema<'new' | 'worn'>(),
  releaseAt: schemas.allowBlank(schemas.createDateTimeSchema()),
  isLimited: v.boolean(),
  photoUrls: schemas.createPhotosSchema({ maxItems: 10 }),
  logoUrl: schemas.optionalPhotoSchema,
});

interface ExampleFormProps {
  draftName?: string;
  saveRecord: (record: object) => Promise<unknown>;
}

/** A form with one field of every kind. */
export function ExampleFormScreen({ draftName, saveRecord }: ExampleFormProps) {
  const { uploadPhoto, uploadPhotos } = usePhotoUploader();
  const { mutateAsync } = useWriteMutation({ mutationFn: (record: object) => saveRecord(record) });
  const form = useAppForm({
    schema,
    draftName,
    defaultValues: {
      title: '',
      priceKrw: '',
      condition: 'new',
      releaseAt: '',
      isLimited: false,
      photoUrls: [],
      logoUrl: null,
    },
    onSubmit: async (values) =>
      mutateAsync({
        ...values,
        photoUrls: await uploadPhotos(values.photoUrls),
        logoUrl: values.logoUrl && (await uploadPhoto(values.logoUrl)),
      }),
    onSuccess: () => router.back(),
  });
  const { control } = form;
  const conditions = [
    { value: 'new', label: 'New' },
    { value: 'worn', label: 'Worn' },
  ];
  return (
    <FormScreen title="Example" footer={<SubmitButton form={form} label="Save" />}>
      <FormPhotos control={control} name="photoUrls" label="Photos" maxCount={10} />
      <FormImage control={control} name="logoUrl" label="Logo" shape="avatar" />
      <FormTextField control={control} name="title" label="Title" onSubmitEditing={form.submit} />
      <FormPriceField control={control} name="priceKrw" label="Price" />
      <FormChips control={control} name="condition" label="Condition" options={conditions} />
      <FormDateTimeField control={control} name="releaseAt" label="Release" />
      <FormSwitch control={control} name="isLimited" title="Limited" />
    </FormScreen>
  );
}

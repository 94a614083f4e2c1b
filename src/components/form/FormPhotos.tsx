import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '@/components/form/fieldBinding';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { useHasFailedUpload } from '@/components/photos/uploads';
import { Field, type FieldProps } from '@/components/ui/Field';

interface PhotosProps extends Omit<FieldProps, 'error'> {
  maxCount: number;
}

/** Ordered photos. Validate them with `createPhotosSchema` and submit them with `uploadPhotos`. */
export function FormPhotos<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  hint,
  ...fieldProps
}: FieldBinding<Values, Output, FormPhoto[]> & PhotosProps): ReactElement {
  const { t } = useTranslation('photos');
  const { field, fieldState } = useController({ control, name });
  const photos: FormPhoto[] = field.value;
  const uploadError = useHasFailedUpload(photos) ? t('uploadFailed') : undefined;
  return (
    <Field
      {...fieldProps}
      counter={{ count: photos.length, max: maxCount }}
      hint={photos.length > 1 ? t('reorderHint') : hint}
      error={fieldState.error?.message ?? uploadError}
    >
      <PhotoPicker photos={photos} maxCount={maxCount} onChange={field.onChange} />
    </Field>
  );
}

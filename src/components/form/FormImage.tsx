import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldBinding } from '@/components/form/fieldBinding';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { SinglePhotoPicker, type PhotoShape } from '@/components/photos/SinglePhotoPicker';
import { useHasFailedUpload } from '@/components/photos/uploads';
import { Field, type FieldProps } from '@/components/ui/Field';

interface ImageProps extends Omit<FieldProps, 'error'> {
  shape: PhotoShape;
}

/** An avatar, logo or cover. Submit it with `uploadPhoto`. */
export function FormImage<Values extends FieldValues, Output>({
  control,
  name,
  shape,
  ...fieldProps
}: FieldBinding<Values, Output, FormPhoto | null> & ImageProps): ReactElement {
  const { t } = useTranslation('photos');
  const { field, fieldState } = useController({ control, name });
  const uploadError = useHasFailedUpload(field.value ? [field.value] : [])
    ? t('uploadFailed')
    : undefined;
  return (
    <Field {...fieldProps} error={fieldState.error?.message ?? uploadError}>
      <SinglePhotoPicker
        label={fieldProps.label}
        shape={shape}
        photo={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldBinding';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { SinglePhotoPicker, type PhotoShape } from '@/components/photos/SinglePhotoPicker';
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
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <SinglePhotoPicker
        label={fieldProps.label}
        shape={shape}
        photo={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

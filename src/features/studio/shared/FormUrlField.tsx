import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';

/** Validate it with `createUrlSchema`. */
export function FormUrlField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return (
    <FormTextField
      icon={Link}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

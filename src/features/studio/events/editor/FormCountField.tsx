import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import { Text } from '@/components/ui/Text';

/** An integer followed by its `unit`. */
export function FormCountField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { unit: string }): ReactElement {
  return (
    <FormTextField
      inputMode="numeric"
      trailing={<Text tone="secondary">{unit}</Text>}
      {...fieldProps}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldBinding';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export type FormTextFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output,
  string
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'maxLength' | 'ref'> & {
    /** Formats the text for display. */
    formatText?: (text: string) => string;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={formatText ? formatText(value) : value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

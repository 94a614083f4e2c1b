import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldBinding';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Option } from '@/components/ui/types';

interface ChipsProps extends Omit<FieldProps, 'error'> {
  options: readonly Option<string>[];
  disabled?: boolean;
}

/** A single choice. Validate it with `createChoiceSchema`. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  disabled,
  ...fieldProps
}: FieldBinding<Values, Output, string> & ChipsProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChoiceChips
        label={fieldProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}

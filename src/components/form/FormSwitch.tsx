import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldBinding } from '@/components/form/fieldBinding';
import { SwitchRow } from '@/components/ui/SwitchRow';

type RowProps = Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onValueChange'>;

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output, boolean> & RowProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rowProps} value={value} onValueChange={onChange} />;
}

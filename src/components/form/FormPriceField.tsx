import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import { formatNumber, parsePrice } from '@/lib/numbers';

/** Text that is not a positive price stays as typed, so deleting the 1 of 100,000 keeps the zeros. */
function formatPriceText(text: string): string {
  const priceKrw = parsePrice(text);
  return priceKrw ? formatNumber(priceKrw) : text;
}

/** A won amount with thousands separators. Validate it with `createPriceSchema`. */
export function FormPriceField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField prefix="₩" inputMode="numeric" formatText={formatPriceText} {...props} />;
}

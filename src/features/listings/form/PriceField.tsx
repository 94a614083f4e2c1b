import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPriceField } from '@/components/form/FormPriceField';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';

export function PriceField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const collab = useWatch({ control: form.control, name: 'collab' });
  return (
    <FormPriceField
      control={form.control}
      name="priceKrw"
      label={t('form.price')}
      placeholder="0"
      hint={collab?.priceKrw ? t('detail.retail', { price: collab.priceKrw }) : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormPriceField } from '@/components/form/FormPriceField';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';
import { PriceGuide } from '@/features/trades/prices/PriceGuide';

export function PriceField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation('market');
  const collab = useWatch({ control: form.control, name: 'collab' });

  function setPrice(priceKrw: number): void {
    form.setValue('priceKrw', String(priceKrw), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View>
      <FormPriceField
        control={form.control}
        name="priceKrw"
        label={t('form.price')}
        placeholder="0"
        hint={collab?.priceKrw ? t('detail.retail', { price: collab.priceKrw }) : undefined}
      />
      {collab && <PriceGuide collabId={collab.id} onSelect={setPrice} />}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { ListingCard } from '@/api/generated/types.gen';
import { FormPriceField } from '@/components/form/FormPriceField';
import { createPriceSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useSheetForm } from '@/components/form/useSheetForm';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { showToast } from '@/components/ui/Toast';
import { useUpdateListingMutation } from '@/features/market/queries';

const PRICE_LIMITS = limits.ListingChanges.priceKrw;
const DISCOUNT_PERCENTS = [5, 10, 15, 20];

const priceSchema = v.object({ priceKrw: createPriceSchema(PRICE_LIMITS) });

/** Rounds down to a valid price. */
function applyDiscount(priceKrw: number, percent: number): number {
  const { minimum, multipleOf } = PRICE_LIMITS;
  const stepCount = Math.floor((priceKrw * (100 - percent)) / (100 * multipleOf));
  return Math.max(minimum, stepCount * multipleOf);
}

interface PriceSheetProps {
  /** Null closes the sheet. */
  listing: ListingCard | null;
  onClose: () => void;
}

export function PriceSheet({ listing, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const update = useUpdateListingMutation();
  const form = useSheetForm(listing !== null, {
    schema: priceSchema,
    defaultValues: { priceKrw: String(listing?.priceKrw ?? '') },
    onSubmit: async (body) => listing && update.mutateAsync({ path: { id: listing.id }, body }),
    onSuccess: () => {
      onClose();
      showToast({ message: t('selling.priceChanged'), tone: 'success' });
    },
  });

  return (
    <Sheet
      isOpen={listing !== null}
      onClose={onClose}
      title={t('selling.actions.changePrice')}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      {listing && (
        <>
          <ListRow
            title={listing.title}
            subtitle={t('selling.currentPrice', { price: listing.priceKrw })}
            leading={<Thumbnail photo={listing.photos[0]} />}
            isCompact
          />
          <FormPriceField
            control={form.control}
            name="priceKrw"
            label={t('selling.newPrice')}
            hint={
              listing.saveCount > 0
                ? t('selling.priceDropHint', { count: listing.saveCount })
                : undefined
            }
            selectTextOnFocus
          />
          <ChipRow>
            {DISCOUNT_PERCENTS.map((percent) => (
              <Chip
                key={percent}
                label={`−${percent}%`}
                onPress={() =>
                  form.setValue('priceKrw', String(applyDiscount(listing.priceKrw, percent)), {
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </ChipRow>
        </>
      )}
    </Sheet>
  );
}

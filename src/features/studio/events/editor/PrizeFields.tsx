import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FulfillmentMethod, PrizeKind } from '@/api/generated/types.gen';
import { FormChips } from '@/components/form/FormChips';
import { FormPriceField } from '@/components/form/FormPriceField';
import { FormTextField } from '@/components/form/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { getCategoryName, useCategoriesQuery } from '@/features/collabs/categories';
import { getPrizeFields, type EventFormControl } from '@/features/studio/events/editor/eventForm';
import { FieldGroup } from '@/features/studio/events/editor/FieldGroup';
import { FormCountField } from '@/features/studio/events/editor/FormCountField';
import { FormListField } from '@/features/studio/shared/FormListField';
import { FormUrlField } from '@/features/studio/shared/FormUrlField';
import { formatList } from '@/features/studio/shared/schemas';
import { useLanguage } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

const PRIZE_KINDS: PrizeKind[] = ['gift', 'purchase'];
const METHODS: FulfillmentMethod[] = ['delivery', 'pickup'];

/** What winners get, and how they receive it. */
export function PrizeFields({ control }: { control: EventFormControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const [prizeKind, fulfillmentMethod] = useWatch({
    control,
    name: ['prizeKind', 'fulfillmentMethod'],
  });
  const { hasPrice, hasCheckout, hasPickup, hasDeadline } = getPrizeFields({
    prizeKind,
    fulfillmentMethod,
  });
  return (
    <>
      <FieldGroup title={t('form.prize')}>
        <FormChips
          control={control}
          name="prizeKind"
          label={t('form.prizeKind')}
          options={PRIZE_KINDS.map((value) => ({ value, label: t(`prizeKinds.${value}`) }))}
        />
        {hasPrice && (
          <FormPriceField
            control={control}
            name="priceKrw"
            label={t('form.price')}
            hint={t('form.priceHint')}
          />
        )}
        <FormCountField
          control={control}
          name="winnerCount"
          label={t('form.winnerCount')}
          unit={t('form.units.people')}
        />
        <SizesField control={control} />
      </FieldGroup>
      <FieldGroup title={t('form.afterDraw')}>
        <FormChips
          control={control}
          name="fulfillmentMethod"
          label={t('form.fulfillment')}
          options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        />
        {hasCheckout && (
          <FormUrlField
            control={control}
            name="checkoutUrl"
            label={t('form.checkoutUrl')}
            hint={t('form.checkoutUrlHint')}
          />
        )}
        {hasPickup && (
          <>
            <FormTextField
              control={control}
              name="pickupLocation"
              icon={MapPin}
              label={t('form.pickupLocation')}
            />
            <FormTextField
              control={control}
              name="pickupHours"
              icon={Clock}
              label={t('form.pickupHours')}
              placeholder={t('form.pickupHoursPlaceholder')}
            />
          </>
        )}
        <FormCountField
          control={control}
          name="claimPeriodHours"
          label={t('form.claimPeriod')}
          hint={t('form.claimPeriodHint')}
          unit={t('form.units.hours')}
        />
        {hasDeadline && (
          <FormCountField
            control={control}
            name="fulfillmentPeriodDays"
            label={t(`form.fulfillmentPeriod.${fulfillmentMethod}`)}
            hint={t('form.fulfillmentPeriodHint')}
            unit={t('form.units.days')}
          />
        )}
      </FieldGroup>
    </>
  );
}

/** The sizes, with a chip for each category that fills in its size list. */
function SizesField({ control }: { control: EventFormControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events.form' });
  const language = useLanguage();
  const { onChange } = useController({ control, name: 'sizes' }).field;
  const categories = useCategoriesQuery().data?.filter(({ sizes }) => sizes.length > 1);
  return (
    <View style={styles.sizes}>
      <FormListField
        control={control}
        name="sizes"
        label={t('sizes')}
        placeholder={t('sizesPlaceholder')}
        multiline
        isOptional
      />
      <ChipRow isScrollable>
        {categories?.map((category) => (
          <Chip
            key={category.id}
            icon={Ruler}
            label={getCategoryName(category, language)}
            onPress={() => onChange(formatList(category.sizes))}
          />
        ))}
      </ChipRow>
      <Notice title={t('sizesNote.title')} message={t('sizesNote.message')} />
    </View>
  );
}

const styles = StyleSheet.create({
  sizes: { gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormPriceField } from '@/components/form/FormPriceField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { useCategoriesQuery, useCategoryOptions } from '@/features/collabs/categories';
import { applyScope, getScopeCategoryId } from '@/features/market/browse/filters';
import type { FilterForm } from '@/features/market/browse/filterSchema';
import { CollabSelectField } from '@/features/market/CollabSelectField';
import { LISTING_STATUSES, listSizes, useListingLabels } from '@/features/market/labels';
import { parsePrice } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

const MAX_PRICE_PRESETS = [50_000, 100_000, 200_000, 300_000, 500_000];

interface FilterProps {
  form: FilterForm;
}

export function ScopeFilter({ form }: FilterProps): ReactElement {
  const { t } = useTranslation('market');
  const categoryOptions = useCategoryOptions();
  const [collab, categoryId] = useWatch({ control: form.control, name: ['collab', 'categoryId'] });
  return (
    <>
      <CollabSelectField
        label={t('filters.collab')}
        placeholder={t('filters.anyCollab')}
        collab={collab}
        onChange={(value) => form.reset(applyScope(form.getValues(), { collab: value }))}
      />
      <Field label={t('filters.category')}>
        <ChoiceChips
          label={t('filters.category')}
          options={[{ value: null, label: t('browse.all') }, ...categoryOptions]}
          value={getScopeCategoryId({ collab, categoryId })}
          onChange={(value) => form.reset(applyScope(form.getValues(), { categoryId: value }))}
        />
      </Field>
    </>
  );
}

/** Offers the sizes of the selected category, or of every category in one scrolling row. */
export function SizeFilter({ form }: FilterProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatSize } = useListingLabels();
  const { data: categories = [] } = useCategoriesQuery();
  const [collab, categoryId, sizes] = useWatch({
    control: form.control,
    name: ['collab', 'categoryId', 'sizes'],
  });
  const category = categories.find(({ id }) => id === getScopeCategoryId({ collab, categoryId }));
  // A size that was selected before the category may be missing from its list.
  const offeredSizes = [...new Set([...listSizes(category ? [category] : categories), ...sizes])];

  function toggleSize(size: string): void {
    form.setValue(
      'sizes',
      sizes.includes(size) ? sizes.filter((item) => item !== size) : [...sizes, size],
    );
  }

  return (
    <Field label={t('filters.size')}>
      <ChipRow isScrollable={!category}>
        {offeredSizes.map((size) => (
          <Chip
            key={size}
            label={formatSize(size)}
            isSelected={sizes.includes(size)}
            onPress={() => toggleSize(size)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function PriceFilter({ form }: FilterProps): ReactElement {
  const { t } = useTranslation('market');
  const maxPrice = parsePrice(useWatch({ control: form.control, name: 'maxPrice' }));
  const fieldProps = { control: form.control, isLabelHidden: true, style: styles.priceField };
  return (
    <Field label={t('filters.price')}>
      <View style={styles.priceRow}>
        <FormPriceField
          {...fieldProps}
          name="minPrice"
          label={t('filters.minPrice')}
          placeholder={t('filters.min')}
        />
        <FormPriceField
          {...fieldProps}
          name="maxPrice"
          label={t('filters.maxPrice')}
          placeholder={t('filters.max')}
        />
      </View>
      <ChipRow isScrollable>
        {MAX_PRICE_PRESETS.map((max) => (
          <Chip
            key={max}
            label={t('filters.priceUpTo', { max })}
            isSelected={max === maxPrice}
            onPress={() =>
              form.setValue('maxPrice', max === maxPrice ? '' : String(max), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function StatusFilter({ form }: FilterProps): ReactElement {
  const { t } = useTranslation('market');
  const status = useWatch({ control: form.control, name: 'status' });
  const options = LISTING_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <Field label={t('filters.status')}>
      <ChoiceChips
        label={t('filters.status')}
        options={[{ value: null, label: t('browse.all') }, ...options]}
        value={status}
        onChange={(value) => form.setValue('status', value)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', gap: spacing.sm },
  priceField: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseIfValid } from '@/components/form/schemas';
import { useSheetForm } from '@/components/form/useSheetForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import {
  PriceFilter,
  ScopeFilter,
  SizeFilter,
  StatusFilter,
} from '@/features/market/browse/FilterFields';
import {
  buildFilterQuery,
  NO_FILTERS,
  type ListingFilters,
} from '@/features/market/browse/filters';
import {
  buildFilterValues,
  filterSchema,
  type FilterForm,
} from '@/features/market/browse/filterSchema';
import { useListingCountQuery } from '@/features/market/queries';
import { spacing } from '@/theme/tokens';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: ListingFilters;
  /** Included in the result count. */
  keyword: string | undefined;
  onApply: (filters: ListingFilters) => void;
}

/** Edits a copy of `filters`. Closing the sheet without applying discards the copy. */
export function FilterSheet({
  isOpen,
  onClose,
  filters,
  keyword,
  onApply,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const form = useSheetForm(isOpen, {
    schema: filterSchema,
    defaultValues: buildFilterValues(filters),
    onSubmit: async (values) => onApply(values),
    onSuccess: onClose,
  });
  const footer = (
    <View style={styles.footer}>
      <Button
        label={t('common:actions.reset')}
        variant="secondary"
        style={styles.resetButton}
        onPress={() => form.reset(buildFilterValues(NO_FILTERS))}
      />
      <ApplyButton control={form.control} keyword={keyword} onPress={form.submit} />
    </View>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.title')} footer={footer}>
      <ScopeFilter form={form} />
      <SizeFilter form={form} />
      <PriceFilter form={form} />
      <StatusFilter form={form} />
    </Sheet>
  );
}

interface ApplyButtonProps extends Pick<FilterSheetProps, 'keyword'> {
  control: FilterForm['control'];
  onPress: () => unknown;
}

function ApplyButton({ control, keyword, onPress }: ApplyButtonProps): ReactElement {
  const { t } = useTranslation('market');
  const filters = parseIfValid(filterSchema, useWatch({ control }));
  const { data: result } = useListingCountQuery(filters && buildFilterQuery(filters, keyword));
  const label =
    filters && result
      ? t(result.isCapped ? 'filters.showCapped' : 'filters.showCount', { count: result.count })
      : t('filters.show');
  return <Button label={label} onPress={onPress} style={styles.applyButton} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.md },
  resetButton: { minWidth: 92 },
  applyButton: { flex: 1 },
});

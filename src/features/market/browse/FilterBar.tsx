import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCategoryOptions } from '@/features/collabs/categories';
import {
  applyScope,
  getScopeCategoryId,
  type ListingFilters,
  type ListingSort,
} from '@/features/market/browse/filters';
import { FilterSheet } from '@/features/market/browse/FilterSheet';
import { SortChip } from '@/features/market/browse/SortChip';
import { useListingLabels } from '@/features/market/labels';
import { spacing } from '@/theme/tokens';

interface AppliedFilter {
  label: string;
  /** The values that remove the filter. */
  removal: Partial<ListingFilters>;
}

/** The applied filters other than the category, which has chips of its own. */
function useAppliedFilters({
  collab,
  sizes,
  minPrice,
  maxPrice,
  status,
}: ListingFilters): AppliedFilter[] {
  const { t } = useTranslation('market');
  const { formatSize, formatPriceRange } = useListingLabels();
  const applied: AppliedFilter[] = [];
  if (collab) applied.push({ label: collab.title, removal: { collab: null } });
  for (const size of sizes) {
    applied.push({
      label: formatSize(size),
      removal: { sizes: sizes.filter((item) => item !== size) },
    });
  }
  if (minPrice !== null || maxPrice !== null) {
    applied.push({
      label: formatPriceRange(minPrice, maxPrice),
      removal: { minPrice: null, maxPrice: null },
    });
  }
  if (status) applied.push({ label: t(`status.${status}`), removal: { status: null } });
  return applied;
}

interface FilterBarProps {
  filters: ListingFilters;
  sort: ListingSort;
  keyword: string | undefined;
  onFiltersChange: (filters: ListingFilters) => void;
  onSortChange: (sort: ListingSort) => void;
}

export function FilterBar({
  filters,
  sort,
  keyword,
  onFiltersChange,
  onSortChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('market');
  const categoryOptions = useCategoryOptions();
  const appliedFilters = useAppliedFilters(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = appliedFilters.length;

  return (
    <View style={styles.bar}>
      <ChipRow isScrollable>
        <Chip
          icon={SlidersHorizontal}
          label={count > 0 ? String(count) : t('filters.title')}
          aria-label={count > 0 ? t('filters.applied', { count }) : undefined}
          variant={count > 0 ? 'tonal' : 'outline'}
          onPress={() => setIsSheetOpen(true)}
        />
        <SortChip sort={sort} onChange={onSortChange} />
        {[{ value: null, label: t('browse.all') }, ...categoryOptions].map(({ value, label }) => (
          <Chip
            key={String(value)}
            role="radio"
            label={label}
            isSelected={value === getScopeCategoryId(filters)}
            onPress={() => onFiltersChange(applyScope(filters, { categoryId: value }))}
          />
        ))}
      </ChipRow>
      {count > 0 && (
        <ChipRow isScrollable>
          {appliedFilters.map(({ label, removal }) => (
            <Chip
              key={label}
              label={label}
              aria-label={t('browse.removeFilter', { label })}
              variant="tonal"
              trailingIcon={X}
              onPress={() => onFiltersChange({ ...filters, ...removal })}
            />
          ))}
        </ChipRow>
      )}
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filters={filters}
        keyword={keyword}
        onApply={onFiltersChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ListingAlertButton } from '@/features/market/alerts/ListingAlertButton';
import { CollabSuggestions } from '@/features/market/browse/CollabSuggestions';
import { FilterBar } from '@/features/market/browse/FilterBar';
import {
  applyScope,
  buildFilterQuery,
  NO_FILTERS,
  type ListingFilters,
  type ListingSort,
} from '@/features/market/browse/filters';
import { NoListingsView } from '@/features/market/browse/NoListingsView';
import { ListingGrid } from '@/features/market/ListingGrid';
import { useListingList } from '@/features/market/queries';
import { spacing } from '@/theme/tokens';

interface ListingBrowserProps {
  keyword?: string;
  initialFilters?: ListingFilters;
  initialSort?: ListingSort;
}

/** The filter bar above the grid of matching listings. */
export function ListingBrowser({
  keyword,
  initialFilters = NO_FILTERS,
  initialSort = 'newest',
}: ListingBrowserProps): ReactElement {
  const { t } = useTranslation('market');
  const [filters, setFilters] = useState(initialFilters);
  const [sort, setSort] = useState(initialSort);
  const query = { ...buildFilterQuery(filters, keyword), sort };
  const list = useListingList(query);

  const header = (
    <View style={styles.header}>
      {!!keyword && !filters.collab && (
        <CollabSuggestions
          keyword={keyword}
          onSelect={(collab) => setFilters(applyScope(filters, { collab }))}
        />
      )}
      {filters.collab && list.items.length > 0 && (
        <ListingAlertButton collab={filters.collab} initialSize={filters.sizes[0]} />
      )}
      <Text variant="caption" tone="secondary">
        {t('intermediary')}
      </Text>
    </View>
  );

  return (
    <>
      <FilterBar
        filters={filters}
        sort={sort}
        keyword={keyword}
        onFiltersChange={setFilters}
        onSortChange={setSort}
      />
      <ListingGrid
        // The results of a new query start at the top.
        key={JSON.stringify(query)}
        list={list}
        header={header}
        empty={
          <NoListingsView
            filters={filters}
            keyword={keyword}
            onClearFilters={() => setFilters(NO_FILTERS)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.md },
});

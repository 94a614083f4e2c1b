import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { NoBrandsView } from '@/features/brands/NoBrandsView';
import { useBrandList } from '@/features/brands/queries';
import { BrandPreviewCard, BrandPreviewSkeleton } from '@/features/discover/BrandPreviewCard';
import { useSearchText } from '@/lib/useSearchText';
import { spacing } from '@/theme/tokens';

const FILTERS = ['all', 'brand', 'creator'] as const;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'brands']);
  const { text, setText, searchQuery } = useSearchText();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const list = useBrandList({ q: searchQuery, kind: filter === 'all' ? undefined : filter });
  return (
    <Screen title={t('title')}>
      <View style={styles.controls}>
        <SearchField value={text} onChangeText={setText} placeholder={t('brands:search')} />
        <ChoiceChips
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
      </View>
      <PaginatedList
        // A new key starts the new results at the top.
        key={`${filter}:${searchQuery}`}
        list={list}
        layout="cards"
        renderItem={(brand) => <BrandPreviewCard brand={brand} />}
        skeleton={<BrandPreviewSkeleton />}
        empty={<NoBrandsView isSearch={searchQuery !== undefined} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

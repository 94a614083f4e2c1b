import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import { BrandRow } from '@/features/brands/BrandRow';
import { NoBrandsView } from '@/features/brands/NoBrandsView';
import { useBrandList } from '@/features/brands/queries';
import { NewButton } from '@/features/studio/shared/NewButton';
import { useSearchText } from '@/lib/useSearchText';
import { spacing } from '@/theme/tokens';

function openNewBrand(): void {
  router.push('/studio/brands/new');
}

export function BrandsScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'brands']);
  const { text, setText, searchQuery } = useSearchText();
  const list = useBrandList({ q: searchQuery });
  return (
    <Screen
      title={t('brands.title')}
      actions={<NewButton label={t('brands.new')} onPress={openNewBrand} />}
    >
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('brands:search')}
        style={styles.searchField}
      />
      <PaginatedList
        key={searchQuery}
        list={list}
        renderItem={(brand) => (
          <BrandRow brand={brand} onPress={() => router.push(`/studio/brands/${brand.id}`)} />
        )}
        empty={
          searchQuery ? (
            <NoBrandsView isSearch />
          ) : (
            <StateView
              kind="empty"
              icon={Store}
              title={t('brands:none.title')}
              message={t('home.setup.firstBrand.message')}
              action={{ label: t('home.setup.firstBrand.action'), onPress: openNewBrand }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandKind } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { FollowableBrandRow } from '@/features/brands/BrandRow';
import { NoBrandsView } from '@/features/brands/NoBrandsView';
import { useBrandList } from '@/features/brands/queries';
import { PreviewCard, PreviewCardSkeleton } from '@/features/discover/PreviewCard';
import { SuggestedUserList, SuggestedUserRail } from '@/features/discover/SuggestedUsers';
import { UserResults } from '@/features/search/SearchResults';
import { useIsTyping } from '@/features/search/useIsTyping';
import { useSearchText } from '@/lib/useSearchText';
import { spacing } from '@/theme/tokens';

const FILTERS = ['all', 'brand', 'creator', 'member'] as const;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'brands']);
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((value) => value === params.filter) ?? 'all';
  const { text, setText, searchQuery } = useSearchText();
  const isTyping = useIsTyping(text, searchQuery);
  const memberList = searchQuery ? (
    <UserResults query={searchQuery} isTyping={isTyping} />
  ) : (
    <SuggestedUserList />
  );

  return (
    <Screen title={t('title')}>
      <View style={styles.controls}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t(filter === 'member' ? 'searchMembers' : 'brands:search')}
        />
        <ChoiceChips
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
          isScrollable
        />
      </View>
      {filter === 'member' ? (
        memberList
      ) : (
        <BrandList kind={filter === 'all' ? undefined : filter} searchQuery={searchQuery} />
      )}
    </Screen>
  );
}

interface BrandListProps {
  kind: BrandKind | undefined;
  searchQuery: string | undefined;
}

function BrandList({ kind, searchQuery }: BrandListProps): ReactElement {
  const { t } = useTranslation('discover');
  const list = useBrandList({ q: searchQuery, kind });
  return (
    <PaginatedList
      // A new key starts the new results at the top.
      key={`${kind}:${searchQuery}`}
      list={list}
      layout="cards"
      header={!kind && !searchQuery && <SuggestedUserRail />}
      renderItem={(brand) => (
        <PreviewCard
          images={brand.recentImages}
          imagesLabel={t('collabsOf', { name: brand.name })}
          href={`/brands/${brand.id}`}
        >
          <FollowableBrandRow brand={brand} isCompact />
        </PreviewCard>
      )}
      skeleton={<PreviewCardSkeleton />}
      empty={<NoBrandsView isSearch={searchQuery !== undefined} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import type { ListingStatus } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { MyListingRow } from '@/features/listings/selling/MyListingRow';
import { useSellerActions } from '@/features/listings/selling/useSellerActions';
import { LISTING_STATUSES } from '@/features/market/labels';
import { useMyListingList } from '@/features/market/queries';
import { formatNumber } from '@/lib/numbers';
import { useSearchText } from '@/lib/useSearchText';
import { spacing } from '@/theme/tokens';

function openNewListing(): void {
  router.push('/listings/new');
}

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const [status, setStatus] = useState<ListingStatus>('active');
  const { text, setText, searchQuery } = useSearchText();
  const list = useMyListingList(status, searchQuery);
  const { listActions, sheets } = useSellerActions();
  // While a tab or a search loads, the previous page supplies the counts, but not the rows.
  const counts = list.query.data?.pages[0]?.counts;
  const tabs = LISTING_STATUSES.map((value) => ({
    value,
    label: t(`status.${value}`) + (counts ? ` ${formatNumber(counts[value])}` : ''),
  }));

  return (
    <Screen
      title={t('selling.title')}
      actions={<Button label={t('sell')} icon={Plus} size="small" onPress={openNewListing} />}
    >
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('selling.search')}
        maxLength={limits.list_my_listings.q.maxLength}
        style={styles.searchField}
      />
      <Tabs options={tabs} value={status} onChange={setStatus} hasGutters />
      {list.query.isPlaceholderData ? (
        <ScreenScroll>
          <SkeletonRows rowCount={6} />
        </ScreenScroll>
      ) : (
        <PaginatedList
          key={status}
          list={list}
          renderItem={(listing) => (
            <MyListingRow listing={listing} actions={listActions(listing)} />
          )}
          empty={
            searchQuery ? (
              <NoMatchesView onClear={() => setText('')} />
            ) : (
              <EmptyView status={status} />
            )
          }
        />
      )}
      {sheets}
    </Screen>
  );
}

function EmptyView({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation('market');
  return (
    <StateView
      kind="empty"
      icon={Tag}
      title={t(`selling.empty.${status}.title`)}
      message={t(`selling.empty.${status}.message`)}
      action={
        status === 'active'
          ? { label: t('browse.none.action'), onPress: openNewListing }
          : undefined
      }
    />
  );
}

function NoMatchesView({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('market');
  return (
    <StateView
      kind="empty"
      icon={SearchX}
      title={t('browse.noMatches.title')}
      message={t('selling.noMatches.message')}
      action={{ label: t('selling.noMatches.action'), onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});

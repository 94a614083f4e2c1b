import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { MyListingRow } from '@/features/listings/selling/MyListingRow';
import { useSellerActions } from '@/features/listings/selling/useSellerActions';
import { LISTING_STATUSES } from '@/features/market/labels';
import { useMyListingList } from '@/features/market/queries';
import { formatNumber } from '@/lib/numbers';

function openNewListing(): void {
  router.push('/listings/new');
}

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const [status, setStatus] = useState<ListingStatus>('active');
  const list = useMyListingList(status);
  const { listActions, sheets } = useSellerActions();
  // While a tab loads, the previous tab's page supplies the counts, but not the rows.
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
          }
        />
      )}
      {sheets}
    </Screen>
  );
}

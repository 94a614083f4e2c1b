import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { ListingGrid } from '@/features/market/ListingGrid';
import { useSavedListingList } from '@/features/market/queries';

export function SavedListingsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const list = useSavedListingList();
  return (
    <Screen title={t('saved.title')}>
      <ListingGrid
        list={list}
        empty={
          <StateView
            kind="empty"
            icon={Bookmark}
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={{ label: t('saved.empty.action'), onPress: () => router.dismissTo('/market') }}
          />
        }
      />
    </Screen>
  );
}

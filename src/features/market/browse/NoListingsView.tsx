import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { ListingAlertSheet } from '@/features/market/alerts/ListingAlertSheet';
import { buildFilterQuery, type ListingFilters } from '@/features/market/browse/filters';

interface NoListingsViewProps {
  filters: ListingFilters;
  keyword: string | undefined;
  onClearFilters: () => void;
}

export function NoListingsView({
  filters,
  keyword,
  onClearFilters,
}: NoListingsViewProps): ReactElement {
  const { t } = useTranslation('market');
  const [isAlertOpen, setIsAlertOpen] = useState(false);
  const hasFilters = Object.values(buildFilterQuery(filters, undefined)).some(
    (value) => value !== undefined,
  );

  if (filters.collab) {
    return (
      <>
        <StateView
          kind="empty"
          icon={BellRing}
          title={t('browse.noMatches.title')}
          message={t('browse.noCollabMatches')}
          action={{ label: t('alerts.set'), onPress: () => setIsAlertOpen(true) }}
        />
        <ListingAlertSheet
          isOpen={isAlertOpen}
          onClose={() => setIsAlertOpen(false)}
          collab={filters.collab}
          initialSize={filters.sizes[0]}
        />
      </>
    );
  }
  if (hasFilters || keyword) {
    return (
      <StateView
        kind="empty"
        icon={SearchX}
        title={t('browse.noMatches.title')}
        message={t('browse.noMatches.message')}
        action={
          hasFilters ? { label: t('browse.noMatches.action'), onPress: onClearFilters } : undefined
        }
      />
    );
  }
  return (
    <StateView
      kind="empty"
      icon={ShoppingBag}
      title={t('browse.none.title')}
      message={t('browse.none.message')}
      action={{ label: t('browse.none.action'), onPress: () => router.push('/listings/new') }}
    />
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCollabQuery } from '@/features/collabs/queries';
import { NO_FILTERS } from '@/features/market/browse/filters';
import { ListingBrowser } from '@/features/market/browse/ListingBrowser';

/** The market, opened on the active listings of one collab, cheapest first. */
export function CollabListingsScreen(): ReactElement {
  const { collabId } = useLocalSearchParams<{ collabId?: string }>();
  return collabId ? <CollabListings collabId={collabId} /> : <Redirect href="/market" />;
}

function CollabListings({ collabId }: { collabId: string }): ReactElement {
  const { t } = useTranslation('market');
  const query = useCollabQuery(collabId);
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(collab) => (
          <ListingBrowser
            initialFilters={{ ...NO_FILTERS, collab, status: 'active' }}
            initialSort="price_asc"
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabStatus } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { ManagedCollabRow } from '@/features/studio/collabs/ManagedCollabRow';
import { NoCollabsView } from '@/features/studio/collabs/NoCollabsView';
import { useManagedCollabList } from '@/features/studio/collabs/queries';
import { NewButton } from '@/features/studio/shared/NewButton';
import { NoMatchesView } from '@/features/studio/shared/NoMatchesView';
import { StatusFilter } from '@/features/studio/shared/StatusFilter';

const STATUSES: CollabStatus[] = ['published', 'scheduled', 'draft', 'unpublished'];

export function ManagedCollabsScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs' });
  const [status, setStatus] = useState<CollabStatus>();
  const list = useManagedCollabList(status);
  return (
    <Screen
      title={t('title')}
      actions={<NewButton label={t('new')} onPress={() => router.push('/studio/collabs/new')} />}
    >
      <StatusFilter
        statuses={STATUSES}
        getLabel={(value) => t(`statuses.${value}`)}
        value={status}
        onChange={setStatus}
      />
      <PaginatedList
        key={status}
        list={list}
        renderItem={(collab) => <ManagedCollabRow collab={collab} />}
        empty={
          status ? <NoMatchesView onShowAll={() => setStatus(undefined)} /> : <NoCollabsView />
        }
      />
    </Screen>
  );
}

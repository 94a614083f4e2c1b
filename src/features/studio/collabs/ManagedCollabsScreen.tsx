import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabStatus } from '@/api/generated/types.gen';
import { Screen } from '@/components/ui/Screen';
import { ManagedCollabRow } from '@/features/studio/collabs/ManagedCollabRow';
import { NoCollabsView } from '@/features/studio/collabs/NoCollabsView';
import { useManagedCollabList } from '@/features/studio/collabs/queries';
import { FilteredList } from '@/features/studio/shared/FilteredList';
import { NewButton } from '@/features/studio/shared/NewButton';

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
      <FilteredList
        filter={{
          statuses: STATUSES,
          getLabel: (value) => t(`statuses.${value}`),
          value: status,
          onChange: setStatus,
        }}
        list={list}
        renderItem={(collab) => <ManagedCollabRow collab={collab} />}
        empty={<NoCollabsView />}
      />
    </Screen>
  );
}

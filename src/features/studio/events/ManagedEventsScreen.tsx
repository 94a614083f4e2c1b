import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventState } from '@/api/generated/types.gen';
import { Screen } from '@/components/ui/Screen';
import { ManagedEventRow } from '@/features/studio/events/ManagedEventRow';
import { NoEventsView } from '@/features/studio/events/NoEventsView';
import { useManagedEventList } from '@/features/studio/events/queries';
import { FilteredList } from '@/features/studio/shared/FilteredList';
import { NewButton } from '@/features/studio/shared/NewButton';

const STATES: EventState[] = ['open', 'upcoming', 'draft', 'closed', 'announced'];

export function ManagedEventsScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const [state, setState] = useState<EventState>();
  const list = useManagedEventList(state);
  return (
    <Screen
      title={t('title')}
      actions={<NewButton label={t('new')} onPress={() => router.push('/studio/events/new')} />}
    >
      <FilteredList
        filter={{
          statuses: STATES,
          getLabel: (value) => t(`statuses.${value}`),
          value: state,
          onChange: setState,
        }}
        list={list}
        renderItem={(event) => <ManagedEventRow event={event} />}
        empty={<NoEventsView />}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueryFailure } from '@/components/QueryView';
import { StateView } from '@/components/ui/StateView';
import { ManagedCollabRow } from '@/features/studio/collabs/ManagedCollabRow';
import { NoCollabsView } from '@/features/studio/collabs/NoCollabsView';
import { useManagedCollabList } from '@/features/studio/collabs/queries';
import { ManagedEventRow } from '@/features/studio/events/ManagedEventRow';
import { NoEventsView } from '@/features/studio/events/NoEventsView';
import { useEventSummaryQuery, useManagedEventList } from '@/features/studio/events/queries';
import { BrandOverview } from '@/features/studio/home/BrandOverview';
import { PendingTasksSection } from '@/features/studio/home/PendingTasksSection';
import { RecentSection } from '@/features/studio/shared/RecentSection';

export function ManagerSection(): ReactElement {
  const summaryQuery = useEventSummaryQuery();
  // One error state stands for all sections. The lists refetch when they mount after a retry.
  const failure = useQueryFailure(summaryQuery);
  return (
    <>
      <BrandOverview summary={summaryQuery.data} />
      {summaryQuery.data && <PendingTasksSection summary={summaryQuery.data} />}
      {failure ? <StateView {...failure} isCompact /> : <RecentLists />}
    </>
  );
}

function RecentLists(): ReactElement {
  const { t } = useTranslation('studio');
  const collabs = useManagedCollabList();
  const events = useManagedEventList();
  return (
    <>
      <RecentSection
        title={t('collabs.title')}
        list={collabs}
        renderRow={(collab) => <ManagedCollabRow collab={collab} />}
        empty={<NoCollabsView isCompact />}
        onSeeAll={() => router.push('/studio/collabs')}
      />
      <RecentSection
        title={t('events.title')}
        list={events}
        renderRow={(event) => <ManagedEventRow event={event} />}
        empty={<NoEventsView isCompact />}
        onSeeAll={() => router.push('/studio/events')}
      />
    </>
  );
}

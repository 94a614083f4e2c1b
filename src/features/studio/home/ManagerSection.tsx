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
  const { t } = useTranslation('studio');
  const collabs = useManagedCollabList();
  const events = useManagedEventList();
  const summaryQuery = useEventSummaryQuery();
  // Without any data, one error state stands for all sections.
  const failure = useQueryFailure(summaryQuery);
  return (
    <>
      <BrandOverview summary={summaryQuery.data} />
      {failure ? (
        <StateView {...failure} isCompact />
      ) : (
        <>
          {summaryQuery.data && <PendingTasksSection summary={summaryQuery.data} />}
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
      )}
    </>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Tabs } from '@/components/ui/Tabs';
import {
  QUEUE_KINDS,
  useQueueCountsQuery,
  useQueueList,
} from '@/features/studio/moderation/queries';
import { CASE_IMAGE_SIZE, CaseRow } from '@/features/studio/moderation/queue/CaseRow';
import { EmptyQueueView } from '@/features/studio/moderation/queue/EmptyQueueView';
import { formatNumber } from '@/lib/numbers';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('moderator', { keyPrefix: 'queue' });
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = QUEUE_KINDS.find((value) => value === params.kind) ?? 'reports';
  const cases = useQueueList(kind);
  const counts = useQueueCountsQuery();
  const tabs = QUEUE_KINDS.map((value) => {
    const name = t(`kinds.${value}`);
    const count = counts.data?.[value];
    return { value, label: count ? `${name} ${formatNumber(count)}` : name };
  });

  async function refreshQueue(): Promise<void> {
    await Promise.all([cases.refresh(), counts.refetch()]);
  }

  return (
    <Screen title={t('title')}>
      <Tabs
        options={tabs}
        value={kind}
        onChange={(value) => router.setParams({ kind: value })}
        hasGutters
      />
      <PaginatedList
        key={kind}
        list={{ ...cases, refresh: refreshQueue }}
        getKey={(summary) => summary.targetId}
        renderItem={(summary) => <CaseRow summary={summary} />}
        skeleton={<SkeletonRows rowCount={1} imageSize={CASE_IMAGE_SIZE} />}
        empty={<EmptyQueueView kind={kind} />}
      />
    </Screen>
  );
}

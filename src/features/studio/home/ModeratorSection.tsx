import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { StatRow } from '@/components/ui/StatRow';
import {
  QUEUE_KINDS,
  useQueueCountsQuery,
  useQueueList,
  type QueueKind,
} from '@/features/studio/moderation/queries';
import { CaseRow } from '@/features/studio/moderation/queue/CaseRow';
import { EmptyQueueView } from '@/features/studio/moderation/queue/EmptyQueueView';
import { RecentSection } from '@/features/studio/shared/RecentSection';
import { ToolCard } from '@/features/studio/shared/ToolCard';
import { formatNumber } from '@/lib/numbers';

const TOOLS = [
  { name: 'terms', icon: TextSearch },
  { name: 'log', icon: ScrollText },
] as const;

function openQueue(kind: QueueKind = 'reports'): void {
  router.push({ pathname: '/studio/moderation', params: { kind } });
}

export function ModeratorSection(): ReactElement {
  const { t } = useTranslation('moderator');
  const { data: counts } = useQueueCountsQuery();
  const cases = useQueueList();
  const stats = QUEUE_KINDS.map((kind) => ({
    label: t(`queue.kinds.${kind}`),
    value: counts ? formatNumber(counts[kind]) : '–',
    onPress: () => openQueue(kind),
  }));
  return (
    <>
      <Section title={t('title')}>
        <StatRow stats={stats} />
      </Section>
      <RecentSection
        title={t('queue.title')}
        list={cases}
        renderRow={(summary) => <CaseRow summary={summary} />}
        empty={<EmptyQueueView kind="reports" isCompact />}
        onSeeAll={() => openQueue(QUEUE_KINDS.find((kind) => counts?.[kind]))}
      />
      <Section title={t('tools')}>
        {TOOLS.map(({ name, icon }) => (
          <ToolCard
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.summary`)}
            onPress={() => router.push(`/studio/moderation/${name}`)}
          />
        ))}
      </Section>
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type {
  ClaimCounts,
  EventDetail,
  EventSummary,
  SizeStatistics,
} from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { CLAIM_APPEARANCES, CLAIM_STATUSES } from '@/features/studio/claims/statuses';
import { useEventStatisticsQuery } from '@/features/studio/events/queries';
import { formatNumber } from '@/lib/numbers';
import { radii, spacing } from '@/theme/tokens';

/** The claims by status, after the draw, and the entries and winners by size. */
export function EventStatisticsSections({ event }: { event: EventDetail }): ReactElement {
  const query = useEventStatisticsQuery(event.id);
  const isDrawn = event.state === 'announced';
  return (
    <QueryView query={query} skeleton={<Skeleton height={160} radius={radii.card} />} isCompact>
      {({ claimCounts, sizes }) => (
        <>
          {isDrawn && <ClaimCountsSection event={event} claimCounts={claimCounts} />}
          {sizes.length > 0 && <SizesSection sizes={sizes} isDrawn={isDrawn} />}
        </>
      )}
    </QueryView>
  );
}

function ClaimCountsSection({
  event,
  claimCounts,
}: {
  event: EventSummary;
  claimCounts: ClaimCounts;
}): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  return (
    <Section title={t('title')}>
      <ListGroup>
        {CLAIM_STATUSES.filter((status) => claimCounts[status] > 0).map((status) => (
          <ListRow
            key={status}
            title={t(`statuses.${event.fulfillmentMethod}.${status}`)}
            icon={CLAIM_APPEARANCES[status].icon}
            value={formatNumber(claimCounts[status])}
            onPress={() => router.push(`/studio/events/${event.id}/claims?status=${status}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function SizesSection({
  sizes,
  isDrawn,
}: {
  sizes: SizeStatistics[];
  isDrawn: boolean;
}): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const maxEntryCount = Math.max(...sizes.map(({ entryCount }) => entryCount));
  return (
    <Section title={t('bySize.title')} subtitle={t('bySize.note')}>
      <Card style={styles.card}>
        {sizes.map(({ size, entryCount, winnerCount }) => (
          <View key={size} style={styles.size}>
            <View style={styles.labels}>
              <Text variant="labelStrong" style={styles.sizeName}>
                {size}
              </Text>
              <Text variant="label" tone="secondary">
                {t('entryCount', { count: entryCount })}
              </Text>
              {isDrawn && (
                <Text variant="labelStrong" tone="accent">
                  {t('winnerCount', { count: winnerCount })}
                </Text>
              )}
            </View>
            <ProgressBar progress={entryCount / maxEntryCount} label={size} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  size: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  sizeName: { flexGrow: 1 },
});

import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Dices from 'lucide-react-native/icons/dices';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail, EventSummary } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { EventPhase } from '@/features/events/phase';
import { EventPhaseBadge } from '@/features/studio/events/EventPhaseBadge';
import { useFormat } from '@/components/useFormat';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

const NOTICE_APPEARANCES = {
  draft: { tone: 'info', icon: PencilLine },
  upcoming: { tone: 'info', icon: CalendarClock },
  open: { tone: 'info', icon: Clock },
  closed: { tone: 'info', icon: Clock },
  drawDue: { tone: 'warning', icon: Dices },
  announced: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'info', icon: Ban },
} as const;

interface ManagedEventOverviewProps {
  event: EventDetail;
  phase: EventPhase;
}

export function ManagedEventOverview({ event, phase }: ManagedEventOverviewProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'events' });
  const { formatDateTime } = useFormat();
  const statusMessage = t(`statusMessages.${phase}`, {
    startsAt: formatDateTime(event.startsAt),
    endsAt: formatDateTime(event.endsAt),
    drawAt: formatDateTime(event.drawnAt ?? event.announceAt),
    reason: event.cancellationReason ?? '',
  });
  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <Thumbnail photo={event.cover} size={88} />
        <View style={styles.titles}>
          <EventPhaseBadge phase={phase} />
          <Text role="heading" variant="heading">
            {event.title}
          </Text>
        </View>
      </View>
      {phase !== 'draft' && phase !== 'upcoming' && (
        <StatRow
          stats={[
            { label: t('stats.entries'), value: formatNumber(event.entryCount) },
            { label: t('stats.prizes'), value: formatNumber(event.winnerCount) },
            { label: t('stats.entriesPerPrize'), value: formatEntriesPerPrize(event) },
          ]}
        />
      )}
      <Notice {...NOTICE_APPEARANCES[phase]} message={statusMessage} />
    </View>
  );
}

/** `2.5:1`, and `473:1` once the decimal no longer matters. */
function formatEntriesPerPrize({ entryCount, winnerCount }: EventSummary): string {
  const ratio = entryCount / winnerCount;
  return `${ratio < 10 ? Number(ratio.toFixed(1)) : formatNumber(Math.round(ratio))}:1`;
}

const styles = StyleSheet.create({
  overview: { gap: spacing.cardGap },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1, gap: 6 },
});

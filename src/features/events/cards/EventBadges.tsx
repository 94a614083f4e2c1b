import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClaimStatus, EventCard, EventSummary } from '@/api/generated/types.gen';
import { useServerTimeSelector } from '@/api/serverClock';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import {
  isForfeited,
  useClaimStatus,
  useEventPhase,
  type EventPhase,
} from '@/features/events/phase';
import { formatDday } from '@/lib/dates';
import { spacing } from '@/theme/tokens';

const STATUS_APPEARANCES = {
  reminderOn: { tone: 'neutral', icon: BellRing },
  entered: { tone: 'success', icon: Check },
  drawDue: { tone: 'warning' },
  announced: { tone: 'accent' },
  cancelled: { tone: 'danger' },
  won: { tone: 'solid', icon: Trophy },
  lost: { tone: 'neutral' },
  declined: { tone: 'neutral' },
  expired: { tone: 'neutral' },
} as const;

type MemberStatus = keyof typeof STATUS_APPEARANCES;

function getMemberStatus(
  { entry, hasReminder }: EventCard,
  phase: EventPhase,
  claimStatus: ClaimStatus | undefined,
): MemberStatus | null {
  if (phase === 'cancelled') return 'cancelled';
  if (phase === 'upcoming') return hasReminder ? 'reminderOn' : null;
  if (isForfeited(claimStatus)) return claimStatus;
  if (entry && entry.result !== 'pending') return entry.result;
  if (phase === 'announced' || phase === 'drawDue') return phase;
  return entry ? 'entered' : null;
}

interface EventBadgesProps {
  event: EventCard;
  isOnPhoto?: boolean;
}

/** The D-day label and the member's own status. */
export function EventBadges({ event, isOnPhoto = false }: EventBadgesProps): ReactElement {
  const { t } = useTranslation('events');
  const phase = useEventPhase(event);
  const claimStatus = useClaimStatus(event.entry?.claim);
  const status = getMemberStatus(event, phase, claimStatus);
  return (
    <View style={styles.badges}>
      <DdayBadge event={event} activeTone={isOnPhoto ? 'solid' : 'accent'} />
      {status && <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />}
    </View>
  );
}

interface DdayBadgeProps {
  event: EventSummary;
  /** The tone until the event ends. */
  activeTone: BadgeTone;
}

export function DdayBadge({ event, activeTone }: DdayBadgeProps): ReactElement {
  const { t } = useTranslation('events');
  // `event.dday` is not used, because a cached one is outdated.
  const dday = useServerTimeSelector((now) => formatDday(event.endsAt, now));
  if (dday === null || event.cancelledAt) return <Badge label={t('ended')} />;
  return <Badge label={dday} tone={activeTone} />;
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

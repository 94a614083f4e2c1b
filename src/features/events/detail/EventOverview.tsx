import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { DdayBadge } from '@/features/events/cards/EventBadges';
import { Countdown } from '@/features/events/detail/Countdown';
import { useEventLabels } from '@/features/events/labels';
import type { EventPhase } from '@/features/events/phase';
import { useFormat } from '@/components/useFormat';
import { formatNumber } from '@/lib/numbers';
import { sizes, spacing } from '@/theme/tokens';

export interface EventPhaseProps {
  event: EventDetail;
  phase: EventPhase;
}

/** The brand, the title, and the countdown or the notice that replaces it. */
export function EventHeading({ event, phase }: EventPhaseProps): ReactElement {
  const { brand } = event;
  return (
    <View style={styles.heading}>
      <View>
        <View style={styles.brandRow}>
          <Pressable
            role="link"
            feedback="fade"
            onPress={() => router.push(`/brands/${brand.id}`)}
            style={styles.brand}
          >
            <Avatar photo={brand.logo} name={brand.name} size={22} />
            <Text variant="labelStrong" numberOfLines={1} style={styles.brandName}>
              {brand.name}
            </Text>
          </Pressable>
          <DdayBadge event={event} activeTone="solid" />
        </View>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
      </View>
      <PhaseStatus event={event} phase={phase} />
    </View>
  );
}

function PhaseStatus({ event, phase }: EventPhaseProps): ReactElement | null {
  const { t } = useTranslation('events');
  switch (phase) {
    case 'draft':
      return <Notice tone="warning" icon={Eye} message={t('detail.preview')} />;
    case 'upcoming':
      return <Countdown title={t('countdown.upcoming')} deadline={event.startsAt} />;
    case 'open':
      return <Countdown title={t('countdown.open')} deadline={event.endsAt} />;
    case 'closed':
      return <Countdown title={t('countdown.closed')} deadline={event.announceAt} />;
    case 'drawDue':
      return (
        <Notice
          tone="warning"
          icon={Hourglass}
          message={t('detail.drawDueMessage', { brand: event.brand.name })}
        />
      );
    case 'cancelled':
      return (
        <Notice
          tone="danger"
          icon={Ban}
          title={t('detail.cancelledTitle')}
          message={event.cancellationReason ?? t('detail.cancelledMessage')}
        />
      );
    case 'announced':
      return null;
  }
}

export function EventFacts({ event, phase }: EventPhaseProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime, formatDateTimeRange } = useFormat();
  const { formatPrize } = useEventLabels();
  const isCountInFooter = phase === 'open' && !event.entry && !event.entryRestriction;
  return (
    <View>
      <InfoRow
        icon={Calendar}
        label={t('facts.entry')}
        value={formatDateTimeRange(event.startsAt, event.endsAt)}
      />
      <InfoRow
        icon={Megaphone}
        label={t('facts.results')}
        value={formatDateTime(event.announceAt)}
      />
      <InfoRow
        icon={Trophy}
        label={t('winnerCount', { count: event.winnerCount })}
        value={formatPrize(event)}
      />
      {event.entryCount > 0 && !isCountInFooter && (
        <InfoRow icon={Users} label={t('facts.entries')} value={formatNumber(event.entryCount)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  brandRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -10,
    marginBottom: -spacing.xs,
  },
  brand: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  brandName: { flexShrink: 1 },
});

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventCard } from '@/api/generated/types.gen';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { EventBadges } from '@/features/events/cards/EventBadges';
import { useEventLabels } from '@/features/events/labels';
import { useEventPhase } from '@/features/events/phase';
import { useRefetchOnTransition } from '@/features/events/queries';
import { useFormat } from '@/components/useFormat';
import { radii, spacing } from '@/theme/tokens';

const PHOTO_SIZE = 100;

interface EventRowProps {
  event: EventCard;
  /** Replaces the entry period and the winner count. */
  details?: ReactNode;
}

export function EventRow({ event, details }: EventRowProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const { formatPeriodAndWinners } = useEventLabels();
  const phase = useEventPhase(event);
  useRefetchOnTransition(event, phase);
  return (
    <Pressable
      role="link"
      feedback="fade"
      onPress={() => router.push(`/events/${event.id}`)}
      style={styles.row}
    >
      <Photo photo={event.cover} style={styles.photo} />
      <View style={styles.texts}>
        <EventBadges event={event} />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {event.title}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {event.brand.name}
        </Text>
        {details ?? (
          <Text variant="label" tone="secondary">
            {formatPeriodAndWinners(event)}
          </Text>
        )}
        {phase === 'upcoming' && (
          <Text variant="labelStrong" tone="accent">
            {t('opens', { date: formatDateTime(event.startsAt) })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function EventRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} radius={radii.card} />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <Skeleton width={44} height={22} />
        <Skeleton width="80%" />
        <Skeleton width="56%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.card },
  texts: { flex: 1 },
  skeletonTexts: { gap: spacing.sm },
  title: { marginTop: spacing.xs },
});

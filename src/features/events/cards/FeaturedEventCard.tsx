import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventCard } from '@/api/generated/types.gen';
import { useServerTimeSelector } from '@/api/serverClock';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Scrim } from '@/components/ui/Scrim';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { formatPartnerNames } from '@/features/collabs/labels';
import { EventBadges } from '@/features/events/cards/EventBadges';
import { formatFinalCountdown } from '@/features/events/countdown';
import { useEventLabels } from '@/features/events/labels';
import { useEventPhase } from '@/features/events/phase';
import { useRefetchOnTransition } from '@/features/events/queries';
import { useFormat } from '@/components/useFormat';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const CARD_ASPECT_RATIO = 1.08;

/** The full-width card at the top of a list. */
export function FeaturedEventCard({ event }: { event: EventCard }): ReactElement {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const { formatPeriodAndWinners } = useEventLabels();
  const phase = useEventPhase(event);
  useRefetchOnTransition(event, phase);
  return (
    <Pressable role="link" onPress={() => router.push(`/events/${event.id}`)}>
      <Photo photo={event.cover} style={styles.photo}>
        <Scrim>
          <Text variant="labelStrong" tone="onPhoto" numberOfLines={1}>
            {event.collab ? formatPartnerNames(event.collab) : event.brand.name}
          </Text>
          <Text variant="title" tone="onPhoto" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="label" tone="onPhoto">
            {formatPeriodAndWinners(event)}
          </Text>
          {phase === 'upcoming' && (
            <Text variant="labelStrong" tone="onPhoto">
              {t('opens', { date: formatDateTime(event.startsAt) })}
            </Text>
          )}
        </Scrim>
        <View style={styles.badges}>
          <EventBadges event={event} isOnPhoto />
          {phase === 'open' && <FinalCountdown deadline={event.endsAt} />}
        </View>
      </Photo>
    </Pressable>
  );
}

export function FeaturedEventCardSkeleton(): ReactElement {
  return <Skeleton aspectRatio={CARD_ASPECT_RATIO} radius={radii.hero} />;
}

function FinalCountdown({ deadline }: { deadline: string }): ReactElement | null {
  const digits = useServerTimeSelector((now) => formatFinalCountdown(deadline, now));
  if (digits === null) return null;
  return (
    <View aria-hidden style={styles.countdown}>
      <Text
        variant="captionStrong"
        tone="onPhoto"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.digits}
      >
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.hero },
  badges: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    margin: spacing.md,
  },
  countdown: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: fixedColors.photoBadge,
  },
  digits: { fontVariant: ['tabular-nums'] },
});

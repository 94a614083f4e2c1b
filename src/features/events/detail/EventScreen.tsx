import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { ShareButton } from '@/components/ShareButton';
import { StudioButton } from '@/components/StudioButton';
import { Divider } from '@/components/ui/Divider';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { DeclineButton } from '@/features/events/claim/DeclineButton';
import { EventFooter } from '@/features/events/detail/EventFooter';
import { EventFacts, EventHeading } from '@/features/events/detail/EventOverview';
import { NoticesSection, PrizeSection, RulesSection } from '@/features/events/detail/EventTerms';
import { SizeField } from '@/features/events/detail/SizeField';
import { TicketCard } from '@/features/events/detail/TicketCard';
import { useDeviceSync } from '@/features/events/detail/useDeviceSync';
import { useRecentSizes } from '@/features/events/detail/useRecentSizes';
import { isForfeited, useClaimStatus, useEventPhase } from '@/features/events/phase';
import { useEventQuery, useRefetchOnTransition } from '@/features/events/queries';
import { ResultHero } from '@/features/events/result/ResultHero';
import { ResultSections } from '@/features/events/result/ResultSections';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { fixedColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/tokens';

const COVER_ASPECT_RATIO = 1.2;
const RESULT_ASPECT_RATIO = 0.94;

export function EventScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventQuery(id);
  return (
    <QueryScreen query={query} title={t('event')} skeleton={<EventSkeleton />}>
      {/* The key remounts the screen when the result arrives, which scrolls to the result. */}
      {(event) => <EventContent key={event.entry?.result ?? 'pending'} event={event} />}
    </QueryScreen>
  );
}

/** The first 12 digits of `ticketId`, as in `9c62 2254 42b0`. */
function abbreviateTicketId(ticketId: string): string {
  return [0, 4, 8].map((offset) => ticketId.slice(offset, offset + 4)).join(' ');
}

function EventContent({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events');
  const { entry, cover } = event;
  const phase = useEventPhase(event);
  const claimStatus = useClaimStatus(entry?.claim);
  const refreshEvent = useRefreshEntity(event.id);
  const [selectedSize, setSelectedSize] = useState<string>();
  const { recentSizes } = useRecentSizes();
  useRefetchOnTransition(event, phase);
  useDeviceSync(event, phase);

  // Until the first entry, an edit of the event can remove the selected size.
  const size = [selectedSize, ...recentSizes].find((value) => value && event.sizes.includes(value));
  const sizeSelection = { event, size, onSizeChange: setSelectedSize };
  const canEnter = !entry && !event.entryRestriction && ['upcoming', 'open'].includes(phase);
  const hasResultHero = entry !== null && entry.result !== 'pending' && !isForfeited(claimStatus);
  const overview = (
    <View style={styles.overview}>
      <EventHeading event={event} phase={phase} />
      {entry?.result === 'pending' && phase !== 'cancelled' && (
        <TicketCard
          label={t('entry.ticket')}
          code={abbreviateTicketId(entry.ticketId)}
          size={entry.size}
          hint={t('entry.ticketHint')}
        />
      )}
      <EventFacts event={event} phase={phase} />
      {(canEnter || phase === 'draft') && event.sizes.length > 0 && (
        <SizeField {...sizeSelection} />
      )}
    </View>
  );

  return (
    <HeroScreen
      title={event.title}
      hero={
        hasResultHero ? <ResultHero event={event} entry={entry} /> : <EventCover cover={cover} />
      }
      heroAspectRatio={hasResultHero ? RESULT_ASPECT_RATIO : COVER_ASPECT_RATIO}
      actions={phase !== 'draft' && <EventActions event={event} />}
      footer={<EventFooter phase={phase} {...sizeSelection} />}
      onRefresh={refreshEvent}
    >
      {!hasResultHero && overview}
      {phase === 'announced' && <ResultSections event={event} />}
      {hasResultHero && (
        <>
          <Divider />
          {overview}
        </>
      )}
      <NoticesSection event={event} />
      <PrizeSection event={event} />
      {(claimStatus === 'pending' || claimStatus === 'claimed') && (
        <DeclineButton eventId={event.id} />
      )}
      <RulesSection event={event} />
    </HeroScreen>
  );
}

function EventActions({ event }: { event: EventDetail }): ReactElement {
  const isManager = useCurrentUser().brandId === event.brandId;
  return (
    <>
      {isManager && <StudioButton path={`/studio/events/${event.id}`} />}
      <ShareButton title={event.title} url={event.shareUrl} />
    </>
  );
}

function EventCover({ cover }: Pick<EventDetail, 'cover'>): ReactElement {
  if (cover) return <PhotoCarousel photos={[cover]} />;
  return (
    <LinearGradient colors={[fixedColors.logoFront, fixedColors.logoBack]} style={styles.cover} />
  );
}

function EventSkeleton(): ReactElement {
  return (
    <HeroScreen
      heroAspectRatio={COVER_ASPECT_RATIO}
      gap={spacing.md}
      footer={<Skeleton height={sizes.button} radius={radii.button} />}
    >
      <Skeleton width="36%" height={22} />
      <Skeleton width="68%" height={28} />
      <Skeleton width="28%" />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={20} />
      <Skeleton height={20} />
      <Skeleton height={20} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  cover: { flex: 1 },
});

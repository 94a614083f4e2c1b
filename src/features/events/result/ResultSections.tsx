import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry, EventDetail } from '@/api/generated/types.gen';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ClaimDetails } from '@/features/events/claim/ClaimDetails';
import { WinnersSection } from '@/features/events/result/WinnersSection';
import { DrawCheckCard } from '@/features/events/verification/DrawCheckCard';
import { spacing } from '@/theme/tokens';

/** The member's outcome, the draw check and the winners of an announced event. */
export function ResultSections({ event }: { event: EventDetail }): ReactElement {
  const { entry } = event;
  return (
    <>
      <View style={styles.cards}>
        {entry?.claim && <ClaimDetails event={event} claim={entry.claim} />}
        {entry?.result === 'lost' && <WaitlistNotice event={event} entry={entry} />}
        <DrawCheckCard eventId={event.id} />
      </View>
      <WinnersSection event={event} />
    </>
  );
}

function WaitlistNotice({ event, entry }: { event: EventDetail; entry: Entry }): ReactElement {
  const { t } = useTranslation('events');
  if (entry.isExcluded || entry.rank === null) return <Notice message={t('result.excluded')} />;
  const hasUnfulfilledPrizes = event.fulfilledCount < event.drawnWinnerCount;
  return (
    <ListRow
      isCompact
      leading={<IconTile icon={ListOrdered} />}
      title={t('result.rankTitle', { rank: entry.rank, total: event.entryCount })}
      subtitle={t(hasUnfulfilledPrizes ? 'result.waitlist' : 'result.allDelivered')}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});

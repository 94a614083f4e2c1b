import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryWithEvent } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { EventRow, EventRowSkeleton } from '@/features/events/cards/EventRow';
import { useEventLabels } from '@/features/events/labels';
import { isForfeited, useClaimStatus, useEventPhase } from '@/features/events/phase';
import { useEntryList } from '@/features/events/queries';
import { joinDetails } from '@/lib/text';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

/** The member's entries, with the wins that need action first. */
export function EntryList({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useTranslation('events');
  const list = useEntryList();

  function renderEntry(entry: EntryWithEvent, index: number): ReactElement {
    // A list in which nothing needs action has no headings.
    const startsGroup = entry.needsAction !== (list.items[index - 1]?.needsAction ?? false);
    return (
      <>
        {startsGroup && (
          <Text role="heading" variant="labelStrong" tone="secondary" style={styles.heading}>
            {t(entry.needsAction ? 'entries.needsAction' : 'entries.history')}
          </Text>
        )}
        <EventRow
          event={{ ...entry.event, entry, hasReminder: false }}
          details={<EntryDetails entry={entry} />}
        />
      </>
    );
  }

  return (
    <PaginatedList
      list={list}
      header={header}
      getKey={(entry: EntryWithEvent) => entry.eventId}
      renderItem={renderEntry}
      skeleton={<EventRowSkeleton />}
      empty={
        <StateView
          kind="empty"
          icon={Ticket}
          title={t('entries.emptyTitle')}
          message={t('entries.emptyMessage')}
          action={{ label: t('entries.emptyAction'), onPress: () => router.navigate('/events') }}
          isCompact={header !== undefined}
        />
      }
    />
  );
}

function EntryDetails({ entry }: { entry: EntryWithEvent }): ReactElement {
  const { t } = useTranslation('events');
  const { formatDate, formatDateTime } = useFormat();
  const { formatClaimProgress } = useEventLabels();
  const { event, claim, size, needsAction } = entry;
  const phase = useEventPhase(event);
  const claimStatus = useClaimStatus(claim);

  function formatDetails(): string {
    if (claim && !isForfeited(claimStatus)) return formatClaimProgress(claim, event);
    if (phase === 'open' || phase === 'closed') {
      return t('entry.resultsAt', { date: formatDateTime(event.announceAt) });
    }
    return joinDetails(
      t('entries.enteredOn', { date: formatDate(entry.createdAt) }),
      size && t('size', { size }),
    );
  }

  return (
    <Text
      variant={needsAction ? 'labelStrong' : 'label'}
      tone={needsAction ? 'accent' : 'secondary'}
    >
      {formatDetails()}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: spacing.xs },
});

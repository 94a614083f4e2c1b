import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DrawProof, EventDetail } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useDrawProofQuery, useEventQuery } from '@/features/events/queries';
import { DrawRecord } from '@/features/events/verification/DrawRecord';
import {
  useDrawVerification,
  useStoredVerification,
} from '@/features/events/verification/useDrawVerification';
import { useStoredTicket } from '@/features/events/verification/useStoredTicket';
import { useVerificationSummary } from '@/features/events/verification/useVerificationSummary';
import { VerificationStatus } from '@/features/events/verification/VerificationStatus';
import { VerificationSteps } from '@/features/events/verification/VerificationSteps';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

const BYTES_PER_MEGABYTE = 1_000_000;
/** A longer ticket list is downloaded only after the member has seen its size. */
const MAX_AUTOMATIC_DOWNLOAD_BYTES = BYTES_PER_MEGABYTE;

export function DrawCheckScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { id } = useLocalSearchParams<{ id: string }>();
  const eventQuery = useEventQuery(id);
  const proofQuery = useDrawProofQuery(id);
  return (
    <Screen title={eventQuery.data?.title ?? t('check.title')}>
      <QueryView query={eventQuery}>
        {(event) => (
          <QueryView query={proofQuery}>
            {(proof) => <DrawCheck event={event} proof={proof} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function DrawCheck({ event, proof }: { event: EventDetail; proof: DrawProof }): ReactElement {
  const { t } = useTranslation(['events', 'common']);
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(proof.ticketListBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES);
  const { query, progress } = useDrawVerification(event.id, proof, isStarted);
  const [storedVerification] = useStoredVerification(event.id);
  const verification = isStarted ? (query.data ?? null) : storedVerification;
  const summary = useVerificationSummary(verification);
  const ticket = useStoredTicket(event.id).storedTicket ?? event.entry;
  const megabytes = (proof.ticketListBytes / BYTES_PER_MEGABYTE).toFixed(1);
  const organizer = event.organizerName;

  function renderStatus(): ReactElement {
    if (query.isFetching) {
      return (
        <VerificationStatus
          {...summary}
          title={t('check.running')}
          message={t(`check.stages.${progress.stage}`)}
          percent={progress.percent}
        />
      );
    }
    if (!query.isError) return <VerificationStatus {...summary} />;
    return (
      <>
        <VerificationStatus
          {...summary}
          tone="warning"
          title={t('check.interrupted')}
          message={t('check.interruptedMessage')}
        />
        <Button label={t('common:actions.tryAgain')} onPress={() => query.refetch()} />
      </>
    );
  }

  return (
    <ScreenScroll>
      {renderStatus()}
      <View style={styles.cards}>
        {!isStarted && (
          <>
            <Notice message={t('check.largeMessage', { total: proof.ticketCount, megabytes })} />
            <Button
              label={t('check.start', { megabytes })}
              disabled={!isOnline}
              onPress={() => setIsStarted(true)}
            />
          </>
        )}
        {verification?.failedStep && (
          <Notice tone="danger" message={t('check.failureAdvice', { organizer })} />
        )}
        <VerificationSteps
          verification={verification}
          hasTicket={ticket !== null}
          excludedCount={proof.excludedTicketIds.length}
        />
        <Notice icon={ShieldCheck} title={t('check.showsTitle')} message={t('check.shows')} />
        <Notice
          icon={Info}
          title={t('check.limitsTitle')}
          message={t('check.limits', { organizer })}
        />
      </View>
      <DrawRecord eventId={event.id} proof={proof} ticket={ticket} verification={verification} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.cardGap },
});

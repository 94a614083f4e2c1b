import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClaimStatus, EventDetail, EventSummary } from '@/api/generated/types.gen';
import { PromptSheet, type Prompt } from '@/components/form/PromptSheet';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StateView } from '@/components/ui/StateView';
import { FulfillmentCard } from '@/features/studio/claims/FulfillmentCard';
import { ManagedClaimCard } from '@/features/studio/claims/ManagedClaimCard';
import { useClaimList, useExportClaimsMutation } from '@/features/studio/claims/queries';
import { RedeemButton } from '@/features/studio/claims/RedeemButton';
import { CLAIM_STATUSES } from '@/features/studio/claims/statuses';
import { useClaimActions } from '@/features/studio/claims/useClaimActions';
import { OwnEventScreen } from '@/features/studio/events/OwnEventScreen';
import { useEventStatisticsQuery } from '@/features/studio/events/queries';
import { FilteredList } from '@/features/studio/shared/FilteredList';
import { formatNumber } from '@/lib/numbers';
import { useIsOnline } from '@/query/online';
import { useRefreshEntity } from '@/query/useRefreshEntity';
import { radii, spacing } from '@/theme/tokens';

export function ClaimsScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const { id, status } = useLocalSearchParams<{ id: string; status?: string }>();
  const initialStatus = CLAIM_STATUSES.find((candidate) => candidate === status);
  return (
    <OwnEventScreen id={id} title={t('title')}>
      {(event) => <EventClaims event={event} initialStatus={initialStatus} />}
    </OwnEventScreen>
  );
}

interface EventClaimsProps {
  event: EventDetail;
  initialStatus: ClaimStatus | undefined;
}

function EventClaims({ event, initialStatus }: EventClaimsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const [status, setStatus] = useState(initialStatus);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const list = useClaimList(event.id, status);
  const claimCounts = useEventStatisticsQuery(event.id).data?.claimCounts;
  const actions = useClaimActions(event.id, setPrompt);
  const refreshEvent = useRefreshEntity(event.id);
  const method = event.fulfillmentMethod;

  function getFilterLabel(value: ClaimStatus): string {
    const name = t(`statuses.${method}.${value}`);
    return claimCounts ? `${name} ${formatNumber(claimCounts[value])}` : name;
  }

  return (
    <Screen
      title={t('title')}
      actions={<ExportButton event={event} />}
      footer={method === 'pickup' && <RedeemButton />}
    >
      <FilteredList
        filter={{
          statuses: CLAIM_STATUSES,
          getLabel: getFilterLabel,
          value: status,
          onChange: setStatus,
        }}
        list={{ ...list, refresh: refreshEvent }}
        layout="cards"
        header={
          claimCounts && (
            <View style={styles.header}>
              <FulfillmentCard event={event} claimCounts={claimCounts} />
            </View>
          )
        }
        renderItem={(claim) => <ManagedClaimCard claim={claim} method={method} actions={actions} />}
        skeleton={<Skeleton height={132} radius={radii.card} />}
        empty={
          <StateView
            kind="empty"
            icon={Trophy}
            title={t('empty.title')}
            message={t('empty.message')}
            isCompact
          />
        }
      />
      <PromptSheet prompt={prompt} onClose={() => setPrompt(null)} />
    </Screen>
  );
}

function ExportButton({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const isOnline = useIsOnline();
  const { mutate: exportEventClaims, isPending } = useExportClaimsMutation();
  return (
    <Button
      label={t('export')}
      icon={Download}
      variant="outline"
      size="small"
      isBusy={isPending}
      disabled={!isOnline}
      onPress={() => exportEventClaims(event)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.cardGap },
});

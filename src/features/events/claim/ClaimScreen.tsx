import { router, useLocalSearchParams } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { DeliveryForm } from '@/features/events/claim/DeliveryForm';
import { PickupForm } from '@/features/events/claim/PickupForm';
import { useClaimStatus } from '@/features/events/phase';
import { useEventQuery } from '@/features/events/queries';

export function ClaimScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventQuery(id);
  return (
    <QueryScreen query={query} title={t('claim.title')}>
      {(event) => <ClaimContent event={event} />}
    </QueryScreen>
  );
}

function ClaimContent({ event }: { event: EventDetail }): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  const claim = event.entry?.claim;
  const status = useClaimStatus(claim);
  if (claim && (status === 'pending' || status === 'claimed')) {
    const ClaimForm = event.fulfillmentMethod === 'pickup' ? PickupForm : DeliveryForm;
    return <ClaimForm event={event} claim={claim} />;
  }
  return (
    <Screen title={t('title')}>
      <StateView
        kind="unavailable"
        icon={Gift}
        title={t('unavailableTitle')}
        message={t('unavailableMessage')}
        action={{ label: t('viewEvent'), onPress: () => router.dismissTo(`/events/${event.id}`) }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Claim } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { ClaimSteps } from '@/features/events/claim/ClaimSteps';
import { AddressRow, PickupLocationRow } from '@/features/events/claim/PrizeTerms';
import { TrackingNumberRow } from '@/features/events/claim/TrackingNumberRow';
import { TicketCard } from '@/features/events/detail/TicketCard';
import { useClaimStatus } from '@/features/events/phase';
import { joinDetails } from '@/lib/text';
import { useFormat } from '@/components/useFormat';

/** What the winner needs in each claim status: the pickup code, the address or the tracking number. */
export function ClaimDetails({ event, claim }: ClaimProps): ReactElement | null {
  const { t } = useTranslation('events');
  const { formatDateTime } = useFormat();
  const status = useClaimStatus(claim);
  if (status === 'declined') {
    return <Notice title={t('statuses.declined')} message={t('claim.declinedMessage')} />;
  }
  if (status === 'expired') {
    const message =
      claim.expiryReason ?? t('claim.expiredMessage', { date: formatDateTime(claim.claimBy) });
    return <Notice tone="warning" title={t('statuses.expired')} message={message} />;
  }
  if (status === 'pending') {
    return claim.isPromotion ? (
      <Notice tone="success" icon={PartyPopper} message={t('result.promoted')} />
    ) : null;
  }
  return (
    <>
      <ClaimSteps event={event} claim={claim} />
      {claim.pickupCode !== null && (
        <>
          <TicketCard
            label={t('claim.pickupCode')}
            code={claim.pickupCode}
            size={claim.size}
            hint={t('claim.pickupCodeHint')}
          />
          <PickupLocationRow event={event} />
        </>
      )}
      {claim.checkoutUrl !== null && (
        <Notice message={t('claim.alreadyPaid', { brand: event.brand.name })} />
      )}
      <DeliveryCard claim={claim} />
    </>
  );
}

function DeliveryCard({ claim }: { claim: Claim }): ReactElement | null {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  const { delivery, trackingNumber } = claim;
  if (!delivery && !trackingNumber) return null;

  return (
    <Card>
      {!!trackingNumber && <TrackingNumberRow trackingNumber={trackingNumber} />}
      {delivery && (
        <AddressRow
          address={[delivery.address, delivery.addressDetail, delivery.postalCode]
            .filter(Boolean)
            .join(', ')}
          details={joinDetails(delivery.recipientName, delivery.phone)}
        />
      )}
      {claim.status === 'claimed' && (
        <Button
          label={t('editTitle')}
          variant="secondary"
          size="small"
          onPress={() => router.push(`/events/${claim.eventId}/claim`)}
        />
      )}
    </Card>
  );
}

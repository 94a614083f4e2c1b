import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FulfillmentMethod, ManagedClaim } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ClaimWinnerRow } from '@/features/studio/claims/ClaimWinnerRow';
import { ManagedClaimDetails } from '@/features/studio/claims/ManagedClaimDetails';
import { CLAIM_APPEARANCES } from '@/features/studio/claims/statuses';
import type { ClaimActions } from '@/features/studio/claims/useClaimActions';
import { useIsOnline } from '@/query/online';

interface ManagedClaimCardProps {
  claim: ManagedClaim;
  method: FulfillmentMethod;
  actions: ClaimActions;
}

export function ManagedClaimCard({ claim, method, actions }: ManagedClaimCardProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const badge = claim.isOverdue ? (
    <Badge label={t('overdue')} tone="danger" />
  ) : (
    <Badge
      label={t(`statuses.${method}.${claim.status}`)}
      tone={CLAIM_APPEARANCES[claim.status].tone}
    />
  );
  return (
    <Card>
      <ClaimWinnerRow claim={claim} trailing={badge} />
      <ManagedClaimDetails claim={claim} method={method} />
      <ClaimButtons claim={claim} method={method} actions={actions} />
    </Card>
  );
}

function ClaimButtons({ claim, method, actions }: ManagedClaimCardProps): ReactElement | null {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const buttonProps = { size: 'small', disabled: !useIsOnline() } as const;
  const isDelivery = method === 'delivery';

  if (claim.status === 'fulfilled' && isDelivery) {
    return (
      <Button
        {...buttonProps}
        label={t(claim.trackingNumber ? 'tracking.edit' : 'tracking.add')}
        variant="secondary"
        onPress={() => actions.editTracking(claim)}
      />
    );
  }
  if (claim.status !== 'claimed') return null;
  return (
    <ButtonRow>
      {claim.isOverdue && (
        <Button
          {...buttonProps}
          label={t('expire.label')}
          variant="secondary"
          onPress={() => actions.expireClaim(claim)}
        />
      )}
      {isDelivery ? (
        <Button
          {...buttonProps}
          label={t('send.label')}
          icon={Truck}
          variant="tonal"
          onPress={() => actions.markSent(claim)}
        />
      ) : (
        <Button
          {...buttonProps}
          label={t('pickUp.label')}
          variant="tonal"
          onPress={() => actions.markPickedUp(claim)}
        />
      )}
    </ButtonRow>
  );
}

import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import type { ManagedClaim } from '@/api/generated/types.gen';
import type { Prompt } from '@/components/form/PromptSheet';
import { confirmAction } from '@/components/ui/Confirmation';
import { useExpireClaimMutation, useFulfillClaimMutation } from '@/features/studio/claims/queries';

export type ClaimActions = Record<
  'markSent' | 'editTracking' | 'markPickedUp' | 'expireClaim',
  (claim: ManagedClaim) => void
>;

/** The actions on the claims of `eventId`. Those that need a text call `showPrompt`. */
export function useClaimActions(
  eventId: string,
  showPrompt: (prompt: Prompt) => void,
): ClaimActions {
  const { t } = useTranslation('studio', { keyPrefix: 'claims' });
  const delivery = useFulfillClaimMutation(eventId, {
    successMessage: t('send.success'),
    showsError: false,
  });
  const pickup = useFulfillClaimMutation(eventId, { successMessage: t('pickUp.success') });
  const expiry = useExpireClaimMutation(eventId);
  const trackingLimits = limits.ClaimFulfillment.trackingNumber;

  function getWinnerName(claim: ManagedClaim): string {
    return claim.winner?.nickname ?? t('unknownWinner');
  }

  function saveTracking({ id }: ManagedClaim, trackingNumber: string): Promise<ManagedClaim> {
    return delivery.mutateAsync({ path: { id }, body: { trackingNumber } });
  }

  async function confirmPickup(claim: ManagedClaim): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('pickUp.title'),
      message: t('pickUp.message', { name: getWinnerName(claim) }),
      confirmLabel: t('pickUp.label'),
    });
    if (isConfirmed) pickup.mutate({ path: { id: claim.id }, body: {} });
  }

  return {
    markSent: (claim) =>
      showPrompt({
        title: t('send.label'),
        // Among deliveries, only a purchase has a deadline.
        message: t(claim.fulfillBy ? 'send.purchaseMessage' : 'send.message', {
          name: getWinnerName(claim),
        }),
        field: {
          label: t('tracking.number'),
          placeholder: t('tracking.placeholder'),
          autoCorrect: false,
          isOptional: true,
        },
        textLimits: trackingLimits,
        submitLabel: t('send.submit'),
        onSubmit: (trackingNumber) => saveTracking(claim, trackingNumber),
      }),
    editTracking: (claim) =>
      showPrompt({
        title: t('tracking.edit'),
        message: t('tracking.message', { name: getWinnerName(claim) }),
        field: {
          label: t('tracking.number'),
          placeholder: t('tracking.placeholder'),
          autoCorrect: false,
        },
        // The server keeps the stored number when the new one is blank.
        textLimits: { ...trackingLimits, minLength: 1 },
        initialText: claim.trackingNumber ?? '',
        submitLabel: t('tracking.submit'),
        onSubmit: (trackingNumber) => saveTracking(claim, trackingNumber),
      }),
    markPickedUp: (claim) => void confirmPickup(claim),
    expireClaim: (claim) =>
      showPrompt({
        title: t('expire.title'),
        message: t('expire.message', { name: getWinnerName(claim) }),
        field: { label: t('expire.reason'), multiline: true },
        textLimits: limits.ClaimExpiry.reason,
        submitLabel: t('expire.submit'),
        isDestructive: true,
        onSubmit: (reason) => expiry.mutateAsync({ path: { id: claim.id }, body: { reason } }),
      }),
  };
}

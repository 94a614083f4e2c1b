import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { PrizeSummary } from '@/features/events/claim/PrizeSummary';
import { PaymentNotice, PickupLocationRow } from '@/features/events/claim/PrizeTerms';
import { useClaimPrizeMutation } from '@/features/events/queries';

/** Confirms a pickup, which issues the code and starts the pickup period. */
export function PickupForm({ event, claim }: ClaimProps): ReactElement {
  const { t } = useTranslation('events');
  const { mutateAsync: submitClaim } = useClaimPrizeMutation(event.id);
  const form = useAppForm({
    schema: v.object({}),
    defaultValues: {},
    onSubmit: () => submitClaim({}),
    onSuccess: () => router.dismissTo(`/events/${event.id}`),
  });
  return (
    <FormScreen
      title={t('claim.title')}
      footer={<SubmitButton form={form} label={t('claim.submit.pickup')} />}
    >
      <PrizeSummary event={event} claim={claim} />
      <Section title={t('methods.pickup')}>
        <PickupLocationRow event={event} />
        <Notice
          icon={Ticket}
          message={t('claim.pickupHint', { count: event.fulfillmentPeriodDays })}
        />
        <PaymentNotice event={event} />
      </Section>
    </FormScreen>
  );
}

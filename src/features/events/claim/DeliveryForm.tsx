import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { DeliveryDetails } from '@/api/generated/types.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import type { ClaimProps } from '@/features/events/claim/claimProps';
import { PrizeSummary } from '@/features/events/claim/PrizeSummary';
import { PaymentNotice } from '@/features/events/claim/PrizeTerms';
import { useClaimPrizeMutation, useRecentDelivery } from '@/features/events/queries';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

const fieldLimits = limits.ClaimRequest;

/** The server validates and normalizes the formats of `phone` and `postalCode`. */
const deliverySchema = v.object({
  recipientName: createTextSchema(fieldLimits.recipientName),
  phone: createTextSchema(fieldLimits.phone),
  address: createTextSchema(fieldLimits.address),
  addressDetail: createTextSchema(fieldLimits.addressDetail),
  postalCode: createTextSchema(fieldLimits.postalCode),
  consentAccepted: v.pipe(
    v.boolean(),
    v.check(
      (isAccepted) => isAccepted,
      () => i18n.t('claim.consentRequired', { ns: 'events' }),
    ),
  ),
});

function getDeliveryValues(
  delivery: DeliveryDetails | null,
): Record<keyof DeliveryDetails, string> {
  return {
    recipientName: delivery?.recipientName ?? '',
    phone: delivery?.phone ?? '',
    address: delivery?.address ?? '',
    addressDetail: delivery?.addressDetail ?? '',
    postalCode: delivery?.postalCode ?? '',
  };
}

/** Claims a delivered prize, or corrects the address of one that is claimed. */
export function DeliveryForm({ event, claim }: ClaimProps): ReactElement {
  const { t } = useTranslation('events', { keyPrefix: 'claim' });
  const { mutateAsync: submitClaim } = useClaimPrizeMutation(event.id);
  const recentDelivery = useRecentDelivery();
  const { delivery } = claim;
  // Fixed at mount, because a successful submission sets `delivery`.
  const [isCorrection] = useState(delivery !== null);
  const form = useAppForm({
    schema: deliverySchema,
    defaultValues: { ...getDeliveryValues(delivery), consentAccepted: isCorrection },
    onSubmit: (values) => submitClaim(values),
    onSuccess: () => {
      showToast({ message: t(isCorrection ? 'addressSaved' : 'success'), tone: 'success' });
      router.dismissTo(`/events/${event.id}`);
    },
  });
  const { control } = form;

  function fillDelivery(details: DeliveryDetails): void {
    form.reset({ ...form.getValues(), ...getDeliveryValues(details) }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(isCorrection ? 'editTitle' : 'title')}
      footer={<SubmitButton form={form} label={t('submit.delivery')} />}
    >
      <PrizeSummary event={event} claim={claim} />
      <View style={styles.fields}>
        {recentDelivery && !isCorrection && (
          <ListGroup>
            <ListRow
              icon={MapPin}
              title={t('useRecentAddress')}
              subtitle={joinDetails(recentDelivery.recipientName, recentDelivery.address)}
              tone="accent"
              trailing={null}
              onPress={() => fillDelivery(recentDelivery)}
            />
          </ListGroup>
        )}
        <FormTextField
          control={control}
          name="recipientName"
          label={t('recipientName')}
          placeholder={t('placeholders.recipientName')}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('phone')}
          placeholder="010-0000-0000"
          autoComplete="tel"
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="address"
          label={t('address')}
          placeholder={t('placeholders.address')}
          autoComplete="address-line1"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('addressDetail')}
        />
        <FormTextField
          control={control}
          name="addressDetail"
          label={t('addressDetail')}
          placeholder={t('placeholders.addressDetail')}
          isOptional
          autoComplete="address-line2"
        />
        <FormTextField
          control={control}
          name="postalCode"
          label={t('postalCode')}
          placeholder={t('placeholders.postalCode')}
          isOptional
          autoComplete="postal-code"
          inputMode="numeric"
        />
        <Controller
          control={control}
          name="consentAccepted"
          render={({ field, fieldState }) => (
            <Field
              label={t('title')}
              isLabelHidden
              hint={t('consentHint')}
              error={fieldState.error?.message}
            >
              <Checkbox
                label={t('consent', { brand: event.brand.name })}
                value={field.value}
                onValueChange={field.onChange}
              />
            </Field>
          )}
        />
        <PaymentNotice event={event} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});

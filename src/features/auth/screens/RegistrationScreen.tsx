import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import { FormImage } from '@/components/form/FormImage';
import { createTextSchema, optionalPhotoSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { confirmAction } from '@/components/ui/Confirmation';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { ConsentList, REQUIRED_CONSENTS } from '@/features/auth/components/ConsentList';
import { NicknameField } from '@/features/auth/components/NicknameField';
import { useRegistrationMutation } from '@/features/auth/queries';
import { useSession } from '@/features/auth/SessionProvider';
import { i18n } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

const schema = v.object({
  avatarUrl: optionalPhotoSchema,
  nickname: createTextSchema(limits.Registration.nickname),
  consents: v.pipe(
    v.array(v.picklist(REQUIRED_CONSENTS)),
    v.length(REQUIRED_CONSENTS.length, () => i18n.t('consent.required', { ns: 'auth' })),
  ),
});

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const { uploadPhoto } = usePhotoUploader();
  const registration = useRegistrationMutation();
  const form = useAppForm({
    schema,
    defaultValues: { avatarUrl: null, nickname: '', consents: [] },
    warnsBeforeDiscard: false,
    onSubmit: async ({ avatarUrl, nickname, consents }) =>
      registration.mutateAsync({
        nickname,
        avatarUrl: avatarUrl && (await uploadPhoto(avatarUrl)),
        ageConfirmed: consents.includes('age'),
        termsAccepted: consents.includes('terms') && consents.includes('privacy'),
      }),
  });

  async function leaveRegistration(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('registration.leave.title'),
      message: t('registration.leave.message'),
      confirmLabel: t('registration.leave.confirm'),
      cancelLabel: t('registration.leave.cancel'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <FormScreen
      onBack={leaveRegistration}
      footer={<SubmitButton form={form} label={t('registration.submit')} />}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('registration.title')}
        </Text>
        <Text tone="secondary">{t('registration.subtitle')}</Text>
      </View>
      <FormImage
        control={form.control}
        name="avatarUrl"
        shape="avatar"
        label={t('registration.avatar')}
        isOptional
      />
      <NicknameField control={form.control} name="nickname" />
      <Controller
        control={form.control}
        name="consents"
        render={({ field, fieldState }) => (
          <ConsentList
            consents={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
});

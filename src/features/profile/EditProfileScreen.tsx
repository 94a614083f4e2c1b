import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import { FormImage } from '@/components/form/FormImage';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema, optionalPhotoSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { showToast } from '@/components/ui/Toast';
import { NicknameField } from '@/features/auth/components/NicknameField';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useUpdateProfileMutation } from '@/features/profile/queries';

const schema = v.object({
  avatarUrl: optionalPhotoSchema,
  nickname: createTextSchema(limits.AccountUpdate.nickname),
  bio: createTextSchema(limits.AccountUpdate.bio),
});

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const user = useCurrentUser();
  const { uploadPhoto } = usePhotoUploader();
  const update = useUpdateProfileMutation();
  const form = useAppForm({
    schema,
    defaultValues: { avatarUrl: user.avatar, nickname: user.nickname ?? '', bio: user.bio ?? '' },
    onSubmit: async ({ avatarUrl, ...values }) =>
      update.mutateAsync({
        body: { ...values, avatarUrl: avatarUrl && (await uploadPhoto(avatarUrl)) },
      }),
    onSuccess: () => {
      showToast({ message: t('edit.saved'), tone: 'success' });
      goBack();
    },
  });

  return (
    <FormScreen
      title={t('edit.title')}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <FormImage
        control={form.control}
        name="avatarUrl"
        shape="avatar"
        label={t('auth:registration.avatar')}
        isOptional
      />
      <NicknameField control={form.control} name="nickname" currentNickname={user.nickname} />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('edit.bio')}
        placeholder={t('edit.bioPlaceholder')}
        maxCharacters={limits.AccountUpdate.bio.maxLength}
        multiline
        isOptional
      />
    </FormScreen>
  );
}

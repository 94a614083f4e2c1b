import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/schemas';
import { useAppForm } from '@/components/form/useAppForm';
import { Button } from '@/components/ui/Button';
import { useRequestCodeMutation } from '@/features/auth/queries';
import { useIsOnline } from '@/query/online';

const schema = v.object({ email: createTextSchema(limits.CodeRequest.email) });

export function EmailForm(): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const requestCode = useRequestCodeMutation();
  const form = useAppForm({
    schema,
    defaultValues: { email: '' },
    warnsBeforeDiscard: false,
    onSubmit: ({ email }) => requestCode.mutateAsync({ email: email.toLowerCase() }),
    onSuccess: () => router.navigate('/verify'),
  });
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        isLabelHidden
        placeholder={t('signIn.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('signIn.sendCode')}
        isBusy={isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
}

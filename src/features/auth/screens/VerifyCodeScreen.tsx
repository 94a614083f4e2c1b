import { Redirect } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { goBack } from '@/components/ui/goBack';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import { CODE_LENGTH, CodeInput } from '@/features/auth/components/CodeInput';
import { ResendButton } from '@/features/auth/components/ResendButton';
import { usePendingCode, type CodeRecipient, type PendingCode } from '@/features/auth/pendingCode';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/features/auth/queries';
import { useIsOnline } from '@/query/online';
import { radii, spacing } from '@/theme/tokens';

export function VerifyCodeScreen(): ReactElement {
  const { pendingCode } = usePendingCode();
  return pendingCode ? <CodeForm {...pendingCode} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email, link, resendAt }: PendingCode): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const verifyCode = useVerifyCodeMutation();
  const requestCode = useRequestCodeMutation();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    verifyCode.mutate(
      { email, code: completeCode, linkToken: link?.linkToken },
      { onError: clearRefusedCode },
    );
  }

  /** After a network or server failure the code may be correct, so it stays for a retry. */
  function clearRefusedCode(error: Error): void {
    if (toApiError(error).status === 400) setCode('');
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(
      { email, link },
      {
        onSuccess: () => showToast({ message: t('verify.resent'), tone: 'success' }),
        onError: (error) => showToast({ message: toApiError(error).message, tone: 'danger' }),
      },
    );
  }

  const continueButton = (
    <Button
      label={t('common:actions.continue')}
      isBusy={verifyCode.isPending}
      disabled={code.length < CODE_LENGTH || !isOnline}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <FormScreen footer={continueButton}>
      <Instructions email={email} link={link} />
      <CodeInput
        code={code}
        error={verifyCode.error ? toApiError(verifyCode.error).message : undefined}
        onChange={changeCode}
      />
      <View style={styles.resend}>
        <Text variant="label" tone="secondary">
          {t('verify.spamHint')}
        </Text>
        <ResendButton resendAt={resendAt} isBusy={requestCode.isPending} onPress={resendCode} />
      </View>
    </FormScreen>
  );
}

function Instructions({ email, link }: CodeRecipient): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.instructions}>
      <IconTile
        icon={MailOpen}
        size={50}
        iconSize={26}
        radius={radii.card}
        style={styles.iconTile}
      />
      <Text role="heading" variant="title">
        {t('verify.title')}
      </Text>
      <View>
        <Text tone="secondary">{t('verify.instruction')}</Text>
        <View style={styles.emailRow}>
          <Text variant="bodyStrong" style={styles.email}>
            {email}
          </Text>
          <TextLink
            label={t('verify.change')}
            aria-label={t('verify.changeEmail')}
            onPress={goBack}
            style={styles.changeLink}
          />
        </View>
      </View>
      {link && (
        <Notice
          icon={Link}
          message={t('verify.linkNotice', { provider: t(`providers.${link.provider}`) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.sm },
  iconTile: { marginBottom: spacing.sm },
  emailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  email: { flexShrink: 1, minWidth: 0 },
  // The touch target overlaps the adjacent lines instead of spreading them.
  changeLink: { marginVertical: -spacing.md },
  resend: { alignItems: 'flex-start', gap: spacing.xs },
});

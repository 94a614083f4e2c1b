import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';

export function EmailButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('legal');
  const openMailApp = (): Promise<unknown> =>
    openURL(`mailto:${email}`).catch(() => showToast({ message: t('noMailApp', { email }) }));
  return <Button label={t('sendEmail')} icon={Mail} onPress={openMailApp} />;
}

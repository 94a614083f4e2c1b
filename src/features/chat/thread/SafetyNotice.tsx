import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';

/** The warning under a received message that has a link, an account number or a messenger ID. */
export function SafetyNotice({ message }: { message: Message }): ReactElement | null {
  const { t } = useTranslation('chat');
  if (!message.safetyNotice) return null;
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t(`safety.${message.safetyNotice}.title`)}
      message={t(`safety.${message.safetyNotice}.message`)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { width: '88%' },
});

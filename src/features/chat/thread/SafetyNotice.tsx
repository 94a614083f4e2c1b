import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { messageStyles } from '@/features/chat/thread/Bubble';
import { showReportSheet } from '@/features/moderation/ReportSheet';

/** The warning under a received message that has a link, an account number or a messenger ID. */
export function SafetyNotice({ message }: { message: Message }): ReactElement | null {
  const { t } = useTranslation(['chat', 'moderation']);
  if (!message.safetyNotice) return null;
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title={t(`safety.${message.safetyNotice}.title`)}
      message={t(`safety.${message.safetyNotice}.message`)}
      action={{
        label: t('moderation:report.action'),
        onPress: () => showReportSheet({ targetType: 'message', targetId: message.id }),
      }}
      style={messageStyles.notice}
    />
  );
}

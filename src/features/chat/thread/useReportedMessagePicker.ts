import { useTranslation } from 'react-i18next';

import type { Message, Thread } from '@/api/generated/types.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { useThreadLabels } from '@/features/chat/labels';
import { showReportSheet } from '@/features/moderation/ReportSheet';
import { useFormat } from '@/components/useFormat';

/** Returns the function that asks which received message to report, or null when `messages` has none. */
export function useReportedMessagePicker(thread: Thread, messages: Message[]): (() => void) | null {
  const { t } = useTranslation('chat');
  const { formatRelativeTime } = useFormat();
  const { formatMessage } = useThreadLabels(thread);
  const userId = useCurrentUser().id;
  const receivedMessages = messages.filter(
    ({ senderId, isHidden }) => senderId !== null && senderId !== userId && !isHidden,
  );
  if (receivedMessages.length === 0) return null;
  return () =>
    showActionMenu({
      title: t('menu.chooseMessage'),
      actions: receivedMessages.map((message) => ({
        label: formatMessage(message),
        subtitle: formatRelativeTime(message.createdAt),
        onPress: () => showReportSheet({ targetType: 'message', targetId: message.id }),
      })),
    });
}

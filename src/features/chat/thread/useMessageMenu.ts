import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { copyText } from '@/components/ui/copyText';
import { useReportActions } from '@/features/moderation/useReportActions';

/** The actions of a long press on `message`. */
export function useMessageMenu({ id, senderId, text }: Message): MenuAction[] {
  const { t } = useTranslation('chat');
  const reportActions = useReportActions({
    targetType: 'message',
    targetId: id,
    ownerId: senderId,
  });
  if (!text) return reportActions;
  return [{ label: t('menu.copy'), icon: Copy, onPress: () => copyText(text) }, ...reportActions];
}

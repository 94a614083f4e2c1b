import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadMessageCount } from '@/features/chat/queries';

/** The header button that opens the thread list, with the number of unread messages. */
export function ChatsButton(): ReactElement {
  const { t } = useTranslation('chat');
  const unreadCount = useUnreadMessageCount();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('title')}
      count={unreadCount}
      onPress={() => router.navigate('/threads')}
    />
  );
}

import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/features/push/queries';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      count={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}

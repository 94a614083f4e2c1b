import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/api/generated/types.gen';
import { useServerTime } from '@/api/serverClock';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { NotificationRow, NotificationRowSkeleton } from '@/features/notifications/NotificationRow';
import { useNotificationList } from '@/features/notifications/queries';
import { useMarkReadMutation, useUnreadNotificationCount } from '@/features/push/queries';
import { useOpenNotification } from '@/features/push/useOpenNotification';
import { useFormat } from '@/components/useFormat';
import { countKoreaDays, formatTime } from '@/lib/dates';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

function MarkAllReadLink(): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkReadMutation({ showsError: true });
  return (
    <TextLink
      label={t('markAllRead')}
      disabled={!isOnline || unreadCount === 0 || markRead.isPending}
      onPress={() => markRead.mutate({})}
    />
  );
}

function ListEnd(): ReactElement {
  const { t } = useTranslation('notifications');
  return (
    <View style={styles.listEnd}>
      <Text variant="caption" tone="secondary" align="center">
        {t('retention')}
      </Text>
      <TextLink
        label={t('settings.title')}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </View>
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatDayHeading, formatRelativeTime } = useFormat();
  const now = useServerTime(millisecondsInMinute);
  const list = useNotificationList();
  const openNotification = useOpenNotification();
  const { items, query } = list;

  function renderNotification(notification: Notification, index: number): ReactElement {
    const { createdAt } = notification;
    const previousItem = items[index - 1];
    const startsDay = !previousItem || countKoreaDays(createdAt, previousItem.createdAt) !== 0;
    const isToday = countKoreaDays(createdAt, now) <= 0;
    return (
      <>
        {startsDay && (
          <Text
            role="heading"
            variant="labelStrong"
            tone="secondary"
            style={[styles.day, previousItem && styles.laterDay]}
          >
            {formatDayHeading(createdAt)}
          </Text>
        )}
        <NotificationRow
          notification={notification}
          timeLabel={isToday ? formatRelativeTime(createdAt) : formatTime(createdAt)}
          onPress={openNotification}
        />
        {index === items.length - 1 && !query.hasNextPage && <ListEnd />}
      </>
    );
  }

  return (
    <Screen title={t('title')} actions={items.length > 0 && <MarkAllReadLink />}>
      <PaginatedList
        list={list}
        layout="fullWidthRows"
        renderItem={renderNotification}
        skeleton={<NotificationRowSkeleton />}
        empty={
          <StateView
            kind="empty"
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/discover') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
  listEnd: { alignItems: 'center', paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
});

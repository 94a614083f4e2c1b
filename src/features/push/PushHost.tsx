import { useQuery, useQueryClient, skipToken } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';

import type { NotificationReference } from '@/api/generated/types.gen';
import { PushPermissionSheet } from '@/features/push/PushPermissionSheet';
import { refreshNotifications, useUnreadNotificationCount } from '@/features/push/queries';
import { getTargetPath, useOpenNotification } from '@/features/push/useOpenNotification';
import { usePushPermission } from '@/features/push/usePushPermission';
import { useReminderSync } from '@/features/push/useReminderSync';
import { useLanguage } from '@/i18n/i18n';
import { useSocketConnect, useSocketEvent } from '@/realtime/hooks';
import type { DeviceToken } from '@/services/pushGateway';
import { useServices } from '@/services/ServicesContext';

/** Registers the device while alerts are permitted. `SessionStore.signOut` unregisters it. */
function useTokenRegistration(): void {
  const { push } = useServices();
  const isGranted = usePushPermission().permission === 'granted';
  const language = useLanguage();
  const [token, setToken] = useState<DeviceToken>();

  useEffect(() => (isGranted ? push.onToken(setToken) : undefined), [push, isGranted]);
  // As a query, a failed registration runs again on reconnection and on foreground. The server
  // stores the request's language with the token.
  useQuery({
    queryKey: ['pushRegistration', token, language],
    queryFn: token ? () => push.register(token).then(() => true) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Raises incoming notifications and refreshes the queries that they affect. */
function useIncomingNotifications(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const pathname = usePathname();

  function refreshQueries({ targetId }: NotificationReference): void {
    refreshNotifications(queryClient);
    void queryClient.invalidateQueries({
      predicate: ({ queryHash }) => queryHash.includes(targetId),
    });
  }

  useSocketEvent('notification:new', (notification) => {
    const isTargetShown =
      AppState.currentState !== 'background' && getTargetPath(notification) === pathname;
    // An open thread shows the message itself and marks it read.
    if (notification.kind === 'chat' && isTargetShown) return;
    refreshQueries(notification);
    void push.showAlert(notification);
  });
  useSocketEvent('notification:update', () => refreshNotifications(queryClient));
  useSocketConnect(() => refreshNotifications(queryClient));

  const handleRemotePush = useEffectEvent(refreshQueries);
  useEffect(() => push.onReceive((reference) => handleRemotePush(reference)), [push]);
}

/** Connects the signed-in app to the PushGateway and hosts the permission sheet. */
export function PushHost(): ReactElement {
  const { push } = useServices();
  const unreadCount = useUnreadNotificationCount();
  const handleOpen = useEffectEvent(useOpenNotification());

  useTokenRegistration();
  useIncomingNotifications();
  useReminderSync();
  useEffect(() => push.onOpen((reference) => handleOpen(reference)), [push]);
  useEffect(() => void push.setBadgeCount(unreadCount), [push, unreadCount]);

  return <PushPermissionSheet />;
}

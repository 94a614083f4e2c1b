import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationReference } from '@/api/generated/types.gen';

import {
  registerDeviceToken,
  type PushAlert,
  type PushGateway,
  type PushPermission,
} from './pushGateway';

/** The Android channel of local alerts, which the server also names in remote pushes. */
const CHANNEL_ID = 'default';
/** From this API level (Android 14), an app has no exact alarms until the user allows them. */
const INEXACT_ALARM_API_LEVEL = 34;
const LAUNCH_RESPONSE_STORAGE_KEY = 'push.launchResponse';

/** Android 13 shows the permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Twofold',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Ignores `status`, which Android reports as `denied` even before the first prompt. */
function convertPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function isReference(data: Record<string, unknown>): data is NotificationReference {
  return ['id', 'kind', 'targetType', 'targetId'].every((key) => typeof data[key] === 'string');
}

function readReference(notification: Notifications.Notification): NotificationReference | null {
  const { data } = notification.request.content;
  return data && isReference(data) ? data : null;
}

function isRemotePush({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

function getResponseKey({ notification }: Notifications.NotificationResponse): string {
  return `${notification.request.identifier}:${notification.date}`;
}

/**
 * Returns the tap that launched the app, at most once. Android replays it whenever the app is
 * restarted from the recent apps, so its key is persisted.
 */
async function takeLaunchResponse(): Promise<Notifications.NotificationResponse | null> {
  const response = Notifications.getLastNotificationResponse();
  if (!response) return null;
  Notifications.clearLastNotificationResponse();
  const key = getResponseKey(response);
  if ((await AsyncStorage.getItem(LAUNCH_RESPONSE_STORAGE_KEY)) === key) return null;
  await AsyncStorage.setItem(LAUNCH_RESPONSE_STORAGE_KEY, key);
  return response;
}

async function presentAlert(
  { id, kind, targetType, targetId, body }: PushAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body, sound: true, data: { id, kind, targetType, targetId } },
    trigger,
  });
}

export function createExpoPushGateway(): PushGateway {
  const shownAlertIds = new Set<string>();
  const openedResponseKeys = new Set<string>();

  // In the foreground, one notification can arrive over the socket and as a remote push.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const id = readReference(notification)?.id ?? notification.request.identifier;
      const isNew = !shownAlertIds.has(id);
      shownAlertIds.add(id);
      return {
        shouldShowBanner: isNew,
        shouldShowList: isNew,
        shouldPlaySound: isNew,
        shouldSetBadge: false,
      };
    },
  });

  return {
    hasExactScheduling: Platform.OS !== 'android' || Platform.Version < INEXACT_ALARM_API_LEVEL,
    async getPermission() {
      await createChannel();
      return convertPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    onToken(handler) {
      const subscription = Notifications.addPushTokenListener(({ type, data }) =>
        handler({ value: data, platform: type === 'ios' ? 'ios' : 'android' }),
      );
      // The listener receives the result. The request rejects without FCM or APNs credentials.
      Notifications.getDevicePushTokenAsync().catch((error: unknown) =>
        console.warn('Remote push is unavailable on this device', error),
      );
      return () => subscription.remove();
    },
    register: registerDeviceToken,
    async unregister() {
      shownAlertIds.clear();
      // Deleting an FCM token needs the network; its failure must not keep the local alerts.
      await Promise.allSettled([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
      ]);
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const reference = readReference(notification);
        if (reference && isRemotePush(notification)) handler(reference);
      });
      return () => subscription.remove();
    },
    onOpen(handler) {
      function openResponse(response: Notifications.NotificationResponse | null): void {
        if (!response || openedResponseKeys.has(getResponseKey(response))) return;
        openedResponseKeys.add(getResponseKey(response));
        const reference = readReference(response.notification);
        if (reference) handler(reference);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(openResponse);
      void takeLaunchResponse().then(openResponse);
      return () => subscription.remove();
    },
    async showAlert(alert) {
      if (!shownAlertIds.has(alert.id)) await presentAlert(alert, { channelId: CHANNEL_ID });
    },
    scheduleAlert: (alert, date) =>
      presentAlert(alert, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      }),
    async listScheduledAlertIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    cancelAlert: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}

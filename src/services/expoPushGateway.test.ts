import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
    addPushTokenListener: createListenerMock(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
  };
});

const expo = jest.mocked(ExpoNotifications);
const reference = {
  id: 'result-1',
  kind: 'event_result',
  targetType: 'event',
  targetId: 'event-1',
} as const;
const alert = { ...reference, body: 'You won the Ink High raffle' };

function buildNativeNotification(trigger: object | null, data: object = reference) {
  const identifier = trigger ? 'provider-message-id' : reference.id;
  return {
    date: 1_800_000_000,
    request: { identifier, content: { data }, trigger },
  } as ExpoNotifications.Notification;
}

const remotePush = buildNativeNotification({ type: 'push' });
const localAlert = buildNativeNotification(null);
const tap = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: remotePush,
};

async function isShownInForeground(notification: ExpoNotifications.Notification) {
  const handler = expo.setNotificationHandler.mock.lastCall![0]!;
  return (await handler.handleNotification(notification)).shouldShowBanner;
}

/** Starts a gateway, as a launch of the app does, and returns its handler of opened alerts. */
async function launchGateway() {
  const onOpen = jest.fn();
  createExpoPushGateway().onOpen(onOpen);
  await jest.advanceTimersByTimeAsync(0);
  return onOpen;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  expo.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expected, response) => {
    expo.getPermissionsAsync.mockResolvedValue(
      response as ExpoNotifications.NotificationPermissionsStatus,
    );

    expect(await createExpoPushGateway().getPermission()).toBe(expected);
  });

  test('is requested after the channel exists', async () => {
    await createExpoPushGateway().requestPermission();

    expect(expo.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      expo.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });
});

describe('alerts', () => {
  test('a reminder is scheduled under its ID, with its target as data', async () => {
    const date = new Date('2027-03-02T09:00:00Z');

    await createExpoPushGateway().scheduleAlert(alert, date);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'result-1',
      content: { body: 'You won the Ink High raffle', sound: true, data: reference },
      trigger: { type: 'date', date, channelId: 'default' },
    });
  });

  test('a remote push is hidden after the socket delivered the same notification', async () => {
    createExpoPushGateway();

    expect(await isShownInForeground(localAlert)).toBe(true);
    expect(await isShownInForeground(remotePush)).toBe(false);
  });

  test('a socket notification is raised unless its remote push was shown', async () => {
    const gateway = createExpoPushGateway();
    await isShownInForeground(remotePush);

    await gateway.showAlert(alert);
    await gateway.showAlert({ ...alert, id: 'result-2' });

    expect(
      expo.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier),
    ).toEqual(['result-2']);
  });

  test('onReceive reports only remote pushes that name a notification', () => {
    const onReceive = jest.fn();
    createExpoPushGateway().onReceive(onReceive);
    const [emitNotification] = expo.addNotificationReceivedListener.mock.lastCall!;

    [localAlert, buildNativeNotification({ type: 'push' }, {}), remotePush].forEach(
      emitNotification,
    );

    expect(onReceive.mock.calls).toEqual([[reference]]);
  });
});

describe('opening', () => {
  test('the tap that launched the app opens once, although the listener reports it too', async () => {
    expo.getLastNotificationResponse.mockReturnValue(tap);

    const onOpen = await launchGateway();
    expo.addNotificationResponseReceivedListener.mock.lastCall![0](tap);

    expect(onOpen.mock.calls).toEqual([[reference]]);
  });

  test('a tap that the system replays at the next launch does not open again', async () => {
    expo.getLastNotificationResponse.mockReturnValue(tap);

    expect(await launchGateway()).toHaveBeenCalledTimes(1);
    expect(await launchGateway()).toHaveBeenCalledTimes(0);
  });
});

describe('registration', () => {
  test('a token is reported with its platform', () => {
    const onToken = jest.fn();
    createExpoPushGateway().onToken(onToken);

    expo.addPushTokenListener.mock.lastCall![0]({ type: Platform.OS, data: 'device-token' });

    expect(onToken).toHaveBeenCalledWith({ value: 'device-token', platform: Platform.OS });
  });

  test('unregistering offline still removes shown and scheduled alerts', async () => {
    expo.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    await createExpoPushGateway().unregister();

    expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(expo.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

test.each([
  { apiLevel: 33, isExactOnAndroid: true },
  { apiLevel: 34, isExactOnAndroid: false },
])('only Android 14 delays scheduled alerts: level $apiLevel', ({ apiLevel, isExactOnAndroid }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(apiLevel);

  expect(createExpoPushGateway().hasExactScheduling).toBe(
    Platform.OS === 'ios' || isExactOnAndroid,
  );
});

import { eventState } from '@test/api/handlers/events';
import { api } from '@test/api/server';
import { buildEvent } from '@test/builders/event';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';

import { createExpoPushGateway } from '@/services/expoPushGateway';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const data = { id: 'result-1', kind: 'event_result', targetType: 'event', targetId: 'raffle' };
const launchResponse = {
  notification: { date: 1_800_000_000, request: { identifier: data.id, content: { data } } },
} as unknown as ExpoNotifications.NotificationResponse;

/** Launches the app at its root with a stored session. Taps come from the production gateway. */
async function launchFromNotification() {
  const event = buildEvent({ id: 'raffle' });
  eventState.events = [event];
  // As on Android, the system reports the same response at every later launch.
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue(launchResponse);
  const services = createFakeServices();
  services.push.onOpen = createExpoPushGateway().onOpen;
  const app = await renderApp({ services });
  await screen.findAllByText(event.title);
  await advanceTime(1000);
  return app;
}

test('a notification that launches the app opens its event once, above Home', async () => {
  const app = await launchFromNotification();
  expect(app.getPathname()).toBe('/events/raffle');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('a notification that launches the app is marked read', async () => {
  await launchFromNotification();

  expect(api.getRequests('markNotificationsRead')).toMatchObject([{ body: { ids: [data.id] } }]);
});

test('the next launch does not open the event again', async () => {
  const app = await launchFromNotification();
  app.services.push.onOpen = createExpoPushGateway().onOpen;

  await app.restart();
  await advanceTime(1000);

  expect(app.getPathname()).toBe('/');
});

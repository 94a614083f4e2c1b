import { focusManager } from '@tanstack/react-query';
import { catalogState } from '@test/api/handlers/catalog';
import { eventState } from '@test/api/handlers/events';
import { notificationState } from '@test/api/handlers/notifications';
import { api } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import { buildEntry } from '@test/builders/entry';
import { buildEvent } from '@test/builders/event';
import { buildNotification } from '@test/builders/notification';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { socketServer } from '@test/socketServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import type { Notification } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/features/auth/SessionProvider';
import { NotificationBell } from '@/features/push/NotificationBell';
import { useDeviceReminder } from '@/features/push/useDeviceReminder';
import { usePushPrompt } from '@/features/push/usePushPrompt';
import { languagePreference } from '@/i18n/i18n';
import type { PushPermission } from '@/services/pushGateway';

const RELEASE_DELAY_MS = 120_000;

function TestScreen() {
  const { signOut } = useSession();
  const promptForPush = usePushPrompt();
  const [hasReminder, setHasReminder] = useState(false);
  const [firesAt] = useState(() => new Date(Date.now() + RELEASE_DELAY_MS).toISOString());
  useDeviceReminder({
    isEnabled: hasReminder,
    kind: 'release',
    targetType: 'collab',
    targetId: 'collab-1',
    firesAt,
    title: 'Ink High',
  });

  function toggleReminder() {
    setHasReminder(!hasReminder);
    promptForPush('reminder');
  }

  return (
    <>
      <NotificationBell />
      <Button label="Follow" onPress={() => promptForPush('follow')} />
      <Button label="Toggle reminder" onPress={toggleReminder} />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

async function renderConnectedApp(permission: PushPermission) {
  const services = createFakeServices();
  await services.push.permission.set(permission);
  const routes = { '(app)/threads/[id]': TestScreen, '(app)/collabs/[id]': () => null };
  const app = await renderApp({ url: '/threads/thread-1', services, routes });
  await waitFor(() => expect(socketServer.connections.size).toBe(1));
  return {
    ...app,
    push: services.push,
    listAlerts: () => [...services.push.shownAlerts.values()].map((alert) => alert.body),
  };
}

async function emitNotification(fields?: Partial<Notification>) {
  const notification = buildNotification(fields);
  notificationState.items.unshift(notification);
  await act(async () => socketServer.emit('notification:new', notification));
}

describe('an incoming notification', () => {
  test('raises an alert', async () => {
    const app = await renderConnectedApp('granted');

    await emitNotification({ body: 'Ink High is out now' });

    expect(app.listAlerts()).toEqual(['Ink High is out now']);
  });

  test('updates the bell when permission is denied', async () => {
    await renderConnectedApp('denied');

    await emitNotification();

    expect(
      await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
    ).toBeOnTheScreen();
  });

  test('of a muted kind updates the badge of the app icon', async () => {
    const app = await renderConnectedApp('granted');
    notificationState.items = [buildNotification()];

    act(() => socketServer.emit('notification:update', {}));

    await waitFor(() => expect(app.push.badgeCount).toBe(1));
  });

  test('raises no alert for the thread on screen', async () => {
    const app = await renderConnectedApp('granted');
    const message = { kind: 'chat', targetType: 'thread' } as const;

    await emitNotification({ ...message, id: 'open', targetId: 'thread-1', body: 'Open thread' });
    await emitNotification({ ...message, id: 'other', targetId: 'thread-2', body: 'Other thread' });

    expect(app.listAlerts()).toEqual(['Other thread']);
  });

  test('opens its target when its alert is tapped', async () => {
    const app = await renderConnectedApp('granted');

    await act(async () => app.push.tapAlert(buildNotification()));

    expect(app.getPathname()).toBe('/collabs/collab-1');
  });

  test('closes an open sheet when its alert is tapped', async () => {
    const app = await renderConnectedApp('undetermined');
    await pressButton('Follow');
    await screen.findByText('Be the first to know');

    await act(async () => app.push.tapAlert(buildNotification()));

    await waitFor(() => expect(screen.queryByText('Be the first to know')).toBeNull());
  });
});

describe('the permission sheet', () => {
  test('registers the device once the member accepts', async () => {
    const app = await renderConnectedApp('undetermined');
    await pressButton('Follow');
    expect(api.getRequests('registerPushToken')).toEqual([]);

    await pressButton('Turn on notifications');

    await waitFor(() =>
      expect(api.getRequests('registerPushToken')).toMatchObject([
        { path: { token: app.push.token.value } },
      ]),
    );
  });

  test('does not return at the second follow', async () => {
    await renderConnectedApp('undetermined');
    await pressButton('Follow');
    await pressButton('Not now');

    await pressButton('Follow');

    expect(screen.queryByText('Be the first to know')).toBeNull();
  });

  test('offers the system settings for a reminder when permission is denied', async () => {
    const app = await renderConnectedApp('denied');
    await pressButton('Toggle reminder');

    await pressButton('Open Settings');

    expect(app.services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a device reminder', () => {
  test('fires at its time', async () => {
    const app = await renderConnectedApp('granted');
    await pressButton('Toggle reminder');

    await advanceTime(RELEASE_DELAY_MS);

    expect(app.listAlerts()).toEqual(['Ink High is out now']);
  });

  test('is reported to the server when it is set and when it is removed', async () => {
    await renderConnectedApp('granted');

    await pressButton('Toggle reminder');
    await pressButton('Toggle reminder');

    const path = { kind: 'release', targetId: 'collab-1' };
    expect(api.getRequests('setDeviceReminder')).toMatchObject([{ path }]);
    expect(api.getRequests('deleteDeviceReminder')).toMatchObject([{ path }]);
  });

  test('that may fire late does not suppress the alert of the server', async () => {
    const app = await renderConnectedApp('granted');
    app.push.hasExactScheduling = false;

    await pressButton('Toggle reminder');

    expect(await app.push.listScheduledAlertIds()).toHaveLength(1);
    expect(api.getRequests('setDeviceReminder')).toEqual([]);
  });

  test.each(['Toggle reminder', 'Sign out'])('is cancelled by "%s"', async (buttonName) => {
    const app = await renderConnectedApp('granted');
    await pressButton('Toggle reminder');

    await pressButton(buttonName);

    expect(await app.push.listScheduledAlertIds()).toEqual([]);
  });
});

describe('a scheduled reminder whose screen is closed', () => {
  async function renderWithReminder(id: string) {
    const app = await renderConnectedApp('granted');
    await app.push.scheduleAlert(
      buildNotification({ id }),
      new Date(Date.now() + RELEASE_DELAY_MS),
    );
    return app;
  }

  function cancelEvent() {
    const cancelledAt = new Date().toISOString();
    eventState.events = [buildEvent({ id: 'raffle', entry: buildEntry(), cancelledAt })];
  }

  async function returnToForeground() {
    await advanceTime(1000);
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await advanceTime(1000);
  }

  test('is cancelled by the cancellation notification of its event', async () => {
    const app = await renderWithReminder('reminder:event_result:raffle');
    cancelEvent();

    await emitNotification({ kind: 'event_result', targetType: 'event', targetId: 'raffle' });

    await waitFor(() => expect(api.getRequests('deleteDeviceReminder')).toHaveLength(1));
    expect(await app.push.listScheduledAlertIds()).toEqual([]);
  });

  test('is cancelled at start when its event was cancelled', async () => {
    const app = await renderWithReminder('reminder:event_result:raffle');
    cancelEvent();

    await app.restart();

    await waitFor(() => expect(api.getRequests('deleteDeviceReminder')).toHaveLength(1));
    expect(await app.push.listScheduledAlertIds()).toEqual([]);
  });

  test('is cancelled on foreground when its collab was unpublished', async () => {
    const app = await renderWithReminder('reminder:release:runner');

    await returnToForeground();

    await waitFor(() => expect(api.getRequests('deleteDeviceReminder')).toHaveLength(1));
    expect(await app.push.listScheduledAlertIds()).toEqual([]);
  });

  test('moves to a postponed release time on foreground', async () => {
    const app = await renderWithReminder('reminder:release:runner');
    const releaseAt = new Date(Date.now() + 2 * RELEASE_DELAY_MS).toISOString();
    catalogState.collabs = [buildCollab({ id: 'runner', hasReminder: true, releaseAt })];

    await returnToForeground();

    await advanceTime(RELEASE_DELAY_MS);
    expect(app.listAlerts()).toEqual([]);
    await advanceTime(RELEASE_DELAY_MS);
    expect(app.listAlerts()).toEqual(['Patchwork Runner is out now']);
  });
});

test('the device registers again in a new language', async () => {
  await renderConnectedApp('granted');
  await waitFor(() => expect(api.getRequests('registerPushToken')).toHaveLength(1));

  await act(() => languagePreference.set('ko'));

  await waitFor(() =>
    expect(api.getRequests('registerPushToken')[1]?.headers['Accept-Language']).toBe('ko'),
  );
});

import { notificationState } from '@test/api/handlers/notifications';
import { api, HttpError } from '@test/api/server';
import { buildNotification } from '@test/builders/notification';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { socketServer } from '@test/socketServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const routes = { '(app)/collabs/[id]': () => null };

function refuseRequest(): never {
  throw new HttpError(429, 'rate_limited', 'Too many requests.');
}

describe('the notification list', () => {
  test('groups rows by day in Korea time, and marks each day KST', async () => {
    notificationState.items = [
      buildNotification({ id: 'third', createdAt: '2020-03-01T15:10:00Z' }),
      buildNotification({ id: 'second', createdAt: '2020-03-01T14:50:00Z' }),
      buildNotification({ id: 'first', createdAt: '2020-03-01T02:00:00Z' }),
    ];

    await renderApp({ url: '/notifications' });

    const labels = await screen.findAllByText(/^(Mar \d, 2020 · KST|\d\d:\d\d)$/);
    expect(labels.map((label) => label.props.children)).toEqual([
      'Mar 2, 2020 · KST',
      '00:10',
      'Mar 1, 2020 · KST',
      '23:50',
      '11:00',
    ]);
  });

  test('opens the target of a row and marks the row read', async () => {
    notificationState.items = [buildNotification()];
    const app = await renderApp({ url: '/notifications', routes });

    fireEvent.press(await screen.findByRole('button', { name: /^Unread: Hanul Athletic/ }));

    await waitFor(() =>
      expect(api.getRequests('markNotificationsRead')[0]?.body).toEqual({
        ids: ['notification-1'],
      }),
    );
    expect(app.getPathname()).toBe('/collabs/collab-1');
  });

  test('marks all rows read before the server answers', async () => {
    notificationState.items = [buildNotification()];
    api.on('markNotificationsRead', () => new Promise(() => {}));
    await renderApp({ url: '/notifications' });

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all read', disabled: false }));

    expect(await screen.findByLabelText(/^Hanul Athletic/)).toBeOnTheScreen();
  });

  test('restores the unread rows and says why when marking fails', async () => {
    notificationState.items = [buildNotification()];
    api.on('markNotificationsRead', refuseRequest);
    await renderApp({ url: '/notifications' });

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all read', disabled: false }));

    expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Unread/)).toBeOnTheScreen();
  });

  test('loads the notifications that arrived while the socket was disconnected', async () => {
    await renderApp({ url: '/notifications' });
    await waitFor(() => expect(socketServer.connections.size).toBe(1));
    await screen.findByText('No notifications yet');

    act(() => socketServer.dropConnections());
    notificationState.items = [buildNotification({ body: 'Ink High is out now' })];
    await advanceTime(10_000);

    expect(await screen.findByLabelText(/Ink High is out now/)).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  test('save a toggle', async () => {
    await renderApp({ url: '/settings/notifications' });

    fireEvent.press(await screen.findByRole('switch', { name: /New collabs/, checked: true }));

    await screen.findByRole('switch', { name: /New collabs/, checked: false });
    expect(api.getRequests('setNotificationPreference')).toMatchObject([
      { path: { kind: 'new_collab' }, body: { enabled: false } },
    ]);
  });

  test('revert a toggle that was not saved', async () => {
    api.on('setNotificationPreference', refuseRequest);
    await renderApp({ url: '/settings/notifications' });

    fireEvent.press(await screen.findByRole('switch', { name: /New collabs/ }));

    await screen.findByText('Too many requests.');
    expect(screen.getByRole('switch', { name: /New collabs/ })).toBeChecked();
  });

  test('link to the system settings when permission is denied', async () => {
    const services = createFakeServices();
    await services.push.permission.set('denied');
    await renderApp({ url: '/settings/notifications', services });

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

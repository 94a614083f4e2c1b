import { catalogState } from '@test/api/handlers/catalog';
import { buildPage } from '@test/api/buildPage';
import { api } from '@test/api/server';
import { buildCollab } from '@test/builders/catalog';
import { createFakeServices } from '@test/fakeServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';

const REMINDER_ID = 'reminder:release:runner';

/** Opens a collab with a reminder, then restarts the app at the notification settings. */
async function openSettings({ isReleaseEnabled }: { isReleaseEnabled: boolean }) {
  const releaseAt = new Date(Date.now() + 3_600_000).toISOString();
  catalogState.collabs = [buildCollab({ id: 'runner', hasReminder: true, releaseAt })];
  api.on('listNotificationPreferences', () =>
    buildPage([{ kind: 'release', enabled: isReleaseEnabled }]),
  );
  const services = createFakeServices();
  await services.push.permission.set('granted');
  const app = await renderApp({ url: '/collabs/runner', services });
  await screen.findAllByText('Patchwork Runner');
  await advanceTime(1000);
  await app.restart('/settings/notifications');
  await advanceTime(1000);
  return services.push;
}

async function toggleReleases() {
  const title = i18n.t('settings.kinds.release.title', { ns: 'notifications' });
  fireEvent.press(await screen.findByRole('switch', { name: new RegExp(title) }));
  await advanceTime(1000);
  await advanceTime(1000);
}

test('turning a kind off cancels its reminders', async () => {
  const push = await openSettings({ isReleaseEnabled: true });
  expect(await push.listScheduledAlertIds()).toEqual([REMINDER_ID]);

  await toggleReleases();

  expect(await push.listScheduledAlertIds()).toEqual([]);
});

test('turning a kind on schedules the reminders that were set while it was off', async () => {
  const push = await openSettings({ isReleaseEnabled: false });
  expect(await push.listScheduledAlertIds()).toEqual([]);

  await toggleReleases();

  expect(await push.listScheduledAlertIds()).toEqual([REMINDER_ID]);
});

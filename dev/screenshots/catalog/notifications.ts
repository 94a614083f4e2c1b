import type { Screen } from '../screen';

export const screens: Screen[] = [
  { name: 'list', path: '/notifications' },
  { name: 'empty', account: 'newcomer', path: '/notifications' },
  { name: 'loading', path: '/notifications', stalledRequests: /^\/notifications$/ },
  { name: 'settings', path: '/settings/notifications' },
  {
    name: 'settings-denied',
    path: '/settings/notifications',
    async steps({ page, strings }) {
      await page.getByText('Denied', { exact: true }).click();
      await page.getByText(strings.notifications.settings.denied.title).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'scripted-push',
    path: '/settings/notifications',
    async steps({ page }) {
      await page.getByRole('button', { name: 'Send a scripted push' }).click();
      await page.getByTestId('push-banner').waitFor();
    },
  },
  {
    name: 'permission-sheet',
    account: 'moderator',
    path: (getId) => `/brands/${getId('brand', 'hanul')}`,
    async steps({ page, strings }) {
      const name = strings.follows.followName.replace('{{name}}', 'Hanul Athletic');
      await page.getByRole('button', { name }).click();
      await page.getByText(strings.notifications.prompt.allow).waitFor();
    },
  },
];

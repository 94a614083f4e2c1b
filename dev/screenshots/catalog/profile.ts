import type { Screen } from '../screen';

export const screens: Screen[] = [
  { name: 'my-page', path: '/me' },
  {
    name: 'my-page-offline',
    account: 'manager',
    path: '/me',
    steps: ({ page }) => page.context().setOffline(true),
  },
];

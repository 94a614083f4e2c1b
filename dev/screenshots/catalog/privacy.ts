import type { Screen } from '../screen';
import { locateText } from '../steps';

export const screens: Screen[] = [
  { name: 'blocked', path: '/settings/blocks' },
  { name: 'blocked-empty', account: 'newcomer', path: '/settings/blocks' },
  {
    name: 'recent-chats',
    path: '/settings/blocks',
    steps: ({ page, strings }) =>
      page.getByRole('tab', { name: strings.blocks.partners.tab }).click(),
  },
  {
    name: 'block-confirmation',
    path: (getId) => `/users/${getId('user', 'remy')}`,
    steps: async ({ page, strings }) => {
      await page.getByRole('button', { name: strings.common.actions.more, exact: true }).click();
      await page.getByText(strings.blocks.block.label, { exact: true }).click();
      await page.getByText(strings.blocks.block.message).waitFor();
    },
  },
  { name: 'delete-account', path: '/delete-account' },
  {
    name: 'delete-account-end',
    path: '/delete-account',
    getScrollTarget: locateText(({ privacy }) => privacy.deletion.retained.reports),
  },
  {
    name: 'deletion-page',
    account: null,
    path: '/sign-in',
    steps: ({ page, stack }) => page.goto(`${stack.apiUrl}/account-deletion`),
  },
];

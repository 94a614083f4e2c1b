import type { GetId, Screen } from '../screen';
import { buildPath, fillField, goOffline, openMoreMenu, pressButtons, runInOrder } from '../steps';

const getProfilePath = (getId: GetId): string => `/users/${getId('user', 'jun')}`;

export const screens: Screen[] = [
  { name: 'my-page', path: '/me' },
  ...(['listings', 'entries'] as const).map((tabName): Screen => ({
    name: `my-page-${tabName}`,
    path: '/me',
    steps: ({ page, strings }) =>
      page.getByRole('tab', { name: strings.profile.myTabs[tabName] }).click(),
  })),
  ...(['post', 'collab', 'article'] as const).map((type): Screen => ({
    name: `my-page-liked-${type}s`,
    path: '/me',
    steps: async ({ page, strings: { profile } }): Promise<void> => {
      await page.getByRole('tab', { name: profile.myTabs.liked }).click();
      await page.getByRole('radio', { name: profile.liked[type].label }).click();
    },
  })),
  {
    name: 'my-page-offline',
    account: 'manager',
    path: '/me',
    steps: goOffline,
  },
  { name: 'my-page-empty', account: 'newcomer', path: '/me' },
  { name: 'my-page-menu', path: '/me', steps: openMoreMenu },
  { name: 'edit', path: '/settings/profile' },
  {
    name: 'discard-changes',
    path: '/settings/profile',
    steps: runInOrder(
      fillField(({ profile }) => profile.edit.bio, 'Runners and knits'),
      pressButtons(({ common }) => [common.actions.back]),
    ),
  },
  { name: 'member', path: getProfilePath },
  { name: 'member-long-nickname', path: buildPath('/users', 'user', 'remy') },
  { name: 'member-loading', path: getProfilePath, stalledRequests: /^\/users\// },
  {
    name: 'member-reviews',
    path: getProfilePath,
    steps: ({ page, strings }) => page.getByRole('tab', { name: strings.profile.reviews }).click(),
  },
  { name: 'followers', path: (getId) => `/users/${getId('user', 'member')}/follows` },
  {
    name: 'followers-empty',
    account: 'newcomer',
    path: buildPath('/users', 'user', 'newcomer', '/follows'),
  },
  { name: 'suggestions', path: '/discover?filter=member' },
];

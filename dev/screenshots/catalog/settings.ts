import type { Screen } from '../screen';

export const screens: Screen[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'language',
    path: '/settings',
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.settings.language.title }).click(),
  },
  {
    name: 'sign-out',
    path: '/settings',
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.settings.signOut.label }).click(),
  },
];

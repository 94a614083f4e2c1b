import type { Screen } from '../screen';
import { locateText } from '../steps';

export const screens: Screen[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-end',
    path: '/settings',
    getScrollTarget: locateText(({ settings }) => settings.signOut.label),
  },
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

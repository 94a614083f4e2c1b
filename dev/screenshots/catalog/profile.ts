import type { Screen } from '../screen';

export const screens: Screen[] = [{ name: 'my-page', path: '/me' }];

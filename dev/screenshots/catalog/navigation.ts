import type { Screen } from '../screen';

export const screens: Screen[] = [{ name: 'not-found', path: '/no/such/page' }];

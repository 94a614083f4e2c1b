import type { Screen } from '../screen';

export const screens: Screen[] = [
  { name: 'terms', account: null, path: '/legal/terms' },
  { name: 'privacy', account: null, path: '/legal/privacy' },
  { name: 'contact', account: null, path: '/legal/contact' },
  { name: 'loading', account: null, path: '/legal/terms', stalledRequests: /^\/legal\// },
];

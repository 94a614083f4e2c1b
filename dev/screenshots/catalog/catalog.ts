import type { Screen } from '../screen';

const selectFollowing: Screen['steps'] = ({ page, strings }) =>
  page.getByRole('tab', { name: strings.feed.following }).click();

export const screens: Screen[] = [
  { name: 'home', path: '/' },
  { name: 'home-loading', path: '/', stalledRequests: /^\/collabs/ },
  {
    name: 'home-offline',
    path: '/',
    steps: async ({ page, strings, stack }) => {
      await page.route(`${stack.apiUrl}/{health,feed/following}`, (route) => route.abort());
      await page.getByRole('tab', { name: strings.feed.following }).click();
      await page.getByText(strings.common.states.offline.title).waitFor();
      await page.getByRole('tab', { name: strings.feed.collabs }).click();
    },
  },
  { name: 'following', path: '/', steps: selectFollowing },
  { name: 'following-empty', account: 'newcomer', path: '/', steps: selectFollowing },
  { name: 'discover', path: '/discover' },
  {
    name: 'discover-no-results',
    path: '/discover',
    steps: async ({ page, strings }) => {
      await page.getByPlaceholder(strings.brands.search).fill('zzz');
      await page.getByText(strings.brands.noResults.title).waitFor();
    },
  },
  { name: 'collab', path: (getId) => `/collabs/${getId('collab', 'dancheong-varsity')}` },
  { name: 'collab-shop', path: (getId) => `/collabs/${getId('collab', 'patchwork-tote')}` },
  {
    name: 'collab-preview',
    account: 'manager',
    path: (getId) => `/collabs/${getId('collab', 'scheduled')}`,
  },
  {
    name: 'collab-loading',
    path: (getId) => `/collabs/${getId('collab', 'ink-tee')}`,
    stalledRequests: /^\/collabs\//,
  },
  { name: 'collab-unavailable', path: (getId) => `/collabs/${getId('collab', 'draft')}` },
  { name: 'brand', path: (getId) => `/brands/${getId('brand', 'hanul')}` },
  { name: 'creator', path: (getId) => `/brands/${getId('brand', 'dancheong')}` },
];

import type { Screen } from '../screen';
import { buildPath, goOffline, locateText, runInOrder, selectTab } from '../steps';

const selectFollowing = selectTab(({ feed }) => feed.following);

export const screens: Screen[] = [
  { name: 'home', path: '/' },
  { name: 'home-loading', path: '/', stalledRequests: /^\/collabs/ },
  { name: 'home-empty', path: '/', emptyRequests: /^\/collabs$/ },
  { name: 'home-error', path: '/', failedRequests: /^\/collabs/ },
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
  { name: 'following-offline', path: '/', steps: runInOrder(goOffline, selectFollowing) },
  { name: 'discover', path: '/discover' },
  { name: 'discover-loading', path: '/discover', stalledRequests: /^\/(brands|me\/suggested)/ },
  {
    name: 'discover-no-results',
    path: '/discover',
    steps: async ({ page, strings }) => {
      await page.getByPlaceholder(strings.brands.search).fill('zzz');
      await page.getByText(strings.brands.noResults.title).waitFor();
    },
  },
  { name: 'collab', path: (getId) => `/collabs/${getId('collab', 'dancheong-varsity')}` },
  {
    name: 'collab-about',
    path: buildPath('/collabs', 'collab', 'dancheong-varsity'),
    getScrollTarget: locateText(({ collabs }) => collabs.detail.about),
  },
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
  {
    name: 'brand-loading',
    path: buildPath('/brands', 'brand', 'hanul'),
    stalledRequests: /^\/brands\//,
  },
  {
    name: 'brand-empty',
    account: 'newcomer',
    path: buildPath('/brands', 'brand', 'hanul'),
    emptyRequests: /^\/(collabs|events|brands\/[^/]+)$/,
  },
];

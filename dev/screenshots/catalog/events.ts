import type { Screen, Steps } from '../screen';
import { goOffline, locateText, pressButtons, selectTab } from '../steps';

function getEventPath(key: string, suffix = ''): Screen['path'] {
  return (getId) => `/events/${getId('event', key)}${suffix}`;
}

const truncateTicketList: Steps = async ({ page, strings }) => {
  await page.route(/\/tickets$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(/^.*\n/, '') });
  });
  await page.getByRole('button', { name: strings.events.check.title }).click();
  await page.getByRole('heading', { name: strings.events.check.failed }).waitFor();
};

export const screens: Screen[] = [
  { name: 'open', path: '/events' },
  { name: 'upcoming', path: '/events', steps: selectTab(({ events }) => events.tabs.upcoming) },
  { name: 'closed', path: '/events', steps: selectTab(({ events }) => events.tabs.closed) },
  { name: 'loading', path: '/events', stalledRequests: /^\/events/ },
  { name: 'empty', path: '/events', emptyRequests: /^\/events$/ },
  { name: 'collab', path: (getId) => `/collabs/${getId('collab', 'celadon-court')}` },
  { name: 'detail', path: getEventPath('celadon-court') },
  { name: 'detail-loading', path: getEventPath('celadon-court'), stalledRequests: /^\/events\// },
  { name: 'detail-offline', path: getEventPath('celadon-court'), steps: goOffline },
  {
    name: 'detail-rules',
    path: getEventPath('celadon-court'),
    getScrollTarget: locateText(() => 'Apple'),
  },
  {
    name: 'size-sheet',
    path: getEventPath('celadon-court'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.events.entry.enter, exact: true }).click(),
  },
  { name: 'entered', path: getEventPath('patchwork-runner') },
  {
    name: 'withdraw',
    path: getEventPath('patchwork-runner'),
    steps: pressButtons(({ events }) => [events.entry.withdraw]),
  },
  { name: 'reminder', path: getEventPath('dancheong-varsity') },
  { name: 'account-too-new', account: 'newcomer', path: getEventPath('moon-knit') },
  { name: 'results-pending', path: getEventPath('moon-runner') },
  { name: 'cancelled', path: getEventPath('tiger-beanie') },
  { name: 'won', path: getEventPath('ink-high') },
  { name: 'not-selected', path: getEventPath('violet-puffer') },
  { name: 'winners', path: getEventPath('ink-high', '/winners') },
  {
    name: 'check-passed',
    path: getEventPath('ink-high', '/check'),
    steps: ({ page, strings }) =>
      page.getByRole('heading', { name: strings.events.check.passed }).waitFor(),
  },
  { name: 'check-failed', path: getEventPath('ink-high'), steps: truncateTicketList },
  { name: 'claim', path: getEventPath('ink-high', '/claim') },
  {
    name: 'claim-errors',
    path: getEventPath('ink-high', '/claim'),
    steps: pressButtons(({ events }) => [events.claim.submit.delivery]),
  },
  { name: 'claim-unavailable', path: getEventPath('violet-puffer', '/claim') },
  {
    name: 'decline',
    path: getEventPath('ink-high'),
    steps: pressButtons(({ events }) => [events.claim.decline]),
  },
  { name: 'pickup-code', path: getEventPath('tiger-high-popup') },
  { name: 'shipped', path: getEventPath('dancheong-court') },
  { name: 'entries', path: '/entries' },
  { name: 'entries-empty', account: 'newcomer', path: '/entries' },
];

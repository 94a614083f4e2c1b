import type { Screen } from '../screen';

type Steps = NonNullable<Screen['steps']>;

function getEventPath(key: string, suffix = ''): Screen['path'] {
  return (getId) => `/events/${getId('event', key)}${suffix}`;
}

function selectTab(tab: 'upcoming' | 'closed'): Steps {
  return ({ page, strings }) => page.getByRole('tab', { name: strings.events.tabs[tab] }).click();
}

const scrollToRules: Steps = ({ page }) => page.getByText(/Apple/).scrollIntoViewIfNeeded();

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
  { name: 'upcoming', path: '/events', steps: selectTab('upcoming') },
  { name: 'closed', path: '/events', steps: selectTab('closed') },
  { name: 'loading', path: '/events', stalledRequests: /^\/events/ },
  { name: 'collab', path: (getId) => `/collabs/${getId('collab', 'celadon-court')}` },
  { name: 'detail', path: getEventPath('celadon-court') },
  { name: 'detail-rules', path: getEventPath('celadon-court'), steps: scrollToRules },
  {
    name: 'size-sheet',
    path: getEventPath('celadon-court'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.events.entry.enter, exact: true }).click(),
  },
  { name: 'entered', path: getEventPath('patchwork-runner') },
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
  { name: 'pickup-code', path: getEventPath('tiger-high-popup') },
  { name: 'shipped', path: getEventPath('dancheong-court') },
  { name: 'entries', path: '/entries' },
  { name: 'entries-empty', account: 'newcomer', path: '/entries' },
];

import type { Translations } from '@/i18n/types';

import type { Screen } from '../screen';

/** Steps that press the buttons that `getNames` returns, in order. */
function pressButtons(getNames: (strings: Translations) => string[]): Screen['steps'] {
  return async ({ page, strings }) => {
    for (const name of getNames(strings)) await page.getByRole('button', { name }).last().click();
  };
}

function getCollabPath(key: string, subpath = ''): Screen['path'] {
  return (getId) => `/studio/collabs/${getId('collab', key)}${subpath}`;
}

function getEventPath(key: string, subpath = ''): Screen['path'] {
  return (getId) => `/studio/events/${getId('event', key)}${subpath}`;
}

const managerScreens: Screen[] = [
  { name: 'home', path: '/studio' },
  { name: 'home-loading', path: '/studio', stalledRequests: /^\/studio\// },
  { name: 'home-error', path: '/studio', failedRequests: /^\/studio\// },
  {
    name: 'create-menu',
    path: '/studio',
    steps: pressButtons(({ common }) => [common.actions.new]),
  },
  { name: 'profile', path: '/studio/profile' },
  { name: 'collabs', path: '/studio/collabs' },
  { name: 'collab-new', path: '/studio/collabs/new' },
  { name: 'collab-edit', path: getCollabPath('draft', '/edit') },
  { name: 'collab-draft', path: getCollabPath('draft') },
  { name: 'collab-live', path: getCollabPath('celadon-court') },
  {
    name: 'collab-schedule',
    path: getCollabPath('scheduled'),
    steps: pressButtons(({ studio }) => [studio.schedule.change]),
  },
  { name: 'events', path: '/studio/events' },
  { name: 'event-new', path: '/studio/events/new' },
  { name: 'event-duplicate', path: getEventPath('tiger-high-popup', '/duplicate') },
  { name: 'event-draft', path: getEventPath('draft') },
  { name: 'event-open', path: getEventPath('celadon-court') },
  {
    name: 'event-draw',
    path: getEventPath('moon-runner'),
    steps: pressButtons(({ studio }) => [studio.events.draw.label]),
  },
  { name: 'event-drawn', path: getEventPath('ink-high') },
  { name: 'claims-delivery', path: getEventPath('ink-high', '/claims?status=claimed') },
  { name: 'claims-pickup', path: getEventPath('tiger-high-popup', '/claims') },
  {
    name: 'claim-send',
    path: getEventPath('ink-high', '/claims?status=claimed'),
    steps: pressButtons(({ studio }) => [studio.claims.send.label]),
  },
  { name: 'redeem', path: '/studio/events/redeem' },
];

const adminScreens: Screen[] = [
  { name: 'admin', path: '/studio' },
  { name: 'brands', path: '/studio/brands' },
  { name: 'categories', path: '/studio/categories' },
  {
    name: 'categories-order',
    path: '/studio/categories',
    steps: pressButtons(({ studio }) => [studio.categories.order.title]),
  },
  { name: 'category-new', path: '/studio/categories/new' },
  { name: 'roles', path: '/studio/roles' },
  { name: 'roles-edit', path: '/studio/roles', steps: pressButtons(() => ['Hanul Athletic']) },
];

export const screens: Screen[] = [
  ...managerScreens.map((screen) => ({ ...screen, account: 'manager' })),
  ...adminScreens.map((screen) => ({ ...screen, account: 'admin' })),
];

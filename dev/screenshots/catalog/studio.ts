import type { Screen } from '../screen';
import { buildPath, locateText, openMoreMenu, pressButtons } from '../steps';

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
  { name: 'collabs-empty', path: '/studio/collabs', emptyRequests: /^\/studio\/collabs$/ },
  { name: 'collab-new', path: '/studio/collabs/new' },
  {
    name: 'partner-picker',
    path: '/studio/collabs/new',
    steps: pressButtons(({ studio }) => [studio.collabs.form.addPartner]),
  },
  {
    name: 'collab-edit-end',
    path: getCollabPath('draft', '/edit'),
    getScrollTarget: locateText(({ studio }) => studio.collabs.form.limitedHint),
  },
  { name: 'collab-edit', path: getCollabPath('draft', '/edit') },
  { name: 'collab-draft', path: getCollabPath('draft') },
  {
    name: 'collab-publish',
    path: getCollabPath('draft'),
    steps: pressButtons(({ studio }) => [studio.collabs.actions.publish.label]),
  },
  { name: 'collab-live', path: getCollabPath('celadon-court') },
  {
    name: 'collab-schedule',
    path: getCollabPath('scheduled'),
    steps: pressButtons(({ studio }) => [studio.schedule.change]),
  },
  { name: 'events', path: '/studio/events' },
  { name: 'event-new', path: '/studio/events/new' },
  { name: 'event-duplicate', path: getEventPath('tiger-high-popup', '/duplicate') },
  {
    name: 'event-edit',
    path: getEventPath('draft', '/edit'),
    getScrollTarget: locateText(({ studio }) => studio.events.form.winnerCount),
  },
  {
    name: 'event-edit-end',
    path: getEventPath('draft', '/edit'),
    getScrollTarget: locateText(({ studio }) => studio.events.form.claimPeriodHint),
  },
  { name: 'event-locked', path: getEventPath('celadon-court', '/edit') },
  { name: 'event-draft', path: getEventPath('draft') },
  { name: 'event-open', path: getEventPath('celadon-court') },
  { name: 'event-menu', path: getEventPath('celadon-court'), steps: openMoreMenu },
  {
    name: 'event-cancel',
    path: getEventPath('celadon-court'),
    steps: pressButtons(({ common, studio }) => [common.actions.more, studio.events.cancel.label]),
  },
  {
    name: 'event-draw',
    path: getEventPath('moon-runner'),
    steps: pressButtons(({ studio }) => [new RegExp(studio.events.draw.label)]),
  },
  { name: 'event-drawn', path: getEventPath('ink-high') },
  { name: 'claims-delivery', path: getEventPath('ink-high', '/claims?status=claimed') },
  { name: 'claims-pickup', path: getEventPath('tiger-high-popup', '/claims') },
  {
    name: 'claim-send',
    path: getEventPath('ink-high', '/claims?status=claimed'),
    steps: pressButtons(({ studio }) => [new RegExp(studio.claims.send.label)]),
  },
  { name: 'redeem', path: '/studio/events/redeem' },
];

const adminScreens: Screen[] = [
  { name: 'admin', path: '/studio' },
  { name: 'brands', path: '/studio/brands' },
  { name: 'brand-new', path: '/studio/brands/new' },
  { name: 'brand-edit', path: buildPath('/studio/brands', 'brand', 'jogak') },
  { name: 'categories', path: '/studio/categories' },
  {
    name: 'categories-order',
    path: '/studio/categories',
    steps: pressButtons(({ studio }) => [studio.categories.order.title]),
  },
  { name: 'category-new', path: '/studio/categories/new' },
  { name: 'category-edit', path: buildPath('/studio/categories', 'category', 'Sneakers') },
  { name: 'roles', path: '/studio/roles' },
  {
    name: 'member-picker',
    path: '/studio/roles',
    steps: pressButtons(({ studio }) => [studio.roles.add]),
  },
  { name: 'roles-edit', path: '/studio/roles', steps: pressButtons(() => [/Hanul Athletic/]) },
];

export const screens: Screen[] = [
  ...managerScreens.map((screen) => ({ ...screen, account: 'manager' })),
  ...adminScreens.map((screen) => ({ ...screen, account: 'admin' })),
];

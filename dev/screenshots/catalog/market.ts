import type { Screen, Steps } from '../screen';
import { locateText, matchPrefix, openMoreMenu, pressButtons, unknownId } from '../steps';

function getListingPath(key: string, suffix = ''): Screen['path'] {
  return (getId) => `/listings/${getId('listing', key)}${suffix}`;
}

function searchMarket(keyword: string): Steps {
  return async ({ page, strings }) => {
    await page.getByRole('button', { name: strings.market.browse.search }).click();
    await Promise.all([
      page.waitForResponse(/\/listings\?.*q=/),
      page.getByRole('searchbox').fill(keyword),
    ]);
  };
}

const openFilters: Steps = ({ page, strings }) =>
  page.getByRole('button', { name: strings.market.filters.title }).first().click();

const collabListingsPath: Screen['path'] = (getId) =>
  `/listings?collabId=${getId('collab', 'tiger-high')}`;

export const screens: Screen[] = [
  { name: 'market', path: '/market' },
  { name: 'market-loading', path: '/market', stalledRequests: /^\/listings/ },
  { name: 'market-error', path: '/market', failedRequests: /^\/listings/ },
  { name: 'market-empty', path: '/market', emptyRequests: /^\/listings$/ },
  { name: 'market-menu', path: '/market', steps: pressButtons(({ market }) => [market.menu]) },
  {
    name: 'sort',
    path: '/market',
    steps: pressButtons(({ market }) => [matchPrefix(market.browse.sortLabel)]),
  },
  { name: 'search', path: '/market', steps: searchMarket('tiger') },
  { name: 'search-empty', path: '/market', steps: searchMarket('umbrella') },
  { name: 'filters', path: '/market', steps: openFilters },
  { name: 'collab-listings', path: collabListingsPath },
  { name: 'filters-applied', path: collabListingsPath, steps: openFilters },
  {
    name: 'collab-section',
    path: (getId) => `/collabs/${getId('collab', 'tiger-high')}`,
    getScrollTarget: locateText(({ market }) => market.collabSection.title),
  },
  { name: 'listing', path: getListingPath('tiger-high') },
  { name: 'listing-loading', path: getListingPath('tiger-high'), stalledRequests: /^\/listings/ },
  {
    name: 'listing-won',
    path: getListingPath('dancheong-court-won'),
    getScrollTarget: locateText(({ market }) => market.detail.collab),
  },
  { name: 'listing-sold', path: getListingPath('moon-knit') },
  { name: 'listing-long-title', path: getListingPath('tiger-beanie') },
  { name: 'listing-own', path: getListingPath('member-moon-runner') },
  { name: 'listing-own-menu', path: getListingPath('member-moon-runner'), steps: openMoreMenu },
  { name: 'listing-unavailable', path: `/listings/${unknownId}` },
  { name: 'new-listing', path: '/listings/new' },
  {
    name: 'new-listing-errors',
    path: (getId) => `/listings/new?collabId=${getId('collab', 'tiger-high')}`,
    steps: async ({ page, strings: { market } }) => {
      await page.getByRole('button', { name: market.form.useLocation }).click();
      await page.getByRole('textbox', { name: market.form.price }).fill('500');
      await page.getByRole('button', { name: market.form.publish, exact: true }).click();
    },
  },
  { name: 'edit-listing', path: getListingPath('member-moon-runner', '/edit') },
  {
    name: 'edit-listing-end',
    path: getListingPath('member-moon-runner', '/edit'),
    getScrollTarget: locateText(({ market }) => market.form.areaHint),
  },
  { name: 'edit-listing-locked', path: getListingPath('member-dancheong-knit', '/edit') },
  { name: 'my-listings', path: '/listings/mine' },
  { name: 'my-listings-empty', account: 'newcomer', path: '/listings/mine' },
  {
    name: 'change-price',
    path: '/listings/mine',
    steps: ({ page, strings }) =>
      page
        .getByRole('button', { name: strings.market.selling.actions.changePrice })
        .first()
        .click(),
  },
  { name: 'saved', path: '/listings/saved' },
  { name: 'saved-empty', account: 'newcomer', path: '/listings/saved' },
  { name: 'alerts', path: '/listings/alerts' },
  { name: 'alerts-empty', account: 'newcomer', path: '/listings/alerts' },
  {
    name: 'alert-sheet',
    path: '/listings/alerts',
    steps: ({ page }) => page.getByRole('button', { name: /^Tiger High.*265/ }).click(),
  },
];

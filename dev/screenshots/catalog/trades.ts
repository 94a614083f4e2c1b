import type { Screen, Steps } from '../screen';
import { locateText } from '../steps';

function getPath(type: string, key: string, suffix = ''): Screen['path'] {
  return (getId) => `/${type}s/${getId(type, key)}${suffix}`;
}

const locatePrices: Screen['getScrollTarget'] = ({ page, strings }) =>
  page.getByRole('heading', { name: strings.trades.prices.title });

const openBuyerPicker: Steps = ({ page, strings }) =>
  page.getByRole('button', { name: strings.market.selling.actions.markSold, exact: true }).click();

export const screens: Screen[] = [
  { name: 'new-seller', path: getPath('listing', 'tiger-high-270'), getScrollTarget: locatePrices },
  { name: 'low-price', path: getPath('listing', 'tiger-tee'), getScrollTarget: locatePrices },
  { name: 'purchased-listing', path: getPath('listing', 'pending-review') },
  {
    name: 'collab-prices',
    path: getPath('collab', 'dancheong-court'),
    getScrollTarget: locatePrices,
  },
  {
    name: 'price-guide',
    path: (getId) => `/listings/new?collabId=${getId('collab', 'tiger-high')}`,
    getScrollTarget: locateText(({ trades }) => trades.prices.guide.median),
  },
  { name: 'mark-sold', path: getPath('listing', 'member-moon-runner'), steps: openBuyerPicker },
  {
    name: 'complete-trade',
    path: getPath('thread', 'moon-runner-yuna'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.trades.completion.action }).click(),
  },
  {
    name: 'review-sheet',
    path: getPath('thread', 'pending-review'),
    steps: async ({ page, strings }) => {
      await page.getByRole('button', { name: strings.trades.leaveReview }).click();
      await page.getByRole('radio', { name: '4' }).click();
      await page.getByRole('checkbox', { name: strings.reviews.phrases.asDescribed }).click();
    },
  },
  { name: 'my-trades', path: '/trades' },
  { name: 'my-trades-empty', path: '/trades', account: 'newcomer' },
  { name: 'trade-pending', path: getPath('trade', 'pending-review') },
  { name: 'trade-reviewed', path: getPath('trade', 'reviewed') },
  {
    name: 'reply',
    path: getPath('trade', 'pending-review'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.reviews.reply.action }).click(),
  },
  { name: 'reviews', path: getPath('user', 'jun', '/reviews') },
  { name: 'reviews-empty', path: getPath('user', 'newcomer', '/reviews') },
];

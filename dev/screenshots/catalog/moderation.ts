import type { Screen } from '../screen';
import { buildPath, matchPrefix, pressButtons, runInOrder } from '../steps';

const account = 'moderator';

function getCasePath(type: string, key: string): Screen['path'] {
  return (getId) => `/studio/moderation/cases/${getId(type, key)}`;
}

const hiddenPostPath: Screen['path'] = (getId) => `/posts/${getId('post', 'hidden')}`;

export const screens: Screen[] = [
  {
    name: 'report',
    path: (getId) => `/listings/${getId('listing', 'tiger-high')}`,
    steps: runInOrder(
      pressButtons(({ common, moderation }) => [common.actions.more, moderation.report.action]),
      ({ page, strings }) =>
        page.getByRole('radio', { name: strings.moderation.reasons.counterfeit.label }).click(),
    ),
  },
  { name: 'hidden-post', account: 'promoter', path: hiddenPostPath },
  {
    name: 'appeal',
    account: 'promoter',
    path: hiddenPostPath,
    steps: pressButtons(({ moderation }) => [moderation.appeal.action]),
  },
  {
    name: 'hidden-content',
    account: 'promoter',
    path: buildPath('/hidden-content', 'post', 'hidden'),
  },
  {
    name: 'hidden-content-lifted',
    path: buildPath('/hidden-content', 'post', 'han-river-dusk'),
  },
  {
    name: 'hidden-listing',
    account: 'reseller',
    path: (getId) => `/listings/${getId('listing', 'auto-hidden')}`,
  },
  {
    name: 'disputed-trade',
    account: 'disputer',
    path: (getId) => `/trades/${getId('trade', 'disputed')}`,
  },
  {
    name: 'dispute',
    path: buildPath('/trades', 'trade', 'pending-review'),
    steps: pressButtons(({ moderation }) => [matchPrefix(moderation.dispute.action)]),
  },
  { name: 'suspended', account: 'suspended', path: '/' },
  { name: 'studio', account, path: '/studio' },
  { name: 'queue', account, path: '/studio/moderation' },
  {
    name: 'queue-empty',
    account,
    path: '/studio/moderation',
    emptyRequests: /^\/moderation\/queue/,
  },
  { name: 'case-listing', account, path: getCasePath('listing', 'auto-hidden') },
  {
    name: 'case-hide',
    account,
    path: getCasePath('listing', 'auto-hidden'),
    steps: pressButtons(({ moderator }) => [moderator.actions.hide.label]),
  },
  { name: 'case-message', account, path: getCasePath('message', 'reported') },
  { name: 'case-dispute', account, path: getCasePath('trade', 'disputed') },
  { name: 'case-appeal', account, path: getCasePath('user', 'suspended') },
  { name: 'terms', account, path: '/studio/moderation/terms' },
  {
    name: 'term-new',
    account,
    path: '/studio/moderation/terms',
    steps: pressButtons(({ moderator }) => [moderator.terms.new]),
  },
  { name: 'audit-log', account, path: '/studio/moderation/log' },
];

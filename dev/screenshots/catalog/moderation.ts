import type { Screen, StepContext } from '../screen';

const account = 'moderator';

function getCasePath(type: string, key: string): Screen['path'] {
  return (getId) => `/studio/moderation/cases/${getId(type, key)}`;
}

function pressButton({ page }: StepContext, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

const hiddenPostPath: Screen['path'] = (getId) => `/posts/${getId('post', 'hidden')}`;

export const screens: Screen[] = [
  {
    name: 'report',
    path: (getId) => `/listings/${getId('listing', 'tiger-high')}`,
    steps: async (context) => {
      const { common, moderation } = context.strings;
      await pressButton(context, common.actions.more);
      await pressButton(context, moderation.report.action);
      await context.page.getByRole('radio', { name: moderation.reasons.counterfeit.label }).click();
    },
  },
  { name: 'hidden-post', account: 'promoter', path: hiddenPostPath },
  {
    name: 'appeal',
    account: 'promoter',
    path: hiddenPostPath,
    steps: (context) => pressButton(context, context.strings.moderation.appeal.action),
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
  { name: 'suspended', account: 'suspended', path: '/' },
  { name: 'studio', account, path: '/studio' },
  { name: 'queue', account, path: '/studio/moderation' },
  { name: 'case-listing', account, path: getCasePath('listing', 'auto-hidden') },
  {
    name: 'case-hide',
    account,
    path: getCasePath('listing', 'auto-hidden'),
    steps: (context) => pressButton(context, context.strings.moderator.actions.hide.label),
  },
  { name: 'case-message', account, path: getCasePath('message', 'reported') },
  { name: 'case-dispute', account, path: getCasePath('trade', 'disputed') },
  { name: 'case-appeal', account, path: getCasePath('user', 'suspended') },
  { name: 'terms', account, path: '/studio/moderation/terms' },
  { name: 'audit-log', account, path: '/studio/moderation/log' },
];

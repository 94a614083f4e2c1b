import type { Translations } from '@/i18n/types';

import type { Screen } from '../screen';

/** Steps that scroll the text that `getText` returns to the middle of the screen. */
function scrollToText(getText: (strings: Translations) => string): Screen['steps'] {
  return ({ page, strings }) =>
    page
      .getByText(getText(strings))
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

function buildPath(prefix: string, type: string, key: string, suffix = ''): Screen['path'] {
  return (getId) => `${prefix}/${getId(type, key)}${suffix}`;
}

const articlePath = buildPath('/articles', 'article', 'patchwork');
const draftEditorPath = buildPath('/studio/articles', 'article', 'draft', '/edit');

const memberScreens: Screen[] = [
  { name: 'picks', path: '/picks' },
  { name: 'picks-rising', path: '/picks', steps: scrollToText(({ picks }) => picks.risingPeriod) },
  { name: 'picks-articles', path: '/picks', steps: scrollToText(() => 'Nothing goes to waste') },
  { name: 'picks-loading', path: '/picks', stalledRequests: /^\/picks/ },
  { name: 'discounts', path: buildPath('/picks', 'section', 'Discount deals') },
  { name: 'rising', path: buildPath('/picks', 'section', 'Rising') },
  { name: 'articles', path: '/articles' },
  { name: 'article', path: articlePath },
  { name: 'article-quote', path: articlePath, steps: scrollToText(() => 'We never choose') },
  { name: 'article-end', path: articlePath, steps: scrollToText(() => 'Find the smallest patch') },
  { name: 'article-korean', path: buildPath('/articles', 'article', 'moon') },
];

const editorScreens: Screen[] = [
  { name: 'studio', path: '/studio' },
  { name: 'studio-articles', path: '/studio/articles' },
  { name: 'studio-article-new', path: '/studio/articles/new' },
  { name: 'studio-article-edit', path: draftEditorPath },
  {
    name: 'studio-article-blocks',
    path: draftEditorPath,
    steps: scrollToText(({ studio }) => studio.articles.blocks.add),
  },
  { name: 'studio-article-preview', path: buildPath('/studio/articles', 'article', 'draft') },
  { name: 'studio-picks', path: '/studio/picks' },
  { name: 'studio-discounts', path: buildPath('/studio/picks', 'section', 'Discount deals') },
  {
    name: 'studio-banner',
    path: buildPath('/studio/picks', 'section', 'Banners'),
    steps: ({ page }) => page.getByText('Seoul motifs', { exact: true }).click(),
  },
  {
    name: 'studio-article-conflict',
    path: draftEditorPath,
    steps: async ({ page, strings: { studio }, stack }) => {
      await stack.database.query('UPDATE articles SET version = version + 1');
      await page.getByLabel(studio.articles.form.title, { exact: true }).fill('Off the clock');
      await page.getByText(studio.conflict.title).waitFor();
    },
  },
];

export const screens: Screen[] = [
  ...memberScreens,
  ...editorScreens.map((screen) => ({ ...screen, account: 'editor' })),
];

import type { Screen } from '../screen';
import { buildPath, locateText, matchPrefix, pressButtons } from '../steps';

const articlePath = buildPath('/articles', 'article', 'patchwork');
const draftEditorPath = buildPath('/studio/articles', 'article', 'draft', '/edit');

const memberScreens: Screen[] = [
  { name: 'picks', path: '/picks' },
  {
    name: 'picks-rising',
    path: '/picks',
    getScrollTarget: locateText(({ picks }) => picks.risingPeriod),
  },
  {
    name: 'picks-articles',
    path: '/picks',
    getScrollTarget: locateText(({ articles }) => articles.title),
  },
  { name: 'picks-loading', path: '/picks', stalledRequests: /^\/picks/ },
  { name: 'picks-empty', path: '/picks', emptyRequests: /^\/(picks|articles)$/ },
  { name: 'discounts', path: buildPath('/picks', 'section', 'Discount deals') },
  { name: 'rising', path: buildPath('/picks', 'section', 'Rising') },
  { name: 'articles', path: '/articles' },
  { name: 'articles-empty', path: '/articles', emptyRequests: /^\/articles$/ },
  { name: 'article-loading', path: articlePath, stalledRequests: /^\/articles\// },
  { name: 'article', path: articlePath },
  {
    name: 'article-quote',
    path: articlePath,
    getScrollTarget: locateText(() => 'We never choose'),
  },
  {
    name: 'article-end',
    path: articlePath,
    getScrollTarget: locateText(() => 'Find the smallest patch'),
  },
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
    getScrollTarget: locateText(({ studio }) => studio.articles.blocks.add),
  },
  { name: 'studio-article-preview', path: buildPath('/studio/articles', 'article', 'draft') },
  {
    name: 'studio-article-publish',
    path: buildPath('/studio/articles', 'article', 'draft'),
    steps: pressButtons(({ studio }) => [studio.articles.actions.publish.label]),
  },
  {
    name: 'studio-block-menu',
    path: draftEditorPath,
    steps: pressButtons(
      ({
        studio: {
          articles: { blocks },
        },
      }) => [matchPrefix(blocks.options.replace('{{name}}', blocks.name))],
    ),
  },
  { name: 'studio-picks', path: '/studio/picks' },
  { name: 'studio-picks-preview', path: '/studio/picks/preview' },
  {
    name: 'studio-section-kinds',
    path: '/studio/picks',
    steps: pressButtons(({ studio }) => [studio.picks.new]),
  },
  { name: 'studio-section-new', path: '/studio/picks/new?kind=category' },
  {
    name: 'studio-banner-target',
    path: buildPath('/studio/picks', 'section', 'Banners'),
    steps: pressButtons(({ studio: { picks } }) => [picks.items.addBanner, picks.targets.event]),
  },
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

import type { Screen } from '../screen';

type Steps = NonNullable<Screen['steps']>;

function getPostPath(key: string, suffix = ''): Screen['path'] {
  return (getId) => `/posts/${getId('post', key)}${suffix}`;
}

const showComments: Steps = ({ page, strings }) =>
  page.getByRole('button', { name: strings.posts.comments.title, exact: true }).click();

export const screens: Screen[] = [
  { name: 'style', path: '/style' },
  { name: 'style-loading', path: '/style', stalledRequests: /^\/posts/ },
  { name: 'style-error', path: '/style', failedRequests: /^\/posts/ },
  { name: 'post', path: getPostPath('seongsu-walk') },
  { name: 'post-long-nickname', path: getPostPath('rooftop-court') },
  { name: 'post-loading', path: getPostPath('seongsu-walk'), stalledRequests: /^\/posts/ },
  { name: 'comments', path: getPostPath('seongsu-walk'), steps: showComments },
  { name: 'comments-empty', path: getPostPath('line-two'), steps: showComments },
  {
    name: 'post-menu',
    path: getPostPath('moon-knit'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.menu.open }).click(),
  },
  {
    name: 'following-feed',
    path: '/',
    steps: async ({ page, strings }) => {
      await page.getByText(strings.follows.following, { exact: true }).click();
      const firstMenuButton = page.getByRole('button', { name: strings.posts.menu.open }).first();
      await firstMenuButton.evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'collab-section',
    path: (getId) => `/collabs/${getId('collab', 'tiger-high')}`,
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.shareOutfit }).scrollIntoViewIfNeeded(),
  },
  { name: 'collab-posts', path: (getId) => `/posts?collabId=${getId('collab', 'tiger-high')}` },
  { name: 'new-post', path: '/posts/new' },
  {
    name: 'tag-collab',
    path: '/posts/new',
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.form.addCollab }).click(),
  },
  { name: 'edit-post', path: getPostPath('cafe-tote', '/edit') },
];

import type { Screen, Steps } from '../screen';
import {
  buildPath,
  chooseFromLibrary,
  fillField,
  matchPrefix,
  pressButtons,
  runInOrder,
  selectTab,
} from '../steps';

function getPostPath(key: string, suffix = ''): Screen['path'] {
  return (getId) => `/posts/${getId('post', key)}${suffix}`;
}

const showComments: Steps = ({ page, strings }) =>
  page.getByRole('button', { name: strings.posts.comments.title, exact: true }).click();

const openPhotoSources = pressButtons(({ photos }) => [matchPrefix(photos.addPhotos)]);
const addPhotos = runInOrder(
  openPhotoSources,
  chooseFromLibrary('posts/outfit-01-1.webp', 'posts/outfit-01-2.webp'),
  ({ page }) => page.getByText('2 / 10').waitFor(),
);
const writeCaption = fillField(({ posts }) => posts.form.caption, 'Sunday in Seochon');
const pressBack = pressButtons(({ common }) => [common.actions.back]);

export const screens: Screen[] = [
  { name: 'style', path: '/style' },
  { name: 'style-loading', path: '/style', stalledRequests: /^\/posts/ },
  { name: 'style-error', path: '/style', failedRequests: /^\/posts/ },
  { name: 'style-empty', path: '/style', emptyRequests: /^\/posts$/ },
  { name: 'post', path: getPostPath('seongsu-walk') },
  { name: 'post-long-nickname', path: getPostPath('rooftop-court') },
  { name: 'post-loading', path: getPostPath('seongsu-walk'), stalledRequests: /^\/posts/ },
  {
    name: 'photo-viewer',
    path: buildPath('/listings', 'listing', 'tiger-high'),
    steps: ({ page }) => page.mouse.click(160, 200),
  },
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
    steps: selectTab(({ feed }) => feed.following),
    getScrollTarget: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.menu.open }).first(),
  },
  {
    name: 'collab-section',
    path: (getId) => `/collabs/${getId('collab', 'tiger-high')}`,
    getScrollTarget: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.shareOutfit }),
  },
  { name: 'collab-posts', path: (getId) => `/posts?collabId=${getId('collab', 'tiger-high')}` },
  { name: 'new-post', path: '/posts/new' },
  { name: 'photo-source', path: '/posts/new', steps: openPhotoSources },
  { name: 'new-post-photos', path: '/posts/new', steps: addPhotos },
  {
    name: 'new-post-upload-failed',
    path: '/posts/new',
    failedRequests: /^\/media$/,
    steps: addPhotos,
  },
  {
    name: 'save-draft',
    path: '/style',
    steps: runInOrder(
      pressButtons(({ posts }) => [posts.create]),
      writeCaption,
      pressBack,
    ),
  },
  {
    name: 'tag-collab',
    path: '/posts/new',
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.posts.form.addCollab }).click(),
  },
  { name: 'edit-post', path: getPostPath('cafe-tote', '/edit') },
];

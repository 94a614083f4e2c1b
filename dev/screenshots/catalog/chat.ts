import { getArtworkPath } from '../../stack/users';
import type { Screen } from '../screen';

function getThreadPath(key: string): Screen['path'] {
  return (getId) => `/threads/${getId('thread', key)}`;
}

const ownListingPath: Screen['path'] = (getId) =>
  `/listings/${getId('listing', 'member-moon-runner')}`;

// The lists come first, because opening a thread marks it read.
export const screens: Screen[] = [
  { name: 'threads', path: '/threads' },
  { name: 'threads-empty', account: 'newcomer', path: '/threads' },
  {
    name: 'listing-chats',
    path: ownListingPath,
    steps: ({ page }) => page.getByRole('button', { name: /^remy/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'reservation',
    path: ownListingPath,
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.market.selling.actions.reserve }).click(),
  },
  { name: 'thread-buying', path: getThreadPath('tiger-high') },
  { name: 'thread-link', path: getThreadPath('moon-runner-link') },
  { name: 'thread-bank-account', path: getThreadPath('moon-crossbody') },
  { name: 'thread-reserved', path: getThreadPath('dancheong-knit') },
  { name: 'thread-loading', path: getThreadPath('tiger-high'), stalledRequests: /^\/threads/ },
  {
    name: 'thread-menu',
    path: getThreadPath('moon-runner-yuna'),
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.common.actions.more, exact: true }).click(),
  },
  {
    name: 'thread-failed-photo',
    path: getThreadPath('ink-tee'),
    failedRequests: /^\/media$/,
    steps: async ({ page, strings: { chat, photos } }) => {
      await page.getByRole('textbox').fill(chat.intro.message);
      await page.getByRole('button', { name: chat.composer.addPhotos }).click();
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: photos.chooseFromLibrary }).click();
      await (await fileChooser).setFiles(getArtworkPath('listings/ink-tee.webp'));
      await page.getByText(chat.message.failed).waitFor();
    },
  },
  {
    name: 'thread-new',
    path: (getId) => `/listings/${getId('listing', 'patchwork-tote')}`,
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.chat.startChat, exact: true }).click(),
  },
];

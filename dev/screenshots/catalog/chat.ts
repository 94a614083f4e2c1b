import type { Screen } from '../screen';
import {
  chooseFromLibrary,
  fillField,
  goOffline,
  openMoreMenu,
  pressButtons,
  runInOrder,
  unknownId,
} from '../steps';

function getThreadPath(key: string): Screen['path'] {
  return (getId) => `/threads/${getId('thread', key)}`;
}

const ownListingPath: Screen['path'] = (getId) =>
  `/listings/${getId('listing', 'member-moon-runner')}`;

// The lists come first, because opening a thread marks it read.
export const screens: Screen[] = [
  { name: 'threads', path: '/threads' },
  { name: 'threads-loading', path: '/threads', stalledRequests: /^\/threads$/ },
  { name: 'threads-empty', account: 'newcomer', path: '/threads' },
  {
    name: 'listing-chats',
    path: ownListingPath,
    getScrollTarget: ({ page }) => page.getByRole('button', { name: /^remy/ }),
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
    steps: openMoreMenu,
  },
  {
    name: 'thread-failed-photo',
    path: getThreadPath('ink-tee'),
    failedRequests: /^\/media$/,
    steps: runInOrder(
      fillField(
        ({ chat }) => chat.composer.placeholder,
        'Here is the label. The tag is still on, and I can bring the receipt.',
      ),
      pressButtons(({ chat }) => [chat.composer.addPhotos]),
      chooseFromLibrary('listings/ink-tee.webp'),
      ({ page, strings }) => page.getByText(strings.chat.message.failed).waitFor(),
    ),
  },
  {
    name: 'thread-new',
    path: (getId) => `/listings/${getId('listing', 'patchwork-tote')}`,
    steps: ({ page, strings }) =>
      page.getByRole('button', { name: strings.chat.startChat, exact: true }).click(),
  },
  {
    name: 'thread-offline',
    path: getThreadPath('tiger-high'),
    steps: async (context) => {
      // Replaces the phone's image cache: in a browser, expo-image fetches a private image again
      // on each render, as after a theme change.
      await context.page.route('**/media/chat/**', async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await goOffline(context);
    },
  },
  { name: 'thread-unavailable', path: `/threads/${unknownId}` },
];

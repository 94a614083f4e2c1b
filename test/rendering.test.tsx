import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import * as textModule from '@/components/ui/Text';
import * as collabCardModule from '@/features/collabs/CollabCard';
import * as countdownModule from '@/features/events/detail/Countdown';
import * as phaseModule from '@/features/events/phase';
import * as postCardModule from '@/features/posts/PostCard';
import * as postTileModule from '@/features/posts/PostTile';

import { catalogState } from './api/handlers/catalog';
import { eventState } from './api/handlers/events';
import { marketState } from './api/handlers/market';
import { postState } from './api/handlers/posts';
import { buildPage } from './api/buildPage';
import { api } from './api/server';
import { buildCollab } from './builders/catalog';
import { buildArticle, buildPicksItem, buildPicksSection } from './builders/editorial';
import { buildEvent } from './builders/event';
import { buildImage } from './builders/image';
import { buildListing } from './builders/listing';
import { buildPost } from './builders/post';
import { advanceTime, renderApp } from './renderApp';

// A spy on a component must be installed before the first render, or React would remount it.
const renderCollabCard = jest.spyOn(collabCardModule, 'CollabCard');
const renderPostCard = jest.spyOn(postCardModule, 'PostCard');
const renderPostTile = jest.spyOn(postTileModule, 'PostTile');
const renderCountdown = jest.spyOn(countdownModule, 'Countdown');
const renderText = jest.spyOn(textModule, 'Text');
/** The event screen and each event card call this hook in every render. */
const useEventPhase = jest.spyOn(phaseModule, 'useEventPhase');

const SETTLING_TIME_MS = 2000;

/** Opens `url` and, within it, the tab `tabName`. The render counts start once it is idle. */
async function openScreen(url: string, tabName?: string) {
  await renderApp({ url });
  if (tabName) fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  await advanceTime(SETTLING_TIME_MS);
  jest.clearAllMocks();
}

beforeEach(() => {
  const serverTime = '2027-03-02T03:00:30Z';
  const collabs = [buildCollab(), buildCollab(), buildCollab()];
  const posts = [buildPost(), buildPost(), buildPost()];
  catalogState.collabs = collabs;
  postState.posts = posts;
  marketState.listings = [buildListing()];
  eventState.events = [
    buildEvent({
      id: 'raffle',
      serverTime,
      startsAt: '2027-02-27T01:00:00Z',
      endsAt: '2027-03-02T09:00:00Z',
      announceAt: '2027-03-03T02:00:00Z',
    }),
  ];
  api.on('getConfig', () => ({ socketUrl: 'http://socket.test', serverTime, socialProviders: [] }));
  api.on('listFollowingFeed', () =>
    buildPage(posts.map((post) => ({ id: post.id, type: 'post' as const, post }))),
  );
  const banner = buildPicksItem({ collab: collabs[0], image: buildImage() });
  api.on('getPicks', () => ({
    sections: [buildPicksSection({ kind: 'banner', items: [banner] })],
    articles: [{ ...buildArticle(), cover: buildImage(), publishedAt: serverTime }],
  }));
});

describe('a like renders only its card', () => {
  async function likeSecondCard() {
    fireEvent.press(screen.getAllByRole('button', { name: /^Like / })[1]!);
    await advanceTime(SETTLING_TIME_MS);
  }

  test('in the Collabs feed', async () => {
    await openScreen('/');

    await likeSecondCard();

    const renderedIds = new Set(renderCollabCard.mock.calls.map(([{ collab }]) => collab.id));
    expect([...renderedIds]).toEqual([catalogState.collabs[1]!.id]);
  });

  test.each([
    { name: 'Following feed', url: '/', tabName: 'Following', renderCard: renderPostCard },
    { name: 'Style grid', url: '/style', tabName: undefined, renderCard: renderPostTile },
  ])('in the $name', async ({ url, tabName, renderCard }) => {
    await openScreen(url, tabName);

    await likeSecondCard();

    const renderedIds = new Set(renderCard.mock.calls.map(([{ post }]) => post.id));
    expect([...renderedIds]).toEqual([postState.posts[1]!.id]);
  });
});

test.each([
  { url: '/events/raffle', expectedDigits: '27' },
  { url: '/events', expectedDigits: '05:59:27' },
])('a countdown tick on $url renders only its digits', async ({ url, expectedDigits }) => {
  await openScreen(url);

  await advanceTime(1000);

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([expectedDigits]);
  expect(renderCountdown).not.toHaveBeenCalled();
  expect(useEventPhase).not.toHaveBeenCalled();
});

test.each([
  ['/', 'Collabs'],
  ['/', 'Following'],
  ['/picks', undefined],
  ['/style', undefined],
  ['/events', undefined],
  ['/market', undefined],
])('the list at %s (tab %s) loads only thumbnails', async (url, tabName) => {
  await openScreen(url, tabName);

  const uris = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);

  expect(uris.filter((uri) => !uri.endsWith('-thumbnail.jpg'))).toEqual([]);
});

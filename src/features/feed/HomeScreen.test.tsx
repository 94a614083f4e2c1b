import { catalogState } from '@test/api/handlers/catalog';
import { buildPage } from '@test/api/buildPage';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildBrand, buildCollab } from '@test/builders/catalog';
import { buildNotification } from '@test/builders/notification';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { socketServer } from '@test/socketServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const RESPONSE_DELAY_MS = 3000;

function respondLater() {
  return new Promise<undefined>((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
}

async function failLater(): Promise<never> {
  await respondLater();
  throw new HttpError(500, 'internal_error', 'The request failed.');
}

async function selectFollowing() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Following' }));
}

beforeEach(() => {
  catalogState.collabs = [
    buildCollab({ title: 'Runner', likeCount: 4 }),
    buildCollab({ title: 'Tote' }),
  ];
  catalogState.brands = [buildBrand({ name: 'Ridge Unit', followerCount: 41 })];
});

describe('Collabs', () => {
  test('a card shows the partners, release time, price and Limited badge', async () => {
    await renderApp();

    expect(await screen.findByRole('link', { name: /Runner/ })).toHaveTextContent(
      'Hanul Athletic × Jogak StudioRunnerDrops Jan 15, 2099, 11:00 KST₩219,000Limited',
    );
  });

  test('an announcement adds its collab without a refresh', async () => {
    await renderApp();
    await screen.findByText('Runner');
    await waitFor(() => expect(socketServer.connections.size).toBe(1));
    catalogState.collabs.unshift(buildCollab({ title: 'Moon Knit' }));

    act(() => socketServer.emit('notification:new', buildNotification({ kind: 'new_collab' })));

    expect(await screen.findByText('Moon Knit')).toBeOnTheScreen();
  });
});

describe('Like', () => {
  test('shows before the server responds', async () => {
    api.on('likeTarget', respondLater);
    await renderApp();

    await pressButton('Like Runner');

    expect(screen.getByRole('button', { name: 'Unlike Runner' })).toBeOnTheScreen();
  });

  test('sends an unlike only after the pending like', async () => {
    api.on('likeTarget', respondLater);
    await renderApp();

    await pressButton('Like Runner');
    await pressButton('Unlike Runner');
    expect(api.getRequests('unlikeTarget')).toHaveLength(0);

    await advanceTime(RESPONSE_DELAY_MS);
    expect(api.getRequests('unlikeTarget')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Like Runner' })).toBeOnTheScreen();
  });

  test('rolls back and shows the error when the request fails', async () => {
    api.on('likeTarget', failLater);
    await renderApp();

    await pressButton('Like Runner');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Like Runner' })).toBeOnTheScreen();
    expect(screen.getByText('The request failed.')).toBeOnTheScreen();
  });

  test('returns to the confirmed state when a like and its unlike both fail', async () => {
    api.on('likeTarget', failLater);
    api.on('unlikeTarget', failLater);
    await renderApp();

    await pressButton('Like Runner');
    await pressButton('Unlike Runner');
    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(screen.getByRole('button', { name: 'Like Runner' })).toBeOnTheScreen();
  });

  test('also shows in another cached feed', async () => {
    const collab = catalogState.collabs[0]!;
    api.on('listFollowingFeed', () =>
      buildPage([{ id: collab.id, type: 'collab' as const, collab }]),
    );
    await renderApp();
    await screen.findByText('Runner');
    await selectFollowing();

    await pressButton('Like Runner');
    fireEvent.press(screen.getByRole('tab', { name: 'Collabs' }));

    expect(await screen.findByRole('button', { name: 'Unlike Runner' })).toBeOnTheScreen();
  });

  test('stays when a page that was already loading arrives', async () => {
    api.on('listCollabs', () =>
      respondLater().then(() => buildPage([buildCollab({ title: 'Cap' })])),
    );
    api.once('listCollabs', () => ({ items: catalogState.collabs, nextCursor: 'second' }));
    await renderApp();
    await screen.findByText('Runner');
    fireEvent(screen.getByTestId('paginated-list'), 'endReached');

    await pressButton('Like Runner');
    await advanceTime(RESPONSE_DELAY_MS);

    await screen.findByText('Cap');
    expect(screen.getByRole('button', { name: 'Unlike Runner' })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await renderApp();
    await screen.findByText('Runner');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Like Runner' })).toBeDisabled();
  });
});

describe('Following', () => {
  test('leads a member without follows to Discover', async () => {
    const app = await renderApp();
    await selectFollowing();
    await screen.findByText('Follow brands to see drops here');

    await pressButton('Discover');

    expect(app.getPathname()).toBe('/discover');
  });

  test('keeps a link to Discover for a member with follows', async () => {
    const app = await renderApp({ user: buildAccount({ followingCount: 1 }) });
    await selectFollowing();
    await screen.findByText('No new drops yet');

    fireEvent.press(screen.getByRole('link', { name: 'Discover' }));

    await screen.findByText('Ridge Unit');
    expect(app.getPathname()).toBe('/discover');
  });

  test('reloads after a follow', async () => {
    await renderApp();
    await selectFollowing();
    await pressButton('Discover');

    await pressButton('Follow Ridge Unit');

    expect(api.getRequests('listFollowingFeed')).toHaveLength(2);
  });
});

describe('Discover', () => {
  test('the first follow opens the push permission sheet', async () => {
    await renderApp({ url: '/discover' });

    await pressButton('Follow Ridge Unit');

    expect(await screen.findByText('Be the first to know')).toBeOnTheScreen();
  });

  test('a follow counts at once and rolls back when it fails', async () => {
    api.on('followTarget', failLater);
    await renderApp({ url: '/discover' });

    await pressButton('Follow Ridge Unit');
    expect(screen.getByText('Brand · 42 followers')).toBeOnTheScreen();

    await advanceTime(RESPONSE_DELAY_MS);
    expect(screen.getByText('Brand · 41 followers')).toBeOnTheScreen();
  });

  test('searches once typing pauses, within the selected kind', async () => {
    await renderApp({ url: '/discover' });
    fireEvent.press(await screen.findByRole('radio', { name: 'Creators' }));
    await advanceTime(0);

    for (const text of ['하', '하느', '하늘 ']) {
      fireEvent.changeText(screen.getByPlaceholderText('Search brands and creators'), text);
    }
    await advanceTime(1000);
    await advanceTime(0);

    expect(api.getRequests('listBrands').map(({ query }) => query)).toEqual([
      {},
      { kind: 'creator' },
      { kind: 'creator', q: '하늘' },
    ]);
  });
});

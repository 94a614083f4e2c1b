import { sessionState } from '@test/api/handlers/session';
import { api, HttpError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { authRoutes, signInAs } from '@test/screens/authRoutes';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Text } from 'react-native';

import { updateAccount } from '@/api/generated/sdk.gen';
import { durations } from '@/theme/tokens';

const CACHE_WRITE_DELAY_MS = 2000;

const routes = {
  ...authRoutes,
  '(app)/(tabs)/index': () => <Text>Feed</Text>,
  '(app)/(tabs)/studio': () => <Text>Studio overview</Text>,
  '(app)/studio/example': () => <Text>Studio tool</Text>,
};

function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { state: 'signed-out', user: null, expectedPathname: '/sign-in' },
  {
    state: 'unregistered',
    user: buildAccount({ isRegistered: false }),
    expectedPathname: '/register',
  },
  { state: 'signed-in', user: buildAccount(), expectedPathname: '/settings' },
])(
  'a $state user who opens /settings reaches $expectedPathname',
  async ({ user, expectedPathname }) => {
    const app = await renderApp({ routes, user, url: '/settings' });

    expect(app.getPathname()).toBe(expectedPathname);
  },
);

describe('a link', () => {
  test('that launched the app opens after sign-in, above Home', async () => {
    jest
      .spyOn(jest.requireMock('expo-linking'), 'getLinkingURL')
      .mockReturnValue('twofold://settings');
    const app = await renderApp({ routes, user: null, url: '/settings' });

    await signInAs(buildAccount());

    expect(app.getPathname()).toBe('/settings');
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('opens after a social sign-in, whose redirect Android also delivers as a link', async () => {
    const app = await renderApp({ routes, user: null });
    receiveLink('twofold://settings');
    receiveLink('twofold://sign-in?code=1');

    await signInAs(buildAccount());

    expect(app.getPathname()).toBe('/settings');
  });

  test('closes an open sheet', async () => {
    await renderApp({ routes, url: '/settings' });
    await pressButton('Sign out');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();

    receiveLink('twofold://notifications');
    await advanceTime(durations.sheet);

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});

test('a member has no Studio tab', async () => {
  await renderApp({ routes });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Studio' })).toBeNull();
});

test('an editor opens Studio from its tab', async () => {
  await renderApp({ routes, user: buildAccount({ roles: ['editor'] }) });

  fireEvent.press(screen.getByRole('tab', { name: 'Studio' }));

  expect(await screen.findByText('Studio overview')).toBeOnTheScreen();
});

test.each(['/studio', '/studio/example'])('a member who opens %s has no access', async (url) => {
  await renderApp({ routes, url });

  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});

test('a 403 reloads the account, so a revoked role closes Studio', async () => {
  const user = buildAccount({ roles: ['editor'] });
  await renderApp({ routes, user, url: '/studio/example' });
  sessionState.account = { ...user, roles: [] };
  api.on('updateAccount', () => Promise.reject(new HttpError(403, 'role_required', 'No')));

  await act(() => Promise.allSettled([updateAccount({ body: {} })]));

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
});

test('an unknown link offers the way to Home', async () => {
  await renderApp({ routes, url: '/no/such/page' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));

  expect(await screen.findByText('Feed')).toBeOnTheScreen();
});

test('the recovery screen leads from a render error back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const throwRenderError = () => {
    throw new Error('Render failed');
  };
  await renderApp({ routes: { ...routes, '(app)/broken': throwRenderError } });
  act(() => router.push('/broken'));
  await advanceTime(0);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Feed')).toBeOnTheScreen();
});

test('the recovery screen discards a cached response that cannot be rendered', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let response = 'malformed';
  function CachedScreen() {
    const { data } = useQuery({
      queryKey: ['example'],
      queryFn: () => response,
      meta: { persist: true },
    });
    if (data === 'malformed' && response !== data) throw new Error('Render failed');
    return <Text>{data}</Text>;
  }
  const app = await renderApp({ routes: { ...routes, '(app)/(tabs)/index': CachedScreen } });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  response = 'valid';
  await app.restart();

  await pressButton('Try again');

  expect(await screen.findByText('valid')).toBeOnTheScreen();
});

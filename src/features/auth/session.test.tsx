import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { sessionState } from '@test/api/handlers/session';
import { api, HttpError, LostResponseError } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { advanceTime, renderApp } from '@test/renderApp';
import { authRoutes, signInAs } from '@test/screens/authRoutes';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { completeRegistration, getAccount } from '@/api/generated/sdk.gen';
import { useSession } from '@/features/auth/SessionProvider';
import { useStoredValue } from '@/query/useStoredValue';

function UserDataScreen() {
  const { signOut } = useSession();
  const [search, setSearch] = useStoredValue('recent-search', 'none');
  const { data = 'none' } = useQuery({
    queryKey: ['cached-nickname'],
    queryFn: async () => (await getAccount()).data.nickname,
    meta: { persist: true },
  });
  return (
    <>
      <Text>Cache: {data}</Text>
      <Text onPress={() => setSearch('sneaker')}>Search: {search}</Text>
      <Text onPress={signOut}>Sign out</Text>
    </>
  );
}

const routes = { ...authRoutes, '(app)/(tabs)/index': UserDataScreen };

async function renderAsFirstUser() {
  const app = await renderApp({ routes, user: buildAccount({ nickname: 'first' }) });
  await screen.findByText('Cache: first');
  fireEvent.press(screen.getByText('Search: none'));
  await advanceTime(2000);
  return app;
}

async function signOut() {
  fireEvent.press(screen.getByText('Sign out'));
  await advanceTime(2000);
}

describe('token refresh', () => {
  test('five concurrent 401s cause one refresh and five retries', async () => {
    await renderAsFirstUser();
    api.validAccessTokens.clear();

    await Promise.all(Array.from({ length: 5 }, () => getAccount()));

    const tokens = api.getRequests('getAccount').map(({ headers }) => headers.Authorization);
    expect(api.getRequests('refreshSession')).toHaveLength(1);
    expect(tokens.filter((token) => token === 'Bearer access-2')).toHaveLength(5);
  });

  test('the rotated tokens survive a restart', async () => {
    const app = await renderAsFirstUser();
    api.validAccessTokens.clear();
    await getAccount();

    await app.restart();

    expect(api.getRequests('getAccount').at(-1)?.headers.Authorization).toBe('Bearer access-2');
  });

  test('a 401 from the refresh signs out and says so', async () => {
    const app = await renderAsFirstUser();
    api.validAccessTokens.clear();
    api.on('refreshSession', () => Promise.reject(new HttpError(401, 'unauthenticated', 'No')));

    await act(() => Promise.allSettled([getAccount()]));

    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('a refresh without a response keeps the session and is repeated with the same token', async () => {
    const app = await renderAsFirstUser();
    api.validAccessTokens.clear();
    api.failOnce('refreshSession', new LostResponseError());

    await act(() => Promise.allSettled([getAccount()]));
    await act(() => getAccount());

    const tokens = api.getRequests('refreshSession').map(({ body }) => body.refreshToken);
    expect(tokens).toEqual(['refresh-1', 'refresh-1']);
    expect(app.getPathname()).toBe('/');
  });
});

describe('idempotency keys', () => {
  function sendCreate(nickname: string) {
    const body = { nickname, termsAccepted: true, ageConfirmed: true };
    return act(() => Promise.allSettled([completeRegistration({ body })]));
  }

  function countDistinctKeys() {
    const requests = api.getRequests('completeRegistration');
    return new Set(requests.map(({ headers }) => headers['Idempotency-Key']).filter(Boolean)).size;
  }

  beforeEach(() => api.on('completeRegistration', () => sessionState.account));

  test('a retry after a lost response and a restart reuses the key', async () => {
    const app = await renderAsFirstUser();
    api.failOnce('completeRegistration', new LostResponseError());

    await sendCreate('same');
    await app.restart();
    await sendCreate('same');

    expect(countDistinctKeys()).toBe(1);
  });

  test('a repeat after a success gets a new key', async () => {
    await renderAsFirstUser();

    await sendCreate('same');
    await sendCreate('same');

    expect(countDistinctKeys()).toBe(2);
  });

  test('a changed body gets a new key', async () => {
    await renderAsFirstUser();
    api.failOnce('completeRegistration', new LostResponseError());

    await sendCreate('before');
    await sendCreate('after');

    expect(countDistinctKeys()).toBe(2);
  });
});

describe('device storage', () => {
  test('an offline restart shows the cache and the stored values', async () => {
    const app = await renderAsFirstUser();

    await app.setOnline(false);
    await app.restart();

    expect(await screen.findByText('Cache: first')).toBeOnTheScreen();
    expect(screen.getByText('Search: sneaker')).toBeOnTheScreen();
  });

  test('tokens are stored in the keychain only', async () => {
    const { services } = await renderAsFirstUser();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(services.keychain.items.get('session')).toContain('refresh-1');
    expect(JSON.stringify(storedEntries)).not.toMatch(/access-1|refresh-1/);
  });

  test('a reinstalled app ignores the tokens left in the keychain', async () => {
    const app = await renderAsFirstUser();

    await AsyncStorage.clear();
    await app.restart();

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('sign-out', () => {
  test('an offline sign-out erases the stored data and the draft photos', async () => {
    const app = await renderAsFirstUser();
    await app.services.photoFiles.saveFile('draft.jpg', 'photo.jpg');
    await app.setOnline(false);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await app.services.photoFiles.listFileNames()).toEqual([]);
    expect(app.services.keychain.items.has('session')).toBe(false);
  });

  test('the next user sees nothing of the previous one after an offline restart', async () => {
    const app = await renderAsFirstUser();
    await app.setOnline(false);
    await signOut();

    await signInAs(buildAccount({ nickname: 'second' }));
    await app.restart();

    expect(await screen.findByText('Cache: none')).toBeOnTheScreen();
    expect(screen.getByText('Search: none')).toBeOnTheScreen();
  });

  test('the server learns of an offline sign-out once, at the next connection', async () => {
    const app = await renderAsFirstUser();
    await app.setOnline(false);
    await signOut();
    await app.restart();

    await app.setOnline(true);
    await app.restart();

    const bodies = api.getRequests('deleteSession').map(({ body }) => body);
    expect(bodies).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('a refresh that finishes after sign-out stores no token', async () => {
    const { services } = await renderAsFirstUser();
    const tokens = { accessToken: 'late-access', refreshToken: 'late-refresh' };
    api.validAccessTokens.clear();
    api.on('refreshSession', () => new Promise((resolve) => setTimeout(resolve, 1000, tokens)));
    void Promise.allSettled([getAccount()]);
    await advanceTime(0);

    await signOut();

    expect(services.keychain.items.has('session')).toBe(false);
  });
});

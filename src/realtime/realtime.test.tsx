import { api, HttpError } from '@test/api/server';
import { advanceTime, renderApp } from '@test/renderApp';
import { authRoutes } from '@test/screens/authRoutes';
import { socketServer } from '@test/socketServer';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { useSession } from '@/features/auth/SessionProvider';
import { languagePreference } from '@/i18n/i18n';
import { useSocketConnect, useSocketRequest } from '@/realtime/hooks';

function SocketScreen() {
  const [connectionCount, setConnectionCount] = useState(0);
  const [outcome, setOutcome] = useState('');
  const sendRequest = useSocketRequest();
  useSocketConnect(() => setConnectionCount(connectionCount + 1));
  const joinThread = () =>
    sendRequest('thread:join', { threadId: 'thread-id' }).then(
      ({ lastSequence }) => setOutcome(`Sequence ${lastSequence}`),
      (error) => setOutcome(error.message),
    );
  return (
    <>
      <Text>Connections: {connectionCount}</Text>
      <Text onPress={joinThread}>Join</Text>
      <Text onPress={useSession().signOut}>Sign out</Text>
      <Text>{outcome}</Text>
    </>
  );
}

async function renderConnectedApp() {
  const app = await renderApp({ routes: { ...authRoutes, '(app)/(tabs)/index': SocketScreen } });
  await screen.findByText('Connections: 1');
  return app;
}

test('after its token expires, the socket reconnects with a fresh one', async () => {
  await renderConnectedApp();

  api.validAccessTokens.clear();
  socketServer.disconnectClients();

  await screen.findByText('Connections: 2');
  expect(socketServer.handshakes.map(({ token }) => token)).toEqual(['access-1', 'access-2']);
});

test('refused handshakes are repeated with a growing delay', async () => {
  await renderConnectedApp();
  api.on('refreshSession', () => ({ accessToken: 'refused', refreshToken: 'refused' }));

  socketServer.disconnectClients();
  await advanceTime(10_000);

  // The attempts start after 0.5, 1.5, 3.5 and 7.5 seconds.
  expect(socketServer.handshakes.filter(({ token }) => token === 'refused')).toHaveLength(4);
});

test('the socket reconnects as soon as the network returns', async () => {
  const app = await renderConnectedApp();
  await app.setOnline(false);
  await advanceTime(120_000);

  await app.setOnline(true);
  await advanceTime(100);

  expect(screen.getByText('Connections: 2')).toBeOnTheScreen();
});

test('a language change reconnects in the new language', async () => {
  await renderConnectedApp();

  await act(() => languagePreference.set('ko'));

  await screen.findByText('Connections: 2');
  expect(socketServer.handshakes.map(({ language }) => language)).toEqual(['en', 'ko']);
});

test('sign-out closes the socket for good', async () => {
  await renderConnectedApp();

  fireEvent.press(screen.getByText('Sign out'));
  await advanceTime(60_000);

  expect(socketServer.connections.size).toBe(0);
});

test('a request resolves with its acknowledgement', async () => {
  await renderConnectedApp();
  socketServer.on('thread:join', () => ({ lastSequence: 7 }));

  fireEvent.press(screen.getByText('Join'));

  expect(await screen.findByText('Sequence 7')).toBeOnTheScreen();
});

test('an error acknowledgement rejects with its message', async () => {
  await renderConnectedApp();
  socketServer.on('thread:join', () => ({ error: { code: 'not_found', message: 'No such chat' } }));

  fireEvent.press(screen.getByText('Join'));

  expect(await screen.findByText('No such chat')).toBeOnTheScreen();
});

test('a request made offline fails and is not sent later', async () => {
  const app = await renderConnectedApp();
  await app.setOnline(false);

  fireEvent.press(screen.getByText('Join'));
  await screen.findByText(/^No connection/);
  await app.setOnline(true);

  await screen.findByText('Connections: 2');
  expect(socketServer.receivedEvents).toEqual([]);
});

test('the app catches up when the server reports lost events', async () => {
  await renderConnectedApp();

  act(() => socketServer.emit('sync:required', {}));

  await screen.findByText('Connections: 2');
  expect(socketServer.handshakes).toHaveLength(1);
});

test('the socket connects after the configuration failed to load at launch', async () => {
  api.once('getConfig', () => {
    throw new HttpError(503, 'server_busy', 'Try again shortly.');
  });
  await renderApp({ routes: { '(app)/(tabs)/index': SocketScreen } });
  await advanceTime(1000);
  expect(screen.getByText('Connections: 0')).toBeOnTheScreen();

  expect(await screen.findByText('Connections: 1')).toBeOnTheScreen();
});

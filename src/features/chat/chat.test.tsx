import { chatState } from '@test/api/handlers/chat';
import { marketState } from '@test/api/handlers/market';
import { api } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildThread } from '@test/builders/chat';
import { buildListing } from '@test/builders/listing';
import { handleChatEvents, replayEvents, storeMessage } from '@test/chatServer';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { socketServer } from '@test/socketServer';
import { screen } from '@testing-library/react-native';

beforeEach(handleChatEvents);

async function renderListing(listing = buildListing(), user = buildAccount()) {
  marketState.listings.push(listing);
  return renderApp({ url: `/listings/${listing.id}`, user });
}

test.each(['/', '/market'])('the badge on %s counts a message as it arrives', async (url) => {
  await renderApp({ url });
  await screen.findByRole('button', { name: 'Chats' });
  await advanceTime(1000);
  const thread = buildThread({ unreadCount: 2 });
  chatState.threads.push(thread);

  socketServer.emit('thread:update', thread);

  expect(await screen.findByRole('button', { name: 'Chats, 2 unread' })).toBeOnTheScreen();
});

test('the list shows a message that arrived during a disconnection', async () => {
  const thread = buildThread();
  chatState.threads.push(thread);
  await renderApp({ url: '/threads' });
  await screen.findByText('Say hello to jun.archive');
  await advanceTime(1000);

  socketServer.dropConnections();
  storeMessage(thread, { text: 'Still\ninterested?' });

  expect(await screen.findByText('Still interested?')).toBeOnTheScreen();
});

test('a row of the list has its unread count', async () => {
  chatState.threads.push(buildThread({ unreadCount: 3 }));

  await renderApp({ url: '/threads' });

  expect(
    await screen.findByRole('button', { name: /^jun\.archive.+, 3 unread$/ }),
  ).toBeOnTheScreen();
});

test('a reconnected thread fetches missed messages only after it has joined', async () => {
  const thread = buildThread();
  chatState.threads.push(thread);
  await renderApp({ url: `/threads/${thread.id}` });
  await screen.findByText('Say hello to jun.archive');
  await advanceTime(1000);
  let acknowledgeJoin = () => {};
  socketServer.on(
    'thread:join',
    () =>
      new Promise((resolve) => {
        acknowledgeJoin = () => resolve({ lastSequence: 1 });
      }),
  );
  const countCatchUpRequests = () =>
    api.getRequests('listMessages').filter(({ query }) => 'afterSequence' in query).length;

  await replayEvents(['disconnect']);
  expect(countCatchUpRequests()).toBe(0);
  acknowledgeJoin();
  await advanceTime(0);

  expect(countCatchUpRequests()).toBe(1);
});

test('the list previews no text that has a safety notice', async () => {
  const thread = buildThread();
  chatState.threads.push(thread);
  storeMessage(thread, { text: 'https://pay.example', safetyNotice: 'link' });

  await renderApp({ url: '/threads' });

  expect(await screen.findByText('Sent you a message')).toBeOnTheScreen();
  expect(screen.queryByText('https://pay.example')).toBeNull();
});

test('an empty list leads to Market', async () => {
  const app = await renderApp({ url: '/threads' });

  await pressButton('Browse Market');

  expect(app.getPathname()).toBe('/market');
});

test('Chat on a listing opens a new thread whose suggestion sends a first message', async () => {
  await renderListing();

  await pressButton('Chat');
  await pressButton('Can we meet in person?');

  expect(chatState.messages.map(({ text }) => text)).toEqual(['Can we meet in person?']);
});

test('a sold listing opens the buyer’s existing thread', async () => {
  const thread = buildThread();
  chatState.threads.push(thread);
  const app = await renderListing(buildListing({ status: 'sold', threadId: thread.id }));

  await pressButton('Chat');

  expect(app.getPathname()).toBe(`/threads/${thread.id}`);
});

test('a reserved listing has no Chat button for a new buyer', async () => {
  await renderListing(buildListing({ status: 'reserved' }));

  await screen.findAllByText('Reserved');

  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
});

test('a reservation names the chosen buyer’s thread', async () => {
  const seller = buildAccount();
  const listing = buildListing({ sellerId: seller.id });
  const thread = buildThread({ listing, partner: { ...buildAccount(), nickname: 'yuna.k' } });
  chatState.threads.push(thread);
  await renderListing(listing, seller);

  await pressButton(/^Mark reserved/);
  await pressButton(/^yuna\.k(?!,)/);

  expect(api.getRequests('setListingStatus')[0]?.body).toEqual({
    status: 'reserved',
    threadId: thread.id,
  });
});

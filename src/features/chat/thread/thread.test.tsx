import { focusManager } from '@tanstack/react-query';
import { chatState } from '@test/api/handlers/chat';
import { api } from '@test/api/server';
import { buildAccount } from '@test/builders/account';
import { buildMessage, buildThread } from '@test/builders/chat';
import { buildNotification } from '@test/builders/notification';
import { handleChatEvents, replayEvents, storeMessage, storeSentMessage } from '@test/chatServer';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { socketServer } from '@test/socketServer';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Thread } from '@/api/generated/types.gen';

const user = buildAccount();
let thread: Thread;

beforeEach(() => {
  thread = buildThread({ buyerId: user.id });
  chatState.threads.push(thread);
  focusManager.setFocused(true);
  handleChatEvents();
});

async function renderThread() {
  const app = await renderApp({ url: `/threads/${thread.id}`, user });
  await screen.findByText('Tiger High · 265');
  await advanceTime(1000);
  await advanceTime(1000);
  return app;
}

const storeText = (text: string) => storeMessage(thread, { text });
const getInput = () => screen.getByPlaceholderText('Message');
const listPayloads = (eventName: string) =>
  socketServer.receivedEvents.filter(([name]) => name === eventName).map(([, payload]) => payload);

/** The shown messages whose text starts with `#`, oldest first. */
const listShownTexts = () =>
  screen
    .queryAllByText(/^#/)
    .map(({ props }) => props.children)
    .reverse();

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

async function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime(0);
}

/** The server stores the message, and the app times out waiting for the acknowledgement. */
async function sendWithoutAcknowledgement(text: string) {
  socketServer.on('message:send', (payload) => new Promise(() => storeSentMessage(payload)));
  await sendText(text);
  await advanceTime(10_000);
  await screen.findByText('Not sent');
  handleChatEvents();
}

describe('receiving', () => {
  test('duplicated and reordered events across a disconnect show each message once, in order', async () => {
    await renderThread();
    const [first, second, third] = [storeText('#1'), storeText('#2'), storeText('#3')];

    await replayEvents([first, first, third, 'disconnect', second, third]);

    expect(listShownTexts()).toEqual(['#1', '#2', '#3']);
  });

  test('hiding removes the text of a loaded message and of a live message', async () => {
    const loadedMessage = storeText('#1');
    await renderThread();
    const liveMessage = storeText('#2');
    await replayEvents([liveMessage, storeText('#3')]);

    for (const message of [loadedMessage, liveMessage]) {
      socketServer.emit('message:update', { ...message, text: null, isHidden: true });
    }
    await advanceTime(0);

    expect(listShownTexts()).toEqual(['#3']);
  });

  test('a message that was hidden during a disconnection loses its text', async () => {
    storeText('#1');
    await renderThread();
    const liveMessage = storeText('#2');
    await replayEvents([liveMessage, storeText('#3')]);

    for (const message of chatState.messages.slice(0, 2)) {
      Object.assign(message, { text: null, isHidden: true });
    }
    await replayEvents(['disconnect']);
    await advanceTime(0);

    expect(listShownTexts()).toEqual(['#3']);
  });

  test('a gap fetches the messages after the last contiguous sequence', async () => {
    await renderThread();
    await replayEvents([storeText('#1')]);
    storeText('#2');

    await replayEvents([storeText('#3')]);

    await screen.findByText('#2');
    expect(Number(api.getRequests('listMessages').at(-1)?.query.afterSequence)).toBe(1);
  });

  test('after the token expires, the thread rejoins and shows three missed messages once', async () => {
    await renderThread();
    api.validAccessTokens.clear();
    socketServer.disconnectClients();

    ['#1', '#2', '#3'].forEach(storeText);

    await screen.findByText('#3');
    expect(listShownTexts()).toEqual(['#1', '#2', '#3']);
  });

  test('returning to the foreground fetches more than one page of missed messages', async () => {
    await renderThread();
    await setForeground(false);
    for (let sequence = 1; sequence <= 25; sequence++) storeText(`#${sequence}`);

    await setForeground(true);

    expect(await screen.findByText('#25')).toBeOnTheScreen();
  });

  test('a message of another thread is ignored', async () => {
    await renderThread();

    await replayEvents([buildMessage(buildThread(), { text: '#1' })]);

    expect(listShownTexts()).toEqual([]);
  });

  test('scrolling back requests the older page', async () => {
    for (let sequence = 1; sequence <= 25; sequence++) storeText(`#${sequence}`);
    await renderThread();

    fireEvent(screen.getByTestId('message-list'), 'endReached');
    await advanceTime(0);

    expect(api.getRequests('listMessages').at(-1)?.query).toEqual({ page: '20' });
  });

  test('a message that arrives in the background is marked read on return', async () => {
    await renderThread();
    await setForeground(false);
    await replayEvents([storeText('#1')]);
    await screen.findByText('#1');
    expect(listPayloads('message:read')).toEqual([]);

    await setForeground(true);

    expect(listPayloads('message:read')).toEqual([{ threadId: thread.id, sequence: 1 }]);
  });
});

describe('sending', () => {
  test.each(['요', '안녕하세요'])(
    'a keyboard that commits “%s” after Send leaves one message and an empty input',
    async (committedText) => {
      await renderThread();
      fireEvent.changeText(getInput(), '안녕하세요');

      fireEvent.press(screen.getByRole('button', { name: 'Send' }));
      fireEvent.changeText(getInput(), committedText);
      await advanceTime(0);

      expect(chatState.messages.map(({ text }) => text)).toEqual(['안녕하세요']);
      expect(getInput()).toHaveDisplayValue('');
    },
  );

  test('Sent becomes Read when the partner reads', async () => {
    await renderThread();
    await sendText('#1');
    await screen.findByText('Sent · 14:02');

    socketServer.emit('thread:update', { ...thread, partnerReadSequence: 1 });

    expect(await screen.findByText('Read · 14:02')).toBeOnTheScreen();
  });

  test('Retry after a lost acknowledgement leaves one message', async () => {
    await renderThread();
    await sendWithoutAcknowledgement('#1');

    await pressButton('Retry');

    await screen.findByText('Sent · 14:02');
    expect(listShownTexts()).toEqual(['#1']);
    expect(chatState.messages).toHaveLength(1);
  });

  test('a stored message loses its Retry when the catch-up finds it', async () => {
    await renderThread();
    await sendWithoutAcknowledgement('#1');

    await replayEvents(['disconnect']);

    expect(listShownTexts()).toEqual(['#1']);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('a failed message survives a restart and is not sent by itself', async () => {
    const app = await renderThread();
    socketServer.dropConnections();
    await sendText('#1');

    await app.restart();
    await advanceTime(60_000);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(listPayloads('message:send')).toEqual([]);
  });

  test('a photo is uploaded as private and then sent', async () => {
    await renderThread();

    await pressButton('Send photos');
    await pressButton('Choose from library');

    await screen.findByRole('button', { name: 'Photo you sent' });
    const uploadBody: unknown = api.getRequests('uploadImage')[0]?.body;
    expect((uploadBody as FormData).get('purpose')).toBe('chat');
  });

  test('sending is disabled offline', async () => {
    const app = await renderThread();
    fireEvent.changeText(getInput(), 'Hello');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Send photos' })).toBeDisabled();
  });

  test('text over the limit cannot be sent', async () => {
    await renderThread();

    fireEvent.changeText(getInput(), '🇰🇷'.repeat(1002));

    expect(screen.getByText('2 characters over the limit of 1,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('typed text survives a restart', async () => {
    const app = await renderThread();
    fireEvent.changeText(getInput(), 'Hapjeong at');

    await app.restart();

    expect(await screen.findByDisplayValue('Hapjeong at')).toBeOnTheScreen();
  });
});

describe('presentation', () => {
  test('a day separator follows midnight in Korea and is marked KST', async () => {
    storeMessage(thread, { text: 'Hello', createdAt: '2020-03-01T14:59:00Z' });
    storeMessage(thread, { text: 'Still there?', createdAt: '2020-03-01T15:00:00Z' });

    await renderThread();

    const labels = screen.getAllByText(/^(Mar \d, 2020 · KST|\d\d:\d\d)$/);
    expect(labels.map((label) => label.props.children)).toEqual([
      'Mar 2, 2020 · KST',
      '00:00',
      'Mar 1, 2020 · KST',
      '23:59',
    ]);
  });

  test('only a received message shows its safety notice', async () => {
    storeMessage(thread, { text: '#1', safetyNotice: 'link' });
    storeMessage(thread, { text: '#2', safetyNotice: 'bank_account', senderId: user.id });

    await renderThread();

    expect(screen.getByText('Be careful with outside links')).toBeOnTheScreen();
    expect(screen.queryByText('Check before you transfer')).toBeNull();
  });

  test('the header names no listing that the member cannot view', async () => {
    Object.assign(thread, { listing: null, isListingAvailable: false });

    await renderApp({ url: `/threads/${thread.id}`, user });

    expect(await screen.findByText('This listing is no longer available')).toBeOnTheScreen();
  });

  test('an open thread shows the warning as soon as the partner is suspended', async () => {
    await renderThread();
    Object.assign(thread, { partner: null, partnerStatus: 'suspended' });

    socketServer.emit(
      'notification:new',
      buildNotification({ kind: 'moderation', targetType: 'thread', targetId: thread.id }),
    );

    expect(await screen.findByText(/^This member was suspended/)).toBeOnTheScreen();
  });

  test('a hidden partner has no name', async () => {
    thread.partner = null;

    await renderThread();

    expect(screen.getByText('Unavailable member')).toBeOnTheScreen();
  });

  test('the menu of a hidden partner offers report and block, but no profile', async () => {
    thread.partner = null;
    await renderThread();

    await pressButton('More');

    expect(screen.queryByRole('button', { name: 'View profile' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Report this member' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
  });

  test('a warning replaces the composer when the partner is suspended', async () => {
    Object.assign(thread, { partner: null, partnerStatus: 'suspended' });

    await renderThread();

    expect(screen.getByText(/^This member was suspended/)).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('Message')).toBeNull();
  });
});

import type { Page } from '@playwright/test';

import { listMessages, sendMessage, updateListing } from '@/api/generated/sdk.gen';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';
import { createEmptyThread } from './support/threads';

const getMessageInput = (page: Page) => page.getByRole('textbox', { name: 'Message' });

test('two members chat live with text and a photo', async ({ factory, openApp }) => {
  const seller = await factory.createMember('jun.archive');
  const { id } = await factory.createListing(seller);
  const sellerPage = await openApp(seller, '/market');
  const buyerPage = await openApp(await factory.createMember('yuna.k'), `/listings/${id}`);

  await clickButton(buyerPage, 'Chat');
  await getMessageInput(buyerPage).fill('Could I see the laces?');
  await clickButton(buyerPage, 'Send');
  await expect(buyerPage.getByText(/^Sent\s· /)).toBeVisible();

  await clickButton(sellerPage, 'Chats, 1 unread');
  await sellerPage.getByRole('button', { name: /^yuna\.k.*Could I see the laces\?/ }).click();
  await expect(buyerPage.getByText(/^Read\s· /)).toBeVisible();

  await clickButton(sellerPage, 'Send photos');
  await chooseFromLibrary(sellerPage, 'collabs/tiger-high-2.webp');
  await updateListing({ client: seller.client, path: { id }, body: { priceKrw: 230_000 } });
  await expect(buyerPage.getByText('Price lowered from ₩248,000 to ₩230,000')).toBeVisible();

  await clickButton(buyerPage, 'Photo from jun.archive');
  const viewer = buyerPage.getByRole('dialog', { name: 'Photo 1 of 1' });
  await expect(viewer.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});

test('Send during Hangul composition sends the whole text and empties the input', async ({
  factory,
  openApp,
}) => {
  const { buyer, thread } = await createEmptyThread(factory);
  const page = await openApp(buyer, `/threads/${thread.id}`);
  await getMessageInput(page).fill('안녕하세');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await clickButton(page, 'Send');

  await expect(page.getByText(/^Sent\s· /)).toBeVisible();
  await expect(getMessageInput(page)).toHaveValue('');
  const { data } = await listMessages({ client: buyer.client, path: { id: thread.id } });
  expect(data.items.map(({ text }) => text)).toEqual(['안녕하세요']);
});

test('a long thread opens at its latest message and pages back to its first', async ({
  factory,
  openApp,
}) => {
  const { seller, buyer, thread } = await createEmptyThread(factory);
  for (let sequence = 1; sequence <= 65; sequence++) {
    const body = {
      threadId: thread.id,
      clientMessageId: String(sequence),
      text: `Line ${sequence}`,
    };
    await sendMessage({ client: seller.client, body });
  }
  const page = await openApp(buyer, `/threads/${thread.id}`);
  await expect(page.getByText('Line 65')).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Line 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  await clickButton(page, 'Go to the latest message');
  await expect(page.getByText('Line 65')).toBeInViewport();
});

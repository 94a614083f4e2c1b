import type { Page } from '@playwright/test';

import { createThread, listMessages, sendMessage, updateListing } from '@/api/generated/sdk.gen';

import type { Factory } from '../dev/stack/factory';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

async function createChat(factory: Factory) {
  const seller = await factory.createMember('jun.archive');
  const buyer = await factory.createMember('yuna.k');
  const { id: listingId } = await factory.createListing(seller);
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  return { seller, buyer, thread };
}

const getInput = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('two members chat live with text and a photo', async ({ factory, openApp }) => {
  const seller = await factory.createMember('jun.archive');
  const { id } = await factory.createListing(seller);
  const sellerPage = await openApp(seller, '/market');
  const buyerPage = await openApp(await factory.createMember('yuna.k'), `/listings/${id}`);

  await getButton(buyerPage, 'Chat').click();
  await getInput(buyerPage).fill('Could I see the laces?');
  await getButton(buyerPage, 'Send').click();
  await expect(buyerPage.getByText(/^Sent · /)).toBeVisible();

  await getButton(sellerPage, 'Chats, 1 unread').click();
  await sellerPage.getByRole('button', { name: /^yuna\.k.*Could I see the laces\?/ }).click();
  await expect(buyerPage.getByText(/^Read · /)).toBeVisible();

  await getButton(sellerPage, 'Send photos').click();
  await chooseFromLibrary(sellerPage, 'collabs/tiger-high-2.webp');
  await updateListing({ client: seller.client, path: { id }, body: { priceKrw: 230_000 } });
  await expect(buyerPage.getByText('Price lowered from ₩248,000 to ₩230,000')).toBeVisible();

  await getButton(buyerPage, 'Photo from jun.archive').click();
  const viewer = buyerPage.getByRole('dialog', { name: 'Photo 1 of 1' });
  await expect(viewer.locator('img[src^="blob:"]').first()).not.toHaveJSProperty('naturalWidth', 0);
});

test('Send during Hangul composition sends the whole text and empties the input', async ({
  factory,
  openApp,
}) => {
  const { buyer, thread } = await createChat(factory);
  const page = await openApp(buyer, `/threads/${thread.id}`);
  await getInput(page).fill('안녕하세');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await getButton(page, 'Send').click();

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  await expect(getInput(page)).toHaveValue('');
  const { data } = await listMessages({ client: buyer.client, path: { id: thread.id } });
  expect(data.items.map(({ text }) => text)).toEqual(['안녕하세요']);
});

test('a long thread opens at its latest message and pages back to its first', async ({
  factory,
  openApp,
}) => {
  const { seller, buyer, thread } = await createChat(factory);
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

  await getButton(page, 'Go to the latest message').click();
  await expect(page.getByText('Line 65')).toBeInViewport();
});

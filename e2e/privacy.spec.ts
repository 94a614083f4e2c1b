import type { Page } from '@playwright/test';

import { createThread, sendMessage } from '@/api/generated/sdk.gen';

import type { Factory } from '../dev/stack/factory';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function createConversation(factory: Factory) {
  const seller = await factory.createMember('jun.archive');
  const buyer = await factory.createMember('yuna.k');
  const { id: listingId } = await factory.createListing(seller);
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  await sendMessage({
    client: seller.client,
    body: { threadId: thread.id, clientMessageId: 'first', text: 'Still interested?' },
  });
  return { seller, buyer, thread };
}

test('a member blocks a chat partner, and unblocks them in Settings', async ({
  factory,
  openApp,
}) => {
  const { buyer } = await createConversation(factory);
  const page = await openApp(buyer, '/threads');
  const threadRow = page.getByRole('button', { name: /^jun\.archive.*Still interested\?/ });

  await threadRow.click();
  await getButton(page, 'More').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Block jun.archive?')).toBeVisible();
  await expect(getButton(page, 'Report this member')).toBeHidden();
  await getButton(page, 'Block').click();
  await expect(page).toHaveURL('/threads');
  await expect(threadRow).toBeHidden();

  await page.goto('/settings');
  await getButton(page, 'Block and report').click();
  await getButton(page, 'Unblock jun.archive').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto('/threads');
  await expect(threadRow).toBeVisible();
});

test('a member deletes their account, and their chat partner keeps the text', async ({
  factory,
  openApp,
}) => {
  const { seller, buyer, thread } = await createConversation(factory);
  const page = await openApp(seller, '/settings');

  await getButton(page, 'Delete account').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account is deleted', { exact: true })).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  const buyerPage = await openApp(buyer, `/threads/${thread.id}`);
  await expect(buyerPage.getByText('Still interested?')).toBeVisible();
  await expect(buyerPage.getByText('Former member')).toBeVisible();
});

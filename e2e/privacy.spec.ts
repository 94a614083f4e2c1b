import { sendMessage } from '@/api/generated/sdk.gen';

import type { Factory } from '../dev/stack/factory';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createEmptyThread } from './support/threads';

async function createThreadWithMessage(factory: Factory) {
  const { seller, buyer, thread } = await createEmptyThread(factory);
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
  const { buyer } = await createThreadWithMessage(factory);
  const page = await openApp(buyer, '/threads');
  const threadRow = page.getByRole('button', { name: /^jun\.archive.*Still interested\?/ });

  await threadRow.click();
  await clickButton(page, 'More');
  await clickButton(page, 'Block');
  await expect(page.getByText('Block jun.archive?')).toBeVisible();
  await expect(getButton(page, 'Report this member')).toBeHidden();
  await clickButton(page, 'Block');
  await expect(page).toHaveURL('/threads');
  await expect(threadRow).toBeHidden();

  await page.goto('/settings');
  await clickButton(page, 'Block and report');
  await clickButton(page, 'Unblock jun.archive');
  await clickButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.goto('/threads');
  await expect(threadRow).toBeVisible();
});

test('a member deletes their account, and their chat partner keeps the text', async ({
  factory,
  openApp,
}) => {
  const { seller, buyer, thread } = await createThreadWithMessage(factory);
  const page = await openApp(seller, '/settings');

  await clickButton(page, 'Delete account');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete');

  await expect(page.getByText('Your account is deleted', { exact: true })).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  const buyerPage = await openApp(buyer, `/threads/${thread.id}`);
  await expect(buyerPage.getByText('Still interested?')).toBeVisible();
  await expect(buyerPage.getByText('Former member')).toBeVisible();
});

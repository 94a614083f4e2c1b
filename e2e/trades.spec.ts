import type { Page } from '@playwright/test';

import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await clickButton(page, 'Send');
}

async function sendReview(page: Page, rating: string, comment: string): Promise<void> {
  await page.getByRole('radio', { name: rating }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill(comment);
  await page.getByRole('button', { name: 'Send review' }).click();
}

test('acceptance check 7: a completed trade sells the listing and allows one review each', async ({
  factory,
  openApp,
}) => {
  const jun = await factory.createMember('jun.archive');
  const listingPath = `/listings/${(await factory.createListing(jun)).id}`;
  const seller = await openApp(jun, '/threads');
  const buyer = await openApp(await factory.createMember('yuna.k'), listingPath);

  await test.step('the buyer and the seller chat live', async () => {
    await clickButton(buyer, 'Chat');
    await sendMessage(buyer, 'Would you take 240,000?');
    await seller.getByRole('button', { name: /^yuna\.k/ }).click();
    await sendMessage(seller, 'Deal. Hapjeong at 7?');
    await expect(buyer.getByText('Deal. Hapjeong at 7?')).toBeVisible();
  });

  await test.step('the seller completes the trade', async () => {
    await seller.getByRole('button', { name: 'Complete trade with this buyer' }).click();
    await seller.getByRole('textbox', { name: 'Agreed price' }).fill('240000');
    await clickButton(seller, 'Complete trade');
    await expect(buyer.getByText('Trade completed')).toBeVisible();
  });

  await test.step('each leaves one review', async () => {
    await sendReview(seller, '5 stars', 'Paid on the spot.');
    await buyer.getByRole('button', { name: 'Leave a review' }).click();
    await sendReview(buyer, '4 stars', 'Easy to talk to.');
    for (const page of [seller, buyer]) {
      await expect(page.getByRole('button', { name: 'View trade' })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Leave a review' })).toHaveCount(0);
    }
  });

  await test.step('the trade holds the agreed price and the review of the buyer', async () => {
    await buyer.getByRole('button', { name: 'View trade' }).click();
    await expect(buyer.getByText('₩240,000', { exact: true })).toBeVisible();
    await expect(buyer.getByText('Paid on the spot.')).toBeVisible();
  });

  await test.step('a third member sees Sold, no Chat button, and the review', async () => {
    const visitor = await openApp(await factory.createMember(), listingPath);
    await expect(visitor.getByText('Sold', { exact: true }).first()).toBeVisible();
    await expect(getButton(visitor, 'Chat')).toHaveCount(0);
    await visitor.getByRole('button', { name: /1 trade · 1 person/ }).click();
    await expect(visitor.getByText('Easy to talk to.')).toBeVisible();
  });
});

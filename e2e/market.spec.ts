import type { Page } from '@playwright/test';

import { createListingAlert } from '@/api/generated/sdk.gen';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

async function fillListingForm(page: Page, price: string): Promise<void> {
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFromLibrary(page, 'listings/tiger-high.webp');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.getByRole('radio', { name: '265' }).click();
  await page.getByRole('radio', { name: 'Like new' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill(price);
}

test('acceptance check 6: a price of 500 KRW blocks saving with the price range', async ({
  factory,
  openApp,
  stack,
}) => {
  const page = await openApp(await factory.createMember(), '/listings/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Tiger High');
  await page.getByRole('radio', { name: 'Sneakers' }).click();
  await fillListingForm(page, '500');

  await page.getByRole('button', { name: 'List item' }).click();

  await expect(page.getByText('Enter a price from ₩1,000 to ₩100,000,000.')).toBeVisible();
  expect((await stack.database.query('SELECT FROM listings')).rowCount).toBe(0);
});

test('a listed item reaches a buyer by alert, and its price drop reaches them by save', async ({
  factory,
  openApp,
}) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const collab = await factory.createPublishedCollab(brand, { title: 'Tiger High' });
  const buyer = await openApp(await factory.createMember(), `/collabs/${collab.id}`);
  await buyer.getByRole('button', { name: 'Set an alert' }).click();
  await buyer.getByRole('radio', { name: '265' }).click();
  await buyer.getByRole('button', { name: 'Notify me' }).click();
  await expect(buyer.getByText('Alert saved')).toBeVisible();

  const seller = await openApp(await factory.createMember(), '/market', {
    permissions: ['geolocation'],
    geolocation: { latitude: 37.556, longitude: 126.91 },
  });
  await clickButton(seller, 'Sell');
  await clickButton(seller, 'Collab');
  await seller.getByRole('searchbox').fill('tiger');
  await seller.getByRole('button', { name: /^Tiger High/ }).click();
  await fillListingForm(seller, '260000원');
  await seller.getByRole('button', { name: 'Use my location' }).click();
  await expect(seller.getByRole('textbox', { name: 'Area' })).toHaveValue('Mapo-gu');
  await seller.getByRole('button', { name: 'List item' }).click();
  await expect(seller.getByRole('heading', { name: 'Tiger High' })).toBeVisible();

  await buyer.goto('/notifications');
  await buyer.getByText('was just listed for ₩260,000').first().click();
  await buyer.getByRole('button', { name: 'Save Tiger High' }).click();
  await expect(buyer.getByText('We’ll tell you if the price drops.')).toBeVisible();

  await seller.getByRole('button', { name: 'Change price: Tiger High' }).click();
  await seller.getByRole('textbox', { name: 'New price' }).fill('248,000');
  await clickButton(seller, 'Save');
  await expect(seller.getByText('Price updated')).toBeVisible();

  await buyer.goto('/notifications');
  await expect(buyer.getByText('dropped from ₩260,000 to ₩248,000').first()).toBeVisible();
});

test('a keyword, a size and a sort combine into one list', async ({ factory, openApp }) => {
  const seller = await factory.createMember();
  await factory.createListing(seller, { priceKrw: 215_000 });
  await factory.createListing(seller, { priceKrw: 248_000 });
  await factory.createListing(seller, { size: '270' });
  await factory.createListing(seller, { title: 'Moon Runner' });
  const page = await openApp(await factory.createMember(), '/market');

  await page.getByRole('button', { name: 'Search the market' }).click();
  await page.getByRole('searchbox').fill('tiger high');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: '265' }).click();
  await page.getByRole('button', { name: 'Show 2 results' }).click();
  await page.getByRole('button', { name: 'Sort by: Newest' }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();

  await expect(page.getByRole('link')).toHaveText([/₩215,000/, /₩248,000/]);
});

test('an open sheet fills a window that becomes smaller than it', async ({ factory, openApp }) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const collab = await factory.createPublishedCollab(brand, { title: 'Tiger High' });
  const member = await factory.createMember();
  await createListingAlert({ client: member.client, body: { collabId: collab.id } });
  const page = await openApp(member, '/listings/alerts');
  await page.getByRole('button', { name: /^Tiger High/ }).click();
  const priceField = page.getByRole('textbox', { name: 'Maximum price' });
  await expect(priceField).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 320, height: 692 });

  const heading = page.getByRole('heading', { name: 'Listing alert', exact: true });
  await expect.poll(async () => (await heading.boundingBox())?.y).toBeLessThan(100);
});

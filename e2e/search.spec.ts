import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 12: cleared recent searches stay empty after a restart', async ({
  factory,
  openApp,
}) => {
  await factory.createPublishedCollab(await factory.createBrand('Hanul Athletic'), {
    title: 'Moon Sneaker',
  });
  const page = await openApp(await factory.createMember());
  const recentSearch = getButton(page, 'sneaker');
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('sneaker');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('tab', { name: 'Members' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Moon Sneaker' })).toBeVisible();
  await page.reload();
  await expect(recentSearch).toBeVisible();

  await page.getByText('Clear all').click();
  await expect(page.getByText('No recent searches')).toBeVisible();
  await page.reload();

  await expect(page.getByText('No recent searches')).toBeVisible();
  await expect(recentSearch).toBeHidden();
});

test('an alias that is still being composed finds its brand', async ({ factory, openApp }) => {
  await factory.createBrand('Hanul Athletic', { aliases: ['하늘'] });
  const page = await openApp(await factory.createMember(), '/search');

  await page.getByRole('searchbox').fill('한');
  await page.getByRole('tab', { name: 'Brands' }).click();

  await expect(page.getByRole('button', { name: 'Follow Hanul Athletic' })).toBeVisible();
});

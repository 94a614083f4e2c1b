import { uploadArtwork } from '../dev/stack/users';
import { clickButton, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new member’s Following is empty and leads to Discover', async ({
  factory,
  openApp,
}) => {
  await factory.createPublishedCollab(await factory.createBrand('Hanul Athletic'));
  const page = await openApp(await factory.createMember());

  await page.getByRole('tab', { name: 'Following' }).click();

  await expect(page.getByText('Follow brands to see drops here')).toBeVisible();
  await page.getByRole('button', { name: 'Discover' }).click();
  await expect(page.getByRole('button', { name: 'Follow Hanul Athletic' })).toBeVisible();
});

test('the Follow button keeps its width when it is toggled', async ({ factory, openApp }) => {
  await factory.createBrand('Hanul Athletic');
  const page = await openApp(await factory.createMember(), '/discover');
  const button = page.getByRole('button', { name: /^Follow(ing)? Hanul/, includeHidden: true });
  const initialWidth = await button.evaluate((element) => element.clientWidth);

  await button.click();

  await expect(button).toHaveAttribute('aria-label', 'Following Hanul Athletic');
  await expect(button).toHaveJSProperty('clientWidth', initialWidth);
});

test('acceptance check 10: offline, Home shows cached collabs and Like is disabled', async ({
  factory,
  openApp,
  stack,
}) => {
  await factory.createPublishedCollab(await factory.createBrand('Hanul Athletic'));
  const page = await openApp(await factory.createMember());
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Patchwork Runner'));

  // An installed app starts without a network, so only the API is unreachable.
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Patchwork Runner')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Like Patchwork Runner' })).toBeDisabled();
});

test('a like stays on its own card through 40 recycled rows', async ({ factory, openApp }) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const imageUrls = [await uploadArtwork(brand.manager, 'collabs/patchwork-runner-1.webp')];
  for (let rowNumber = 41; rowNumber >= 1; rowNumber--) {
    await factory.createPublishedCollab(brand, { title: `Runner ${rowNumber}`, imageUrls });
  }
  const page = await openApp(await factory.createMember());

  await clickButton(page, 'Like Runner 1');
  for (let rowNumber = 2; rowNumber <= 41; rowNumber++) {
    await getButton(page, `Like Runner ${rowNumber}`).evaluate((button) => button.scrollIntoView());
  }

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Unlike Runner 1')).toBeInViewport();
});

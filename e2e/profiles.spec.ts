import { followTarget } from '@/api/generated/sdk.gen';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('a member follows a suggested member from their profile and finds them on My page', async ({
  factory,
  openApp,
}) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const [member, mina] = [await factory.createMember(), await factory.createMember('mina')];
  for (const { client } of [member, mina]) {
    await followTarget({ client, path: { type: 'brand', id: brand.id } });
  }
  await factory.createPost(mina, { caption: 'Trench season' });
  const page = await openApp(member, '/discover');

  await page.getByText('Also follows Hanul Athletic').click();
  await expect(page.getByRole('link', { name: 'Trench season' })).toBeVisible();
  const followResponse = page.waitForResponse(`**/follows/user/${mina.id}`);
  await page.getByRole('button', { name: 'Follow mina' }).click();
  await expect(page.getByRole('button', { name: '1 Follower' })).toBeVisible();
  await followResponse;

  await page.goto('/me');
  await page.getByRole('button', { name: '2 Following' }).click();
  await expect(page.getByRole('button', { name: 'Following mina' })).toBeVisible();
});

test('an edited profile is shown to other members', async ({ factory, openApp }) => {
  const member = await factory.createMember('mina');
  const page = await openApp(member, '/me');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('서촌산책');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Collects runners');
  await clickButton(page, 'Save');
  await expect(page.getByText('Profile saved')).toBeVisible();

  const visitorPage = await openApp(await factory.createMember(), `/users/${member.id}`);
  await expect(visitorPage.getByText('서촌산책')).toBeVisible();
  await expect(visitorPage.getByText('Collects runners')).toBeVisible();
});

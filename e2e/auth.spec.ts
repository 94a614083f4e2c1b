import type { Page } from '@playwright/test';

import type { Stack } from '../dev/stack/stack';
import { registerMember } from '../dev/stack/users';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

async function pasteEmailedCode(page: Page, stack: Stack, email: string) {
  const code = await stack.mailCatcher.waitForCode(email);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
}

async function chooseAvatar(page: Page) {
  await page.getByRole('button', { name: 'Profile photo: Add a photo' }).click();
  await chooseFromLibrary(page, 'collabs/patchwork-runner-1.webp');
  await page.getByRole('button', { name: 'Profile photo: Change photo' }).waitFor();
}

async function completeRegistration(page: Page, nickname: string) {
  await page.getByLabel('Nickname').fill(nickname);
  await expect(page.getByText('This nickname is available.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('button', { name: 'Join Twofold' }).click();
}

async function expectSignedInAs(page: Page, nickname: string) {
  await page.getByRole('tab', { name: 'My page' }).click();
  await expect(page.getByText(nickname, { exact: true })).toBeVisible();
}

test('a new user signs up with an emailed code', async ({ stack, openApp }) => {
  const page = await openApp(null);

  await page.getByLabel('Email address').fill('Mina@Example.com');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await pasteEmailedCode(page, stack, 'mina@example.com');
  await chooseAvatar(page);
  await completeRegistration(page, '미나.seoul');

  await expectSignedInAs(page, '미나.seoul');
});

test('a new user signs up through an OpenID provider', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await completeRegistration(page, 'jun.archive');

  await expectSignedInAs(page, 'jun.archive');
});

test('a provider opens the account with the same email only after its code', async ({
  stack,
  openApp,
}) => {
  await registerMember(stack, 'kakao.user@example.com', 'sora');
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Kakao' }).click();
  await expect(page.getByText('You already have an account with this email.')).toBeVisible();
  await pasteEmailedCode(page, stack, 'kakao.user@example.com');

  await expectSignedInAs(page, 'sora');
});

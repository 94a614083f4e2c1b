import type { Page } from '@playwright/test';

import { createModerationAction } from '@/api/generated/sdk.gen';

import { clickButton, clickDialogButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function reportPost(page: Page) {
  await clickButton(page, 'Post options');
  await clickButton(page, 'Report');
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await clickButton(page, 'Send report');
  await expect(page.getByText('Thanks. A moderator will review your report.')).toBeVisible();
}

test('acceptance check 11: three reports hide a post and put it in the queue', async ({
  factory,
  openApp,
}) => {
  test.slow();
  await factory.createPost(await factory.createMember('yuna.k'));
  const spammer = await factory.createMember('daily.deal');
  const { id } = await factory.createPost(spammer, { caption: 'Everything 70% off' });
  const page = await openApp(await factory.createStaff('moderator'), '/style');
  await expect(page.getByText('daily.deal')).toBeVisible();

  for (const nickname of ['sora', 'hyun', 'mingle']) {
    await reportPost(await openApp(await factory.createMember(nickname), `/posts/${id}`));
  }

  const memberPage = await openApp(await factory.createMember(), '/style');
  await expect(memberPage.getByText('yuna.k')).toBeVisible();
  await expect(memberPage.getByText('daily.deal')).toBeHidden();
  await page.getByRole('tab', { name: 'Studio' }).click();
  await expect(
    page.getByRole('button', { name: /^Everything 70% off.*Spam.*3 reports.*Auto-hidden/ }),
  ).toBeVisible();
});

test('a suspended member appeals and is reinstated', async ({ factory, openApp }) => {
  const member = await factory.createMember('jun.archive');
  const moderator = await factory.createStaff('moderator');
  const memberPage = await openApp(member);
  await expect(memberPage.getByRole('tab', { name: 'Market' })).toBeVisible();

  await createModerationAction({
    client: moderator.client,
    body: {
      targetType: 'user',
      targetId: member.id,
      action: 'suspend',
      reason: 'Selling replicas',
    },
  });
  await expect(memberPage.getByText('Selling replicas', { exact: true })).toBeVisible();
  await clickButton(memberPage, 'Appeal this decision');
  await memberPage.getByRole('textbox').fill('I have the receipts.');
  await clickButton(memberPage, 'Send appeal');
  await expect(memberPage.getByText('Your appeal is being reviewed.')).toBeVisible();

  const page = await openApp(moderator, '/studio/moderation');
  await page.getByRole('tab', { name: 'Appeals 1' }).click();
  await page.getByRole('button', { name: /^jun\.archive/ }).click();
  await expect(page.getByText('I have the receipts.')).toBeVisible();
  await clickButton(page, 'Reinstate');
  await page.getByRole('textbox').fill('The receipts are genuine.');
  await clickDialogButton(page, 'Reinstate');
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();

  await memberPage.reload();
  await expect(memberPage.getByRole('tab', { name: 'Market' })).toBeVisible();
});

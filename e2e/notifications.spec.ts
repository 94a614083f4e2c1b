import { expect, test } from './support/fixtures';

const BODY = 'Hanul Athletic × Guest Studio just announced Patchwork Runner';

test('acceptance check 2: a follower gets a push and a list entry when the brand publishes', async ({
  factory,
  openApp,
}) => {
  const brand = await factory.createBrand('Hanul Athletic');
  const page = await openApp(await factory.createMember(), `/brands/${brand.id}`);
  await page.getByRole('button', { name: /^Follow\b/ }).click();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await factory.createPublishedCollab(brand);

  await expect(page.getByTestId('push-banner')).toContainText(BODY, { timeout: 60_000 });
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: `Unread: ${BODY}` }).click();
  await expect(page.getByText('Hand-pieced side panels on a cream runner.')).toBeVisible();
});

test('a notification setting is shared by the member’s devices', async ({ factory, openApp }) => {
  const member = await factory.createMember();
  const phone = await openApp(member, '/settings/notifications');
  const response = phone.waitForResponse('**/notification-preferences/new_collab');

  await phone.getByRole('switch', { name: 'New collabs' }).click();
  await response;

  const tablet = await openApp(member, '/settings/notifications');
  await expect(tablet.getByRole('switch', { name: 'Releases' })).toBeChecked();
  await expect(tablet.getByRole('switch', { name: 'New collabs' })).not.toBeChecked();
});

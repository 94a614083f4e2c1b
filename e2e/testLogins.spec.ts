import { startCodeRelay } from '../dev/runner/codeRelay';
import { withCleanup } from '../dev/stack/command';
import { loopbackHosts } from '../dev/stack/stack';
import { grantRole, registerMember } from '../dev/stack/users';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{ codeRelayUrl: string }>({
  codeRelayUrl: ({ stack, webPreview }, use) =>
    withCleanup(async (cleanup) =>
      use(await startCodeRelay(cleanup, stack.mailCatcher, loopbackHosts, [webPreview.url])),
    ),
});

test('a test login signs in to its account', async ({ stack, openApp, codeRelayUrl }) => {
  const editor = await registerMember(stack, 'editor@twofold.test', 'seoyeon');
  await grantRole(stack, editor, 'editor');
  const page = await openApp(null, '/', { codeRelayUrl });

  await page.getByRole('button', { name: 'Test logins' }).click();
  await page.getByRole('button', { name: 'Editor' }).click();
  await page.getByRole('tab', { name: 'My page' }).click();

  await expect(page.getByText('seoyeon')).toBeVisible();
});

test('the relay withholds the code of any other account', async ({
  stack,
  request,
  codeRelayUrl,
}) => {
  await request.post(`${stack.apiUrl}/auth/code`, { data: { email: 'sora@twofold.test' } });

  const response = await request.get(`${codeRelayUrl}/sora`);

  expect(response.status()).toBe(404);
});

import { runSeed } from '../dev/seed/seed';
import { signIn } from '../dev/stack/users';
import { expect, test } from './support/fixtures';

test('the seeded member sees the newest collab on Home', async ({ stack, openApp }) => {
  test.slow();
  await runSeed(stack);

  const page = await openApp(await signIn(stack, 'member@twofold.test'));

  await expect(page.getByText('Patchwork Runner').first()).toBeVisible();
});

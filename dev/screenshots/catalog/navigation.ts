import type { Screen } from '../screen';

export const screens: Screen[] = [
  { name: 'not-found', path: '/no/such/page' },
  { name: 'no-permission', path: '/studio/roles' },
  {
    name: 'recovery',
    path: '/events',
    allowsPageErrors: true,
    async steps({ page, strings, stack }) {
      // React cannot render an object as a title, so the row throws.
      await page.route(`${stack.apiUrl}/me/trades*`, async (route) =>
        route.fulfill({
          response: await route.fetch(),
          json: { items: [{ title: {} }], nextCursor: null },
        }),
      );
      await page.goto('/trades');
      await page.getByText(strings.shell.recovery.message).waitFor();
    },
  },
];

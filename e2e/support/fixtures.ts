import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import {
  createPhonePage,
  getLaunchOptions,
  startWebPreview,
  type WebPreview,
} from '../../dev/stack/browser';
import { withCleanup } from '../../dev/stack/command';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { Factory } from '../../dev/stack/factory';
import { migrateDatabase } from '../../dev/stack/migrations';
import { type Stack, startStack } from '../../dev/stack/stack';
import { signIn, type User } from '../../dev/stack/users';

interface AppOptions extends BrowserContextOptions {
  codeRelayUrl?: string;
}

interface TestFixtures {
  /** This test's own empty database, server and mail catcher. */
  stack: Stack;
  factory: Factory;
  /** Opens `path` on a new device, signed in as `user`, or signed out if `user` is null. */
  openApp: (user: User | null, path?: string, options?: AppOptions) => Promise<Page>;
}

interface WorkerFixtures {
  webPreview: WebPreview;
  /** A migrated database, which is faster to copy than the migrations are to apply. */
  templateUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [({}, use) => use(getLaunchOptions()), { scope: 'worker' }],

  webPreview: [
    ({}, use) => withCleanup(async (cleanup) => use(await startWebPreview(cleanup))),
    { scope: 'worker' },
  ],

  templateUrl: [
    ({}, use) =>
      withCleanup(async (cleanup) => {
        const templateUrl = await createTemporaryDatabase(cleanup);
        await migrateDatabase(templateUrl);
        await use(templateUrl);
      }),
    { scope: 'worker' },
  ],

  stack: ({ webPreview, templateUrl }, use, testInfo) =>
    withCleanup(async (cleanup) => {
      const stack = await startStack(cleanup, {
        databaseUrl: await createTemporaryDatabase(cleanup, templateUrl),
        logPath: testInfo.outputPath('server.log'),
        environment: webPreview.serverEnvironment,
      });
      await use(stack);
    }),

  factory: ({ stack }, use) => use(new Factory(stack)),

  openApp: async ({ browser, stack, webPreview }, use) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await use(async (user, path = '/', { codeRelayUrl, ...contextOptions } = {}) => {
      const page = await createPhonePage(browser, {
        baseURL: webPreview.url,
        devSettings: { apiUrl: stack.apiUrl, codeRelayUrl },
        session: user ? (await signIn(stack, user.email)).session : undefined,
        ...contextOptions,
      });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };

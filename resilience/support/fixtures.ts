import { expect, test as baseTest } from '@playwright/test';

import { sessionSecret } from '../../bench/support/members';
import { type CleanupStack, withCleanup } from '../../dev/stack/command';
import { createTemporaryDatabase } from '../../dev/stack/database';
import { type Stack, type StackOptions, startStack } from '../../dev/stack/stack';
import { createMemberTemplate } from './members';
import { startMemoryS3 } from './memoryS3';
import { PostgresInstance } from './postgres';
import { startSeaweedFs } from './seaweedFs';

const s3Starters = { memory: startMemoryS3, seaweedfs: startSeaweedFs };

export interface WorkerOptions {
  s3Server: keyof typeof s3Starters;
}

interface WorkerFixtures extends WorkerOptions {
  postgres: PostgresInstance;
  templateUrl: string;
  s3Url: string;
}

interface TestFixtures {
  cleanup: CleanupStack;
  /** Starts a server process. By default, all those of a test share one database of members. */
  startServer: (options?: StackOptions) => Promise<Stack>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  s3Server: ['memory', { scope: 'worker', option: true }],

  s3Url: [
    ({ s3Server }, use) => withCleanup(async (cleanup) => use(await s3Starters[s3Server](cleanup))),
    { scope: 'worker' },
  ],

  postgres: [
    ({}, use) =>
      withCleanup(async (cleanup) => {
        const postgres = await PostgresInstance.create(cleanup);
        // dev/stack creates its databases on the server that this variable names.
        process.env.DATABASE_URL = postgres.databaseUrl;
        await use(postgres);
      }),
    { scope: 'worker', auto: true },
  ],

  templateUrl: [async ({}, use) => use(await createMemberTemplate()), { scope: 'worker' }],

  cleanup: ({ postgres }, use) =>
    withCleanup(async (cleanup) => {
      await use(cleanup);
      // A failed test may leave the instance stopped, and the cleanup drops databases.
      await postgres.start();
    }),

  startServer: async ({ cleanup, templateUrl }, use, testInfo) => {
    const databaseUrl = await createTemporaryDatabase(cleanup, templateUrl);
    let serverCount = 0;
    await use(async (options = {}) => {
      const stack = await startStack(cleanup, {
        databaseUrl,
        logPath: testInfo.outputPath(`server${++serverCount}.log`),
        ...options,
        environment: {
          SESSION_SECRET: sessionSecret,
          SCHEDULER_ENABLED: 'false',
          RUST_LOG: 'warn',
          ...options.environment,
        },
      });
      // The pool discards an idle connection that a restart has closed, and then emits this event.
      stack.database.on('error', () => {});
      return stack;
    });
  },
});

export { expect };

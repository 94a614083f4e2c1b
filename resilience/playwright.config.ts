import { defineConfig } from '@playwright/test';

import type { WorkerOptions } from './support/fixtures';

export default defineConfig<object, WorkerOptions>({
  outputDir: '../.local/resilience',
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  projects: [
    { name: 'core', use: { s3Server: 'memory' } },
    {
      name: 'seaweedfs',
      use: { s3Server: 'seaweedfs' },
      testMatch: ['mediaStore.spec.ts', 'processes.spec.ts', 'reportedPhotos.spec.ts'],
    },
  ],
});

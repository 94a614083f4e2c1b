import { utimesSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { runCommand, SetupError } from '../dev/stack/command';
import { createTemporaryDatabase } from '../dev/stack/database';
import { createTemporaryDirectory, haveSameFiles } from '../dev/stack/files';
import { migrateDatabase } from '../dev/stack/migrations';
import { serverDirectory } from '../dev/stack/paths';
import { buildServer } from '../dev/stack/serverBuild';

// One Clippy run against a migrated database both lints the server and writes its query metadata,
// which saves the second compilation of `cargo sqlx prepare --check`.
runCommand(async (cleanup) => {
  const databaseUrl = await createTemporaryDatabase(cleanup);
  const metadataDirectory = createTemporaryDirectory(cleanup);
  await buildServer();
  await migrateDatabase(databaseUrl);

  // A cached run expands no macro. Touching clippy.toml invalidates Clippy's cache alone.
  utimesSync(path.join(serverDirectory, 'clippy.toml'), new Date(), new Date());
  const clippy = await execa(
    'cargo',
    ['clippy', '--locked', '--all-targets', '--', '--deny', 'warnings'],
    {
      cwd: serverDirectory,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SQLX_OFFLINE: 'false',
        SQLX_OFFLINE_DIR: metadataDirectory,
      },
      stdio: 'inherit',
      reject: false,
    },
  );
  if (clippy.failed) throw new SetupError('Clippy failed. Fix the errors above.');
  if (!haveSameFiles(metadataDirectory, path.join(serverDirectory, '.sqlx'))) {
    throw new SetupError(
      'server/.sqlx is outdated. Run `cargo sqlx prepare -- --all-targets` in server/.',
    );
  }
  console.log('Clippy passed, and server/.sqlx is current.');
});

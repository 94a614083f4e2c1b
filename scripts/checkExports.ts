import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand, SetupError } from '../dev/stack/command';
import { runExpo } from '../dev/stack/expo';
import { createTemporaryDirectory } from '../dev/stack/files';
import { rootDirectory } from '../dev/stack/paths';

const platforms = ['ios', 'android'];

/** A source map lists each source by its path from the project root, with a leading slash. */
const entrySource = '/index.tsx';
const forbiddenSourcePattern =
  /^\/(bench|dev|e2e|resilience|scripts|test)\/|^\/(app|src)\/.*\.test\.tsx?$/;

function checkBundle(outputDirectory: string, platform: string): void {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(entrySource)) {
    throw new SetupError(`The ${platform} source map does not list ${entrySource}.`);
  }
  const forbiddenSources = sources.filter((source) => forbiddenSourcePattern.test(source));
  if (forbiddenSources.length > 0) {
    throw new SetupError(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}. Remove the import.`,
    );
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode, with nothing from dev/ or test/.`);
}

runCommand(async (cleanup) => {
  const outputDirectory = createTemporaryDirectory(cleanup);
  const platformArguments = platforms.map((platform) => `--platform=${platform}`);
  await runExpo(
    cleanup,
    rootDirectory,
    ['export', ...platformArguments, '--source-maps', `--output-dir=${outputDirectory}`],
    { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );
  for (const platform of platforms) checkBundle(outputDirectory, platform);
});

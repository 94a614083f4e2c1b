import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sirv from 'sirv';

import type { CleanupStack } from './command';
import { runExpo } from './expo';
import { hashFiles, listFiles } from './files';
import { loopbackHost, startHttpServer } from './httpServer';
import { devDirectory, localDirectory } from './paths';

const exportDirectory = path.join(localDirectory, 'web');
const fingerprintPath = path.join(exportDirectory, 'fingerprint');
const unbundledDevEntries = ['.expo', 'node_modules', 'runner', 'screenshots', 'seed', 'stack'];

function hashAppSources(): string {
  const devPaths = readdirSync(devDirectory)
    .filter((name) => !unbundledDevEntries.includes(name))
    .map((name) => path.join(devDirectory, name));
  const configPaths = ['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'];
  const filePaths = ['app', 'assets', 'src', ...devPaths, ...configPaths].flatMap(listFiles);
  return hashFiles(filePaths.filter((filePath) => !filePath.includes('.test.')));
}

/** Exports the dev entry point for the web, unless its sources are unchanged since the last export. */
export async function exportWebApp(cleanup: CleanupStack): Promise<void> {
  const fingerprint = hashAppSources();
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, 'utf8') === fingerprint) return;
  await runExpo(cleanup, devDirectory, [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${exportDirectory}`,
  ]);
  writeFileSync(fingerprintPath, fingerprint);
}

/** Serves the web export on loopback and returns its URL. */
export async function serveWebApp(cleanup: CleanupStack): Promise<string> {
  const port = await startHttpServer(cleanup, sirv(exportDirectory, { single: true }));
  return `http://${loopbackHost}:${port}`;
}

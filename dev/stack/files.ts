import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { CleanupStack } from './command';
import { rootDirectory } from './paths';

export function removeDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true });
}

export function createTemporaryDirectory(cleanup: CleanupStack): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'twofold-'));
  cleanup.defer(() => removeDirectory(directory));
  return directory;
}

/** Returns the sorted absolute paths of the files at or under `sourcePath`. */
export function listFiles(sourcePath: string): string[] {
  const absolutePath = path.resolve(rootDirectory, sourcePath);
  if (statSync(absolutePath).isFile()) return [absolutePath];
  return readdirSync(absolutePath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Hashes the paths and contents of `filePaths`. */
export function hashFiles(filePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Compares the relative paths and the contents of the files in two directories. */
export function haveSameFiles(firstDirectory: string, secondDirectory: string): boolean {
  const readFiles = (directory: string): unknown[] =>
    listFiles(directory).map((filePath) => [
      path.relative(directory, filePath),
      readFileSync(filePath),
    ]);
  return isDeepStrictEqual(readFiles(firstDirectory), readFiles(secondDirectory));
}

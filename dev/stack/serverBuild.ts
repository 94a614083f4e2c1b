import path from 'node:path';

import { execa } from 'execa';

import { SetupError } from './command';
import { serverDirectory } from './paths';
import { requireProgram } from './programs';

export type BuildProfile = 'debug' | 'release';

export async function buildServer(profile: BuildProfile = 'debug'): Promise<void> {
  requireProgram('cargo', 'Install Rust from https://rustup.rs.');
  // --examples enables the features of dev-dependencies, so `cargo test` shares this build.
  const profileArgument = profile === 'release' ? '--release' : '--examples';
  const build = await execa('cargo', ['build', '--bin', 'twofold-server', profileArgument], {
    cwd: serverDirectory,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  if (build.failed) {
    throw new SetupError('The server did not compile. Fix the errors above.');
  }
}

export function getExecutablePath(profile: BuildProfile = 'debug'): string {
  const targetDirectory = path.resolve(serverDirectory, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, profile, 'twofold-server');
}

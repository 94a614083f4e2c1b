import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { execa } from 'execa';

import { startOpenIdProvider } from '../../dev/openIdProvider';
import { type CleanupStack, runCommand, SetupError, withCleanup } from '../../dev/stack/command';
import { selectValues } from '../../dev/stack/commandLine';
import { createTemporaryDirectory } from '../../dev/stack/files';
import { requireProgram } from '../../dev/stack/programs';
import { prepareSeedTemplate, startSeededStack } from '../../dev/stack/seedTemplate';
import { buildServer } from '../../dev/stack/serverBuild';
import type { Stack } from '../../dev/stack/stack';
import { grantRole, signIn, type User } from '../../dev/stack/users';
import { getAccountEmail } from '../../dev/testLogins/testAccounts';
import { openApiPath } from '../apiGeneration';
import { buildConfig } from './config';

/** The staff account manages a brand and has every other role. */
async function signInStaff(stack: Stack): Promise<User> {
  const user = await signIn(stack, getAccountEmail('manager'));
  for (const role of ['editor', 'moderator', 'admin'] as const) await grantRole(stack, user, role);
  return user;
}

const signInByAccount = {
  member: (stack: Stack) => signIn(stack, getAccountEmail('member')),
  staff: signInStaff,
};

/** Returns whether every check passed. */
async function runSchemathesis(
  cleanup: CleanupStack,
  stack: Stack,
  user: User,
  extraArguments: string[],
): Promise<boolean> {
  const directory = createTemporaryDirectory(cleanup);
  writeFileSync(path.join(directory, 'schemathesis.toml'), await buildConfig(stack, user));
  const { failed } = await execa('schemathesis', ['run', openApiPath, ...extraArguments], {
    cwd: directory,
    stdio: 'inherit',
    reject: false,
  });
  const errorLines =
    stack.server.readLog().match(/^.*"level":"ERROR".*"target":"twofold.*$/gm) ?? [];
  for (const line of errorLines) console.error(line);
  return !failed && errorLines.length === 0;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { account: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  const accounts = selectValues(['member', 'staff'], values.account);
  requireProgram('schemathesis', 'Install it as docs/resilience.md describes.');
  await buildServer();
  const template = await prepareSeedTemplate();

  const failedAccounts: string[] = [];
  for (const account of accounts) {
    const hasPassed = await withCleanup(async (cleanup) => {
      const openIdProvider = await startOpenIdProvider(cleanup);
      const stack = await startSeededStack(cleanup, template, openIdProvider.serverEnvironment);
      return runSchemathesis(cleanup, stack, await signInByAccount[account](stack), positionals);
    });
    if (!hasPassed) failedAccounts.push(account);
  }
  if (failedAccounts.length > 0) {
    throw new SetupError(`The run failed as ${failedAccounts.join(' and ')}: see above.`);
  }
});

import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { runCommand } from '../dev/stack/command';
import { serverDirectory } from '../dev/stack/paths';
import { buildServer } from '../dev/stack/serverBuild';

runCommand(async () => {
  const { stdout } = await execa(await buildServer(), ['export-openapi']);
  await writeFile(path.join(serverDirectory, 'openapi.json'), `${stdout}\n`);
});

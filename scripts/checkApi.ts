import { readFileSync } from 'node:fs';

import { runCommand, SetupError } from '../dev/stack/command';
import { createTemporaryDirectory, haveSameFiles } from '../dev/stack/files';
import {
  clientDirectory,
  exportOpenApiDocument,
  generateClient,
  openApiPath,
} from './apiGeneration';

runCommand(async (cleanup) => {
  if ((await exportOpenApiDocument()) !== readFileSync(openApiPath, 'utf8')) {
    throw new SetupError('server/openapi.json is outdated. Run `npm run generate`.');
  }
  const expectedDirectory = createTemporaryDirectory(cleanup);
  await generateClient(expectedDirectory);
  if (!haveSameFiles(expectedDirectory, clientDirectory)) {
    throw new SetupError('src/api/generated is outdated. Run `npm run generate`.');
  }
  console.log('server/openapi.json and src/api/generated are current.');
});

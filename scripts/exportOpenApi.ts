import { writeFile } from 'node:fs/promises';

import { runCommand } from '../dev/stack/command';
import { exportOpenApiDocument, openApiPath } from './apiGeneration';

runCommand(async () => writeFile(openApiPath, await exportOpenApiDocument()));

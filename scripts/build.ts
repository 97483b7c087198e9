import { join } from 'node:path';

import { buildFunctions } from './build-functions';
import { exportWebsite } from './export-website';
import { ROOT_DIRECTORY } from './root-directory';

async function buildRelease(): Promise<void> {
  await buildFunctions(join(ROOT_DIRECTORY, 'dist/functions'));
  await exportWebsite('.', join(ROOT_DIRECTORY, 'dist/web'));
}

void buildRelease();

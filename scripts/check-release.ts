// Builds every production target, and fails when one holds code from dev/ or test/.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildFunctions } from './build-functions';
import { runExpoCli } from './expo-cli';
import { exportWebsite } from './export-website';
import { ROOT_DIRECTORY } from './root-directory';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dist/check');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|^\/?(?!.*node_modules).*\.test\.tsx?$/;
/** Every target holds this file. Finding it proves that the paths have the expected form. */
const SHARED_SOURCE_PATTERN = /^\/?domain\/limits\.ts$/;

function listMappedSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(directory, path), 'utf8')).sources as string[]);
}

function assertProductionSources(target: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((path) => SHARED_SOURCE_PATTERN.test(path))) {
    throw new Error(`No source of the ${target} build matches ${SHARED_SOURCE_PATTERN}`);
  }
  const offendingPaths = sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path));
  if (offendingPaths.length > 0) {
    throw new Error(`The ${target} build holds development code: ${offendingPaths.join(', ')}`);
  }
  console.log(`${target}: ${sourcePaths.length} sources, none from dev/ or test/`);
}

async function checkRelease(): Promise<void> {
  assertProductionSources('functions', await buildFunctions(join(OUTPUT_DIRECTORY, 'functions')));

  const websiteDirectory = join(OUTPUT_DIRECTORY, 'web');
  await exportWebsite('.', websiteDirectory, ['--source-maps']);
  assertProductionSources('web', listMappedSources(websiteDirectory));

  for (const platform of ['ios', 'android']) {
    const directory = join(OUTPUT_DIRECTORY, platform);
    // The Hermes compiler has no build for Linux on Arm.
    await runExpoCli([
      'export',
      '--platform',
      platform,
      '--output-dir',
      directory,
      '--no-bytecode',
      '--source-maps',
    ]);
    assertProductionSources(platform, listMappedSources(directory));
  }
}

void checkRelease();

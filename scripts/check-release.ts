// Builds every production target, and fails when one holds code from dev/ or test/.
// Arguments select targets, as in `tsx scripts/check-release.ts ios android`.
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

async function buildWebsite(directory: string): Promise<string[]> {
  await exportWebsite('.', directory, ['--source-maps']);
  return listMappedSources(directory);
}

async function buildPhoneBundle(platform: string, directory: string): Promise<string[]> {
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--output-dir', directory, '--no-bytecode', '--source-maps'];
  await runExpoCli(['export', '--platform', platform, ...options]);
  return listMappedSources(directory);
}

/** Each resolves to the paths of the sources that it bundled. */
const BUILDERS: Record<string, (directory: string) => Promise<string[]>> = {
  functions: buildFunctions,
  web: buildWebsite,
  ios: (directory) => buildPhoneBundle('ios', directory),
  android: (directory) => buildPhoneBundle('android', directory),
};

async function checkRelease(selectedTargets: string[]): Promise<void> {
  const allTargets = Object.keys(BUILDERS);
  for (const target of selectedTargets.length > 0 ? selectedTargets : allTargets) {
    if (!allTargets.includes(target)) {
      throw new Error(`Unknown target "${target}". Expected one of: ${allTargets.join(', ')}`);
    }
    assertProductionSources(target, await BUILDERS[target](join(OUTPUT_DIRECTORY, target)));
  }
}

void checkRelease(process.argv.slice(2));

import { copyFileSync, mkdirSync, rmSync, unwatchFile, watchFile, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as esbuild from 'esbuild';

import { dependencies } from '@/functions/package.json';
import { ROOT_DIRECTORY } from '@/scripts/root-directory';

import { type ServiceName, getServicePort } from '../addresses';
import type { BackendOptions } from './backend';

const EMULATOR_SERVICES: ServiceName[] = [
  'auth',
  'firestore',
  'functions',
  'tasks',
  'eventarc',
  'hub',
  'logging',
];

export interface EmulatorProject {
  directory: string;
  dispose(): Promise<void>;
}

function createFirebaseConfig({ basePort, host }: BackendOptions): object {
  const addresses = Object.fromEntries(
    EMULATOR_SERVICES.map((service) => [
      service,
      { host, port: getServicePort(basePort, service) },
    ]),
  );
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...addresses,
      firestore: {
        ...addresses.firestore,
        websocketPort: getServicePort(basePort, 'firestoreWebsocket'),
      },
      ui: { enabled: false },
      // Each server test file uses a Firestore project of its own.
      singleProjectMode: false,
    },
  };
}

/** Writes the Firebase project that the emulators run, and keeps it in step with the source. */
export async function createEmulatorProject(options: BackendOptions): Promise<EmulatorProject> {
  // The emulator does not reload files under a dot directory, and needs our node_modules above it.
  const directory = join(ROOT_DIRECTORY, 'dev/dist', String(options.basePort));
  const functionsDirectory = join(directory, 'functions');
  mkdirSync(functionsDirectory, { recursive: true });
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(createFirebaseConfig(options)));
  writeFileSync(
    join(functionsDirectory, 'package.json'),
    JSON.stringify({ main: 'index.js', engines: { node: '22' }, dependencies }),
  );

  const rulesPath = join(ROOT_DIRECTORY, 'firestore.rules');
  const copyRules = (): void => copyFileSync(rulesPath, join(directory, 'firestore.rules'));
  copyRules();
  watchFile(rulesPath, { persistent: false }, copyRules);

  const bundler = await esbuild.context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: {
      index: 'dev/server/functions-entry.ts',
      'render-worker': 'functions/src/rendering/worker.ts',
    },
    outdir: functionsDirectory,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await bundler.rebuild();
  if (options.shouldWatch) await bundler.watch();

  return {
    directory,
    async dispose() {
      unwatchFile(rulesPath, copyRules);
      await bundler.dispose();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

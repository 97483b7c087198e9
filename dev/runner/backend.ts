import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';

import { LOOPBACK_HOST, getServicePort, getServiceUrl } from '../addresses';
import { startStandInServer } from '../stand-ins/stand-in-server';
import { startEmulators } from './emulators';
import { assertPortsFree, findFreeBasePort } from './ports';
import { assertPrerequisites } from './prerequisites';

export interface BackendOptions {
  basePort: number;
  /** The address to listen on. */
  host: string;
  dataDirectory: string;
  /** Exports the emulators' data to `dataDirectory` on exit. */
  shouldKeepData: boolean;
  /** Reloads the functions when their source changes. */
  shouldWatch: boolean;
}

export interface Backend {
  basePort: number;
  stop(): Promise<void>;
}

function listAppOrigins(basePort: number): string[] {
  const ownAddresses = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...ownAddresses].map((host) => getServiceUrl(basePort, 'app', host));
}

/** Starts the emulators and stand-ins, and points this process and its children at them. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { basePort, host, dataDirectory } = options;
  assertPrerequisites();
  await assertPortsFree(basePort, host);
  mkdirSync(dataDirectory, { recursive: true });
  Object.assign(process.env, {
    // Without it, Google's libraries probe the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getServicePort(basePort, 'auth')}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getServicePort(basePort, 'firestore')}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${getServicePort(basePort, 'tasks')}`,
    ALLOWED_ORIGINS: listAppOrigins(basePort).join(),
    HOOPOE_BASE_PORT: String(basePort),
    HOOPOE_DATA_DIRECTORY: dataDirectory,
  });

  const stopEmulators = await startEmulators(options);
  const stopStandIns = await startStandInServer(options);
  return {
    basePort,
    async stop() {
      stopStandIns();
      await stopEmulators();
    },
  };
}

/** Starts a backend on free loopback ports, with data that is deleted when it stops. */
export async function startTemporaryBackend(): Promise<Backend> {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'hoopoe-data-'));
  const backend = await startBackend({
    basePort: await findFreeBasePort(),
    host: LOOPBACK_HOST,
    dataDirectory,
    shouldKeepData: false,
    shouldWatch: false,
  });
  return {
    basePort: backend.basePort,
    async stop() {
      await backend.stop();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}

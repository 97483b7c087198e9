import { once } from 'node:events';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { spawnExpoCli } from '@/scripts/expo-cli';
import { ROOT_DIRECTORY } from '@/scripts/root-directory';

import { DEFAULT_BASE_PORT, LOOPBACK_HOST, getFunctionUrl, getServiceUrl } from '../addresses';
import { startBackend } from './backend';
import { seedSampleAccount } from './sample-account';

function printAddresses(basePort: number): void {
  console.log(`
  Hoopoe               ${getServiceUrl(basePort, 'app', 'localhost')}
  The far fax machine  ${getServiceUrl(basePort, 'standIns', 'localhost')}
  API                  ${getFunctionUrl(basePort, 'api', 'localhost')}

  Ctrl-C stops everything. Data is kept in dev/.data; delete that directory to start afresh.
`);
}

async function runDevStack(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(DEFAULT_BASE_PORT) },
    },
  });
  const basePort = z.coerce.number().int().min(1024).max(65_500).safeParse(flags.port).data;
  if (!basePort)
    throw new Error(`--port must be an integer from 1024 to 65500, not "${flags.port}"`);
  // The listeners stay, so that a repeated signal cannot interrupt the export of the data.
  const stopRequested = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  if (process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY) {
    Object.assign(process.env, { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' });
  }

  console.log('Starting the Firebase emulators…');
  const backend = await startBackend({
    basePort,
    host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: join(ROOT_DIRECTORY, 'dev/.data'),
    shouldKeepData: true,
    shouldWatch: true,
  });
  try {
    // The sample account has live jobs, which a real carrier would dial.
    if (!process.env.FAX_CARRIER) await seedSampleAccount(basePort);
    printAddresses(basePort);
    const expo = spawnExpoCli([
      'start',
      'dev',
      flags.lan ? '--lan' : '--localhost',
      '--port',
      String(basePort),
    ]);
    await Promise.race([stopRequested, once(expo, 'exit')]);
    expo.kill();
    process.exitCode = expo.exitCode ?? 0;
  } finally {
    console.log('Saving data and stopping…');
    await backend.stop();
  }
}

runDevStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import { createCarrier } from '@/carriers/create-carrier';
import type { ServerContext } from '@/functions/src/platform/server-context';
import { readServerSettings } from '@/functions/src/platform/settings';

import { PROJECT_ID, getFunctionUrl, getServiceUrl } from '../addresses';
import { createAdjustableClock } from './adjustable-clock';
import { createDiskFileStore } from './disk-file-store';
import { createRemoteFakeCarrier, createRemoteWakeUpQueue } from './stand-in-clients';

/** Builds the server's context from stand-ins. Reads the variables that `startBackend` sets. */
export function createDevContext(renderer: ServerContext['renderer']): ServerContext {
  const basePort = Number(process.env.HOOPOE_BASE_PORT);
  const dataDirectory = String(process.env.HOOPOE_DATA_DIRECTORY);
  const standInsUrl = getServiceUrl(basePort, 'standIns');
  const firebaseApp = initializeApp({ projectId: PROJECT_ID });
  const clock = createAdjustableClock(dataDirectory);
  return {
    firestore: getFirestore(firebaseApp),
    auth: getAuth(firebaseApp),
    fileStore: createDiskFileStore(join(dataDirectory, 'files')),
    wakeUpQueue: createRemoteWakeUpQueue(standInsUrl),
    carrier: process.env.FAX_CARRIER
      ? createCarrier(process.env)
      : createRemoteFakeCarrier(standInsUrl, clock),
    renderer,
    clock,
    logger,
    settings: readServerSettings({
      CARRIER_FUNCTION_URL: getFunctionUrl(basePort, 'carrier'),
      ...process.env,
    }),
  };
}

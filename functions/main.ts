import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';

import { CARRIER_SECRET_NAMES, createCarrier } from '@/carriers/create-carrier';

import { createFunctions } from './src/create-functions';
import { createCloudStorageFileStore } from './src/platform/cloud-storage-file-store';
import { createCloudTasksQueue } from './src/platform/cloud-tasks-queue';
import type { ServerContext } from './src/platform/server-context';
import { readServerSettings } from './src/platform/settings';
import { createRenderer } from './src/rendering/renderer';

const region = defineString('DEPLOY_REGION', {
  description: 'The region of the functions and their task queue, such as europe-west3',
});
const secrets = CARRIER_SECRET_NAMES.map((name) => defineSecret(name));

function createContext(): ServerContext {
  const settings = readServerSettings(process.env);
  const carrier = createCarrier(process.env);
  const app = initializeApp();
  const { storageBucket } = app.options;
  if (!storageBucket) {
    throw new Error('FIREBASE_CONFIG has no storageBucket: create the default Storage bucket');
  }
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    fileStore: createCloudStorageFileStore(storageBucket),
    renderer: createRenderer({ workerPath: join(__dirname, 'render-worker.js') }),
    wakeUpQueue: createCloudTasksQueue(getFunctions(app), region.value()),
    carrier,
    clock: { now: Date.now },
    logger,
    settings,
  };
}

// Cloud Run sets K_SERVICE. There an invalid setting stops start-up, so the deploy fails and the
// previous revision keeps serving. The Firebase CLI loads this file without any settings.
const startupContext = process.env.K_SERVICE ? createContext() : null;

export const { api, carrier, wakeUp, sweep } = createFunctions(
  () => startupContext ?? createContext(),
  { region, secrets },
);

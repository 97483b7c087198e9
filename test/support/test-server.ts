import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDiskFileStore } from '@/dev/server/disk-file-store';
import { createCarrierApp } from '@/functions/src/carrier/carrier-app';
import { handleWakeUp } from '@/functions/src/delivery/wake-up';
import { createApiApp } from '@/functions/src/http/api-app';
import type { LogFields, ServerContext } from '@/functions/src/platform/server-context';
import { readServerSettings } from '@/functions/src/platform/settings';
import type { WakeUp } from '@/functions/src/platform/wake-up-queue';
import { runSweep } from '@/functions/src/sweep';

import { FakeCarrier, type FakeCarrierOptions } from '../carrier/fake-carrier';
import { type GoogleIdentity, signInApiUser } from './api-user';
import { ManualClock } from './manual-clock';
import { createTestRenderer } from './source-renderer';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Serves the real handlers on a loopback port, with an empty Firestore project of their own. */
export async function startTestServer(
  environment: Record<string, string> = {},
  carrierOptions: Omit<FakeCarrierOptions, 'clock'> = {},
) {
  const { FIREBASE_AUTH_EMULATOR_HOST: authEmulatorHost, FIRESTORE_EMULATOR_HOST } = process.env;
  if (!authEmulatorHost || !FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set');
  }
  process.env.METADATA_SERVER_DETECTION = 'none';

  // The Auth emulator signs users in to its default project only.
  const authApp = initializeApp({ projectId: 'demo-hoopoe' }, randomUUID());
  const dataApp = initializeApp({ projectId: `demo-${randomUUID().slice(0, 18)}` }, randomUUID());
  const fileDirectory = await mkdtemp(join(tmpdir(), 'hoopoe-files-'));
  const httpApp = express();
  const httpServer = httpApp.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const origin = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const apiUrl = `${origin}/api`;

  const clock = new ManualClock();
  const carrier = new FakeCarrier({ clock, ...carrierOptions });
  const pendingWakeUps: { wakeUp: WakeUp; dueAt: number }[] = [];
  const logRecords: { level: string; message: string; fields?: LogFields }[] = [];
  const createLogMethod = (level: string) => (message: string, fields?: LogFields) => {
    logRecords.push({ level, message, fields });
  };

  const context: ServerContext = {
    firestore: getFirestore(dataApp),
    auth: getAuth(authApp),
    fileStore: createDiskFileStore(fileDirectory),
    // Starting a worker costs more than most test files spend on rendering.
    renderer: createTestRenderer({ workersPerFile: 1 }),
    wakeUpQueue: {
      async enqueueWakeUp(wakeUp, dueAt) {
        pendingWakeUps.push({ wakeUp, dueAt });
      },
    },
    carrier,
    clock,
    logger: {
      info: createLogMethod('info'),
      warn: createLogMethod('warn'),
      error: createLogMethod('error'),
    },
    settings: readServerSettings({ CARRIER_FUNCTION_URL: `${origin}/carrier`, ...environment }),
  };
  httpApp.use('/api', createApiApp(context));
  httpApp.use('/carrier', createCarrierApp(context));

  /** Moves the clock to each wake-up due by `endTime`, and handles those due together at once. */
  async function runWakeUpsUntil(endTime: number) {
    while (pendingWakeUps.some(({ dueAt }) => dueAt <= endTime)) {
      pendingWakeUps.sort((first, second) => first.dueAt - second.dueAt);
      clock.advanceBy(Math.max(pendingWakeUps[0].dueAt - clock.now(), 0));
      const dueCount = pendingWakeUps.filter(({ dueAt }) => dueAt <= clock.now()).length;
      const dueWakeUps = pendingWakeUps.splice(0, dueCount);
      await Promise.all(dueWakeUps.map(({ wakeUp }) => handleWakeUp(context, wakeUp)));
    }
  }

  const signInUser = (identity?: GoogleIdentity) =>
    signInApiUser({ apiUrl, authEmulatorHost }, identity);

  return {
    context,
    apiUrl,
    fileDirectory,
    carrier,
    clock,
    pendingWakeUps,
    logRecords,
    signInUser,
    /** Signs a new user in and creates the account. */
    async createUser(identity?: GoogleIdentity) {
      const user = await signInUser(identity);
      const { account } = await user.call('createAccount', {});
      return { ...user, account };
    },
    /** Moves the clock forward, handling each wake-up on time. Posts no callback. */
    async advanceTime(durationMs: number) {
      const endTime = clock.now() + durationMs;
      await runWakeUpsUntil(endTime);
      clock.advanceBy(endTime - clock.now());
    },
    /** Moves the clock forward until no wake-up is pending, so that every job is final. */
    runUntilIdle: () => runWakeUpsUntil(Infinity),
    runSweep: () => runSweep(context),
    postCallbacks: () => carrier.postCallbacks(context.settings.carrierFunctionUrl),
    async close() {
      httpServer.closeAllConnections();
      httpServer.close();
      await Promise.all([context.renderer.close(), deleteApp(authApp), deleteApp(dataApp)]);
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}

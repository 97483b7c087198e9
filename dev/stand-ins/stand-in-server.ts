import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import express from 'express';

import { FakeCarrier } from '@/test/carrier/fake-carrier';

import { getServicePort } from '../addresses';
import type { BackendOptions } from '../runner/backend';
import { createAdjustableClock } from '../server/adjustable-clock';
import { createAccountChooserRouter } from './account-chooser';
import { createFarMachineRouter } from './far-machine';
import { createRpcRouter } from './rpc-router';
import { createScheduler } from './scheduler';

/** Serves the stand-ins that keep state in memory. Resolves to the function that stops them. */
export async function startStandInServer({
  basePort,
  host,
  dataDirectory,
}: BackendOptions): Promise<() => void> {
  const carrierStatePath = join(dataDirectory, 'carrier.json');
  const clock = createAdjustableClock(dataDirectory);
  const carrier = new FakeCarrier({ clock });
  if (existsSync(carrierStatePath))
    carrier.importState(JSON.parse(readFileSync(carrierStatePath, 'utf8')));
  const scheduler = createScheduler(basePort, clock, carrier);

  const server = express()
    .use('/oauth', createAccountChooserRouter())
    .use('/scheduler', createRpcRouter(scheduler, ['enqueueWakeUp']))
    .use(
      '/carrier',
      createRpcRouter(carrier, [
        'send',
        'getStatus',
        'releaseCall',
        'listInbound',
        'fetchInbound',
        'acknowledgeInbound',
      ]),
    )
    .use(createFarMachineRouter(carrier, clock))
    .listen(getServicePort(basePort, 'standIns'), host);
  // Closing an idle connection races with a client that is reusing it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  scheduler.start();

  return () => {
    scheduler.stop();
    server.close().closeAllConnections();
    writeFileSync(carrierStatePath, JSON.stringify(carrier.exportState()));
  };
}

import { deserialize } from 'node:v8';

import type { Carrier } from '@/functions/src/carrier/carrier';
import type { Clock } from '@/functions/src/platform/server-context';
import type { WakeUpQueue } from '@/functions/src/platform/wake-up-queue';
import { FakeCarrier } from '@/test/carrier/fake-carrier';

/** Returns a function that calls a method hosted by `dev/stand-ins/rpc-router.ts`. */
function createRemoteMethod<Result>(methodUrl: string): (...args: unknown[]) => Promise<Result> {
  return async (...args) => {
    const response = await fetch(methodUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(args),
    });
    if (!response.ok) throw new Error(`${methodUrl} returned status ${response.status}`);
    return deserialize(Buffer.from(await response.arrayBuffer()));
  };
}

/** A client of the one FakeCarrier in the dev runner's process. */
export function createRemoteFakeCarrier(standInsUrl: string, clock: Clock): Carrier {
  const baseUrl = `${standInsUrl}/carrier`;
  const statelessCarrier = new FakeCarrier({ clock });
  return {
    lineCount: statelessCarrier.lineCount,
    readCallback: (request) => statelessCarrier.readCallback(request),
    assignNumber: (poolIndex) => statelessCarrier.assignNumber(poolIndex),
    send: createRemoteMethod(`${baseUrl}/send`),
    getStatus: createRemoteMethod(`${baseUrl}/getStatus`),
    releaseCall: createRemoteMethod(`${baseUrl}/releaseCall`),
    listInbound: createRemoteMethod(`${baseUrl}/listInbound`),
    fetchInbound: createRemoteMethod(`${baseUrl}/fetchInbound`),
    acknowledgeInbound: createRemoteMethod(`${baseUrl}/acknowledgeInbound`),
  };
}

/** A client of the dev runner's timers, which stand in for Cloud Tasks. */
export function createRemoteWakeUpQueue(standInsUrl: string): WakeUpQueue {
  return { enqueueWakeUp: createRemoteMethod(`${standInsUrl}/scheduler/enqueueWakeUp`) };
}

import { setTimeout as sleep } from 'node:timers/promises';

import { createCarrier } from '@/carriers/create-carrier';
import type { Carrier } from '@/functions/src/carrier/carrier';
import { ManualClock } from '@/test/support/manual-clock';

import { startAsteriskDouble } from './asterisk-double';
import { FakeCarrier } from './fake-carrier';

const STEP_MS = 500;

export interface ContractTarget {
  name: string;
  /** Set when the carrier posts its callbacks to a fixed loopback port. */
  callbackPort?: number;
  start(carrierFunctionUrl: string): Promise<{
    carrier: Carrier;
    /** Lets the calls in progress move on by less than one phase. */
    advanceCalls(): Promise<void>;
    close?(): void;
  }>;
}

const fakeCarrierTarget: ContractTarget = {
  name: 'the fake carrier',
  async start(carrierFunctionUrl) {
    const clock = new ManualClock();
    const carrier = new FakeCarrier({ clock });
    return {
      carrier,
      async advanceCalls() {
        clock.advanceBy(STEP_MS);
        await carrier.postCallbacks(carrierFunctionUrl);
      },
    };
  },
};

const asteriskDoubleTarget: ContractTarget = {
  name: 'the Asterisk client on a double',
  start: (carrierFunctionUrl) => startAsteriskDouble(`${carrierFunctionUrl}/callback/asterisk`),
};

/** A gateway on this machine that runs far-end.conf. See docs/gateway.md. */
const asteriskGatewayTarget: ContractTarget = {
  name: 'the Asterisk client on a real gateway',
  callbackPort: 15090,
  start: async () => ({
    carrier: createCarrier({ ...process.env, FAX_CARRIER: 'asterisk' }),
    advanceCalls: () => sleep(STEP_MS),
  }),
};

export const CONTRACT_TARGETS = [
  fakeCarrierTarget,
  asteriskDoubleTarget,
  ...(process.env.ASTERISK_URL ? [asteriskGatewayTarget] : []),
];

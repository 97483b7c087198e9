import { MINUTE_MS } from '@/domain/limits';
import { e164Schema } from '@/domain/models/primitives';
import type { CallStatus } from '@/functions/src/carrier/carrier';

import { CONTRACT_PAGES, decodePageBody } from './contract-document';
import { type ContractHarness, startContractHarness } from './contract-harness';
import { CONTRACT_TARGETS } from './contract-targets';
import { TEST_NUMBERS } from './fake-numbers';

/** A real gateway's longest call takes 75 s, which is also why the tests are concurrent. */
const TEST_TIMEOUT_MS = 3 * MINUTE_MS;
const BUSY_CALL = { toNumber: TEST_NUMBERS.busy.number };

/** Returns the states in order, without consecutive repeats and without the initial `dialing`. */
function getStateSequence(statuses: CallStatus[]) {
  const states = statuses.map(({ state }) => state);
  return states.filter((state, index) => state !== (states[index - 1] ?? 'dialing'));
}

describe.each(CONTRACT_TARGETS)('$name', (target) => {
  function testCarrier(
    name: string,
    runTest: (harness: ContractHarness) => Promise<void>,
    port?: number,
  ) {
    test.concurrent(
      name,
      async () => {
        const harness = await startContractHarness(target, port);
        await runTest(harness).finally(harness.close);
      },
      TEST_TIMEOUT_MS,
    );
  }

  describe('results', () => {
    testCarrier('ok when a machine takes every page', async ({ runCall }) => {
      expect((await runCall()).at(-1)).toMatchObject({ result: 'ok', pagesSent: 2 });
    });

    testCarrier('busy, with no duration', async ({ runCall }) => {
      const statuses = await runCall(BUSY_CALL);
      expect(statuses.at(-1)).toMatchObject({ result: 'busy', pagesSent: 0, durationSec: 0 });
    });

    testCarrier('no_answer when the call rings out', async ({ runCall }) => {
      const statuses = await runCall({ toNumber: TEST_NUMBERS.noAnswer.number });
      expect(statuses.at(-1)).toMatchObject({ result: 'no_answer', pagesSent: 0 });
    });

    testCarrier('no_fax_tone when a person answers', async ({ runCall }) => {
      const statuses = await runCall({ toNumber: TEST_NUMBERS.noTone.number });
      expect(getStateSequence(statuses)).toEqual(['ended']);
      expect(statuses.at(-1)).toMatchObject({ result: 'no_fax_tone', pagesSent: 0 });
    });

    testCarrier('start_timeout after 60 s in Telefax mode', async ({ runCall }) => {
      const statuses = await runCall({ toNumber: TEST_NUMBERS.noTone.number, telefaxMode: true });
      const finalStatus = statuses.find((status) => status.state === 'ended');
      expect(finalStatus?.result).toBe('start_timeout');
      expect(finalStatus?.durationSec).toBeGreaterThanOrEqual(60);
    });

    testCarrier('line_error, with the pages sent before the drop', async ({ runCall }) => {
      const statuses = await runCall({ toNumber: TEST_NUMBERS.drops.number });
      expect(statuses.at(-1)).toMatchObject({ result: 'line_error', pagesSent: 1 });
    });
  });

  describe('status', () => {
    testCarrier('is not_found for an attempt never sent', async ({ carrier, attemptId }) => {
      expect(await carrier.getStatus(attemptId)).toEqual({ state: 'not_found' });
    });

    testCarrier('counts pages during the call', async ({ runCall }) => {
      expect(await runCall()).toContainEqual({ state: 'transmitting', pagesSent: 1 });
    });

    testCarrier('is awaiting_start until start is pressed', async ({ runCall }) => {
      const toNumber = TEST_NUMBERS.pressesStart.number;
      const statuses = await runCall({ toNumber, telefaxMode: true });
      expect(getStateSequence(statuses)).toEqual(['awaiting_start', 'transmitting', 'ended']);
      expect(statuses.at(-1)).toMatchObject({ result: 'ok' });
    });

    testCarrier('is not_found after a truncated download', async ({ sendCall, pollStatuses }) => {
      // A carrier may download the document during `send`, and reject, or after it.
      await Promise.allSettled([sendCall({ documentByteCount: 1_000_000 })]);
      expect((await pollStatuses()).at(-1)).toEqual({ state: 'not_found' });
    });
  });

  describe('one attempt dials once', () => {
    testCarrier('when it is sent twice at once', async (harness) => {
      const toNumber = (await harness.carrier.assignNumber(0))!;
      await Promise.all([harness.sendCall({ toNumber }), harness.sendCall({ toNumber })]);
      await harness.pollStatuses();
      const { callerId } = await harness.waitUntil(harness.findInboundCall);
      const inboundCalls = await harness.carrier.listInbound();
      expect(inboundCalls.filter((call) => call.callerId === callerId)).toHaveLength(1);
    });

    testCarrier('when it is sent again after it ended', async ({ runCall }) => {
      await runCall(BUSY_CALL);
      const statuses = await runCall({ toNumber: TEST_NUMBERS.ok.number });
      expect(statuses.at(-1)).toMatchObject({ result: 'busy' });
    });

    testCarrier('when it is sent again after its release', async (harness) => {
      await harness.runCall(BUSY_CALL);
      await harness.carrier.releaseCall(harness.attemptId);
      await harness.runCall(BUSY_CALL);
      expect(harness.getDownloadCount()).toBe(1);
    });
  });

  describe('callbacks', () => {
    testCarrier(
      'name the attempt that ended',
      async ({ carrier, attemptId, callbacks, runCall, waitUntil }) => {
        await runCall(BUSY_CALL);
        const callback = await waitUntil(async () =>
          callbacks.find(({ path, body }) => `${path}${body}`.includes(attemptId)),
        );
        expect(carrier.readCallback(callback)).toEqual({ kind: 'outbound', attemptId });
      },
      target.callbackPort,
    );

    testCarrier('are refused without the secret', async ({ carrier }) => {
      const request = { path: '/inbound', headers: {}, body: 'kind=inbound' };
      expect(carrier.readCallback(request)).toBeNull();
    });
  });

  describe('incoming faxes', () => {
    testCarrier('are listed with the number called', async ({ carrier, receiveCall }) => {
      const toNumber = await carrier.assignNumber(0);
      expect(await receiveCall()).toMatchObject({ toNumber, isComplete: true });
    });

    testCarrier("hold the pixels sent, whatever the sender's name", async (harness) => {
      const senderName = 'سارا ${HANGUP()}),"x";$[1/0]\n%n';
      const { inboundId } = await harness.receiveCall({ senderName });
      const tiff = await harness.carrier.fetchInbound(inboundId);
      for (const [pageIndex, pixels] of CONTRACT_PAGES.entries()) {
        expect(pixels.equals(await decodePageBody(tiff, pageIndex))).toBe(true);
      }
    });

    testCarrier('are gone after one or more acknowledgements', async (harness) => {
      const { inboundId } = await harness.receiveCall();
      await harness.carrier.acknowledgeInbound(inboundId);
      await harness.carrier.acknowledgeInbound(inboundId);
      expect(await harness.findInboundCall()).toBeUndefined();
      await expect(harness.carrier.fetchInbound(inboundId)).rejects.toThrow(inboundId);
    });
  });

  describe('the number pool', () => {
    testCarrier('has a distinct E.164 number at each index', async ({ carrier }) => {
      const numbers = await Promise.all([0, 1, 2].map((index) => carrier.assignNumber(index)));
      expect(new Set(numbers.map((number) => e164Schema.parse(number))).size).toBe(3);
    });

    testCarrier('gives null past its end', async ({ carrier }) => {
      expect(await carrier.assignNumber(1e9)).toBeNull();
    });
  });
});

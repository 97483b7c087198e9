import { randomInt, randomUUID } from 'node:crypto';

import express from 'express';

import type { CallStatus, CallbackRequest, OutgoingCall } from '@/functions/src/carrier/carrier';
import { startLoopbackServer } from '@/test/support/loopback-server';

import { CONTRACT_PAGES, createContractTiff } from './contract-document';
import type { ContractTarget } from './contract-targets';
import { TEST_NUMBERS } from './fake-numbers';

const MAX_STEP_COUNT = 200;
const FINAL_STATES = ['ended', 'lost', 'not_found'];

const tiffPromise = createContractTiff();

export type ContractHarness = Awaited<ReturnType<typeof startContractHarness>>;

/** Plays the server's side of one attempt: it serves the document and collects the callbacks. */
export async function startContractHarness(target: ContractTarget, port?: number) {
  const tiff = await tiffPromise;
  const callbacks: CallbackRequest[] = [];
  let downloadCount = 0;

  const server = await startLoopbackServer(
    express()
      .get('/document', (_request, response) => {
        downloadCount += 1;
        response.send(tiff);
      })
      .use('/callback', express.text({ type: () => true }), ({ path, headers, body }, response) => {
        callbacks.push({ path, headers, body: body ?? '' });
        response.end();
      }),
    port,
  );
  const { carrier, advanceCalls, close } = await target.start(server.origin);

  // Concurrent tests share a real gateway, so the id and the caller ID are unique.
  const attemptId = randomUUID().replaceAll('-', '_');
  const fromNumber = `+9821${randomInt(20_000_000, 90_000_000)}`;

  async function waitUntil<Value>(readValue: () => Promise<Value | undefined | false>) {
    for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
      const value = await readValue();
      if (value) return value;
      await advanceCalls();
    }
    throw new Error(`The condition was not met within ${MAX_STEP_COUNT} steps`);
  }

  function sendCall(overrides: Partial<OutgoingCall> = {}) {
    return carrier.send({
      attemptId,
      toNumber: TEST_NUMBERS.ok.number,
      fromNumber,
      senderName: 'Sara Ahmadi',
      telefaxMode: false,
      pageCount: CONTRACT_PAGES.length,
      documentUrl: `${server.origin}/document`,
      documentByteCount: tiff.length,
      ...overrides,
    });
  }

  /** Returns every status read, the final one last. */
  async function pollStatuses() {
    const statuses: CallStatus[] = [];
    await waitUntil(async () => {
      const status = await carrier.getStatus(attemptId);
      statuses.push(status);
      return FINAL_STATES.includes(status.state);
    });
    return statuses;
  }

  async function findInboundCall() {
    return (await carrier.listInbound()).find(({ callerId }) => callerId === fromNumber);
  }

  return {
    carrier,
    attemptId,
    callbacks,
    getDownloadCount: () => downloadCount,
    waitUntil,
    sendCall,
    pollStatuses,
    findInboundCall,
    async runCall(overrides?: Partial<OutgoingCall>) {
      await sendCall(overrides);
      return pollStatuses();
    },
    /** Sends the document to a number of the carrier's own pool. */
    async receiveCall(overrides?: Partial<OutgoingCall>) {
      await sendCall({ toNumber: (await carrier.assignNumber(0))!, ...overrides });
      await pollStatuses();
      return waitUntil(findInboundCall);
    },
    async close() {
      try {
        await carrier.releaseCall(attemptId);
        const inboundCall = await findInboundCall();
        if (inboundCall) await carrier.acknowledgeInbound(inboundCall.inboundId);
      } finally {
        close?.();
        server.close();
      }
    },
  };
}

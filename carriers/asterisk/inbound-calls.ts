import pLimit from 'p-limit';

import { SECOND_MS } from '@/domain/limits';
import type { InboundCall } from '@/functions/src/carrier/carrier';

import type { AriClient } from './ari-client';
import { type InboundJournal, parseInboundJournal } from './journal';

const MAX_CONCURRENT_REQUESTS = 8;
const TIFF_HEADER_BYTE_COUNT = 8;

/** The header's offset of the first directory stays 0 until a whole page is written. */
function hasWholePage(tiff: Buffer | null): boolean {
  return tiff !== null && tiff.length > TIFF_HEADER_BYTE_COUNT && tiff.readUInt32LE(4) !== 0;
}

/** Returns null while the call is in progress. */
async function readFinalJournal(ari: AriClient, inboundId: string): Promise<InboundJournal | null> {
  const readJournal = async (): Promise<InboundJournal | null> =>
    parseInboundJournal(await ari.readFile('inbound-journals', inboundId));

  const journal = await readJournal();
  if (!journal || journal.state === 'ended') return journal;
  // Without a channel, the call has ended since the first read, or the gateway stopped during it.
  return (await ari.hasChannel(journal.channelId)) ? null : readJournal();
}

async function readInboundCall(ari: AriClient, inboundId: string): Promise<InboundCall | null> {
  const journal = await readFinalJournal(ari, inboundId);
  if (!journal) return null;

  // An interrupted deletion leaves a journal that counts pages and has no document.
  const hasPages =
    journal.faxPages > 0
      ? await ari.hasFile('inbound-documents', inboundId)
      : hasWholePage(await ari.readFile('inbound-documents', inboundId));
  if (!hasPages) {
    await deleteInboundCall(ari, inboundId);
    return null;
  }
  return {
    inboundId,
    toNumber: `+${journal.toDigits}`,
    callerId: journal.callerId,
    receivedAt: journal.startedAt * SECOND_MS,
    isComplete: journal.faxStatus === 'SUCCESS',
  };
}

/**
 * Lists the finished calls that hold a page, and deletes the others, such as voice calls. A call
 * that cannot be read must not block the rest, so its error is thrown only when none is listed.
 */
export async function listInboundCalls(ari: AriClient): Promise<InboundCall[]> {
  const errors: unknown[] = [];
  const results = await pLimit(MAX_CONCURRENT_REQUESTS).map(
    await ari.listFiles('inbound-journals'),
    (inboundId) =>
      readInboundCall(ari, inboundId).catch((cause: unknown) => {
        errors.push(
          new Error(`Reading inboundId ${inboundId} failed: ${String(cause)}`, { cause }),
        );
        return null;
      }),
  );
  const calls = results.filter((call) => call !== null);
  if (calls.length === 0 && errors.length > 0) throw errors[0];
  return calls;
}

export async function deleteInboundCall(ari: AriClient, inboundId: string): Promise<void> {
  await ari.deleteFile('inbound-documents', inboundId);
  await ari.deleteFile('inbound-journals', inboundId);
}

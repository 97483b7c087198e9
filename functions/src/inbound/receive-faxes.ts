import pLimit from 'p-limit';

import { normalizeCallerId } from '@/domain/recipients';

import { requireAccount } from '../accounts/account-record';
import { findNumberOwnerId } from '../accounts/number-pool';
import { getEntryRef } from '../archive/entry-record';
import type { InboundCall } from '../carrier/carrier';
import { prepareReceivedDocument } from '../documents/documents';
import {
  type ImportedFax,
  UnreadableFaxError,
  importReceivedTiff,
} from '../documents/received-tiff';
import { deriveId } from '../documents/records';
import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import { type InboundLease, runWithInboundLease } from './inbound-lease';
import { TIFF_CONTENT_TYPE, createIncomingFax, getStoredOriginalPath } from './incoming-fax';
import { storeUnassignedFax } from './unassigned-faxes';

const MAX_CONCURRENT_FAXES = 4;
/** About an hour of sweeps. After that, listing the original is better than hiding the fax. */
export const MAX_CONVERSION_COUNT = 60;

/** The same call always has the same id, which is how a repeat is recognised. */
export function getInboundFaxId(inboundId: string): string {
  return deriveId('inbound', inboundId);
}

/** Returns null for an unreadable file, and throws when a later attempt may succeed. */
async function convertOriginal(
  context: ServerContext,
  lease: InboundLease,
  accountId: string,
  tiff: Uint8Array,
): Promise<ImportedFax | null> {
  if (lease.conversionCount >= MAX_CONVERSION_COUNT) return null;
  await lease.recordConversion();
  try {
    return await importReceivedTiff(context, accountId, tiff);
  } catch (error) {
    if (error instanceof UnreadableFaxError) return null;
    throw error;
  }
}

/** Idempotent. A tombstone counts as stored, so a deleted fax never comes back. */
async function storeIncomingFax(
  context: ServerContext,
  lease: InboundLease,
  { accountId, faxId, call }: { accountId: string; faxId: string; call: InboundCall },
): Promise<void> {
  const { firestore, fileStore, carrier, logger } = context;
  const entryRef = getEntryRef(firestore, accountId, faxId);
  if ((await entryRef.get()).exists) return;

  const tiff = await carrier.fetchInbound(call.inboundId);
  await fileStore.writeFile(getStoredOriginalPath(accountId, faxId), tiff, TIFF_CONTENT_TYPE);
  const imported = await convertOriginal(context, lease, accountId, tiff);

  await firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, accountId, transaction);
    if ((await transaction.get(entryRef)).exists) return;
    const prepared =
      imported &&
      (await prepareReceivedDocument(context, transaction, accountId, imported.pageIds));
    prepared?.attachFax(faxId);
    createIncomingFax(firestore, transaction, {
      id: faxId,
      accountId,
      fromNumber: normalizeCallerId(call.callerId, call.toNumber),
      // A carrier whose clock is ahead must not pin a fax to the top of the archive.
      receivedAt: Math.min(Math.round(call.receivedAt), context.clock.now()),
      document: prepared?.document ?? null,
      isComplete: call.isComplete && !imported?.isTruncated,
    });
  });
  logger.info('Fax received', { accountId, faxId, pageCount: imported?.pageIds.length ?? 0 });
}

async function receiveFax(context: ServerContext, faxId: string, call: InboundCall): Promise<void> {
  const isStored = await runWithInboundLease(context, faxId, async (lease) => {
    const accountId = await findNumberOwnerId(context.firestore, call.toNumber);
    if (accountId === null) await storeUnassignedFax(context, faxId, call);
    else await storeIncomingFax(context, lease, { accountId, faxId, call });
  });
  if (isStored) await context.carrier.acknowledgeInbound(call.inboundId);
}

/**
 * Stores and acknowledges every fax that the carrier holds. Safe to run concurrently. A fax that
 * fails stays with the carrier for the next sweep, and does not affect the others.
 */
export async function receiveInboundFaxes(context: ServerContext): Promise<void> {
  await pLimit(MAX_CONCURRENT_FAXES).map(await context.carrier.listInbound(), (call) => {
    const faxId = getInboundFaxId(call.inboundId);
    return runIsolated(context.logger, 'Receiving a fax failed', { faxId }, () =>
      receiveFax(context, faxId, call),
    );
  });
}

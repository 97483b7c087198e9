import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/limits';

import type { InboundCall } from '../carrier/carrier';
import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { TIFF_CONTENT_TYPE } from './incoming-fax';

export const UNASSIGNED_FAX_LIFETIME_MS = 30 * DAY_MS;
const FAXES_PER_SWEEP = 50;

/** Stored at `unassignedFaxes/<faxId>`. */
interface UnassignedFaxRecord extends InboundCall {
  schemaVersion: number;
  directory: string;
  expiresAt: number;
}

function getUnassignedFaxes(firestore: Firestore): CollectionReference<UnassignedFaxRecord> {
  return getServerCollection<UnassignedFaxRecord>(firestore, 'unassignedFaxes');
}

/**
 * Keeps a fax to a number that no account owns, for the operator. Left with the carrier, it would
 * reach whoever gets the number next.
 */
export async function storeUnassignedFax(
  { firestore, fileStore, carrier, clock, logger }: ServerContext,
  faxId: string,
  call: InboundCall,
): Promise<void> {
  const faxRef = getUnassignedFaxes(firestore).doc(faxId);
  if ((await faxRef.get()).exists) return;

  const directory = `unassigned/${faxId}`;
  const tiff = await carrier.fetchInbound(call.inboundId);
  await fileStore.writeFile(`${directory}/original.tif`, tiff, TIFF_CONTENT_TYPE);
  await faxRef.set({
    ...call,
    schemaVersion: SCHEMA_VERSION,
    directory,
    expiresAt: clock.now() + UNASSIGNED_FAX_LIFETIME_MS,
  });
  logger.warn('Received a fax for a number that no account owns', { faxId });
}

export async function sweepUnassignedFaxes({
  firestore,
  fileStore,
  clock,
}: ServerContext): Promise<void> {
  const expiredFaxes = await getUnassignedFaxes(firestore)
    .where('expiresAt', '<=', clock.now())
    .limit(FAXES_PER_SWEEP)
    .get();
  for (const fax of expiredFaxes.docs) {
    await fileStore.deleteDirectory(fax.data().directory);
    await fax.ref.delete();
  }
}

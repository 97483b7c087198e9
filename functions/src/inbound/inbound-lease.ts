import { MINUTE_MS } from '@/domain/limits';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { tryConditionalWrite } from '../platform/write-conflict';

export const LEASE_DURATION_MS = 5 * MINUTE_MS;

/** Stored at `inboundLeases/<faxId>` until the fax is stored. */
interface LeaseRecord {
  schemaVersion: number;
  expiresAt: number;
  conversionCount: number;
}

export interface InboundLease {
  /** The conversions that earlier holders started. */
  conversionCount: number;
  /** Call it before converting, so that a conversion that kills the process is counted too. */
  recordConversion(): Promise<unknown>;
}

/**
 * Runs `task` unless another callback or sweep is working on the fax, and returns whether it ran.
 * The lease only saves duplicate work: the fax's id is what makes it stored once.
 */
export async function runWithInboundLease(
  { firestore, clock }: ServerContext,
  faxId: string,
  task: (lease: InboundLease) => Promise<void>,
): Promise<boolean> {
  const leaseRef = getServerCollection<LeaseRecord>(firestore, 'inboundLeases').doc(faxId);
  const snapshot = await leaseRef.get();
  const { expiresAt = 0, conversionCount = 0 } = snapshot.data() ?? {};
  if (expiresAt > clock.now()) return false;

  const lease = {
    schemaVersion: SCHEMA_VERSION,
    expiresAt: clock.now() + LEASE_DURATION_MS,
    conversionCount,
  };
  const write = snapshot.exists
    ? leaseRef.update(lease, { lastUpdateTime: snapshot.updateTime })
    : leaseRef.create(lease);
  if (!(await tryConditionalWrite(write))) return false;

  try {
    await task({
      conversionCount,
      recordConversion: () => leaseRef.update({ conversionCount: conversionCount + 1 }),
    });
  } catch (error) {
    await tryConditionalWrite(leaseRef.update({ expiresAt: 0 }));
    throw error;
  }
  await leaseRef.delete();
  return true;
}

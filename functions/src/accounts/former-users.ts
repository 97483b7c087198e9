// A Google user can delete their account and sign in to a new one any number of times. Without
// these records, each new account would reset the allowances, lift a suspension and take a number.
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { deriveId } from '../documents/records';
import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import type { AccountRecord } from './account-record';
import { type UsageRecord, getUsageCollection } from './allowance';
import { NUMBER_QUARANTINE_MS } from './number-pool';

/** A user whose deletions have quarantined this many numbers is assigned no other. */
export const MAX_QUARANTINED_NUMBER_COUNT = 3;
const RECORDS_PER_SWEEP = 100;

/** Stored at `formerUsers/<hash of googleSub>`. */
interface FormerUserRecord {
  schemaVersion: number;
  operatorFields: Pick<AccountRecord, 'canSend' | 'dailyAllowance'>;
  /** By allowance name. */
  usage: Record<string, UsageRecord>;
  quarantinedNumberCount: number;
  expiresAt: number;
}

function getFormerUserCollection(firestore: Firestore): CollectionReference<FormerUserRecord> {
  return getServerCollection<FormerUserRecord>(firestore, 'formerUsers');
}

function getFormerUserRef(
  firestore: Firestore,
  googleSub: string,
): DocumentReference<FormerUserRecord> {
  return getFormerUserCollection(firestore).doc(deriveId(googleSub));
}

export async function findFormerUser(
  firestore: Firestore,
  googleSub: string,
): Promise<FormerUserRecord | null> {
  return (await getFormerUserRef(firestore, googleSub).get()).data() ?? null;
}

/** Reads, then writes: call it between the transaction's other reads and its other writes. */
export async function recordFormerUser(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { id, googleSub, incomingFaxNumber, canSend, dailyAllowance = {} }: AccountRecord,
): Promise<void> {
  const recordRef = getFormerUserRef(firestore, googleSub);
  const previousCount = (await transaction.get(recordRef)).data()?.quarantinedNumberCount ?? 0;
  const usage = await transaction.get(getUsageCollection(firestore, id));
  transaction.set(recordRef, {
    schemaVersion: SCHEMA_VERSION,
    operatorFields: { canSend, dailyAllowance },
    usage: Object.fromEntries(usage.docs.map((snapshot) => [snapshot.id, snapshot.data()])),
    quarantinedNumberCount: previousCount + (incomingFaxNumber === null ? 0 : 1),
    expiresAt: clock.now() + NUMBER_QUARANTINE_MS,
  });
}

export async function sweepFormerUsers({ firestore, clock }: ServerContext): Promise<void> {
  const { docs } = await getFormerUserCollection(firestore)
    .where('expiresAt', '<=', clock.now())
    .limit(RECORDS_PER_SWEEP)
    .get();
  for (const { ref, updateTime } of docs) await ref.delete({ lastUpdateTime: updateTime });
}

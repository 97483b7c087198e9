import type { DocumentSnapshot, Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';

import { type EntryRecord, createFaxNotFoundError, getEntryRef } from '../archive/entry-record';
import {
  type Job,
  type JobKey,
  type OutgoingFaxRecord,
  getDeliveryRef,
  getOutgoingFaxRef,
} from './job-records';

export interface StoredJob {
  job: Job | null;
  /** Exists without a job for a received fax or a purged one. */
  entry: EntryRecord | null;
  /** When each record that was read was last written, by document path. */
  updateTimes: Map<string, Timestamp | undefined>;
}

function mapUpdateTimes(snapshots: DocumentSnapshot<unknown, object>[]): StoredJob['updateTimes'] {
  return new Map(snapshots.map(({ ref, updateTime }) => [ref.path, updateTime]));
}

/** Reads a job with all of its deliveries, or with those of `deliveryIds` only. */
export async function readJob(
  firestore: Firestore,
  transaction: Transaction,
  { accountId, faxId }: JobKey,
  deliveryIds?: string[],
): Promise<StoredJob> {
  const [faxSnapshot, entrySnapshot] = await transaction.getAll<unknown, object>(
    getOutgoingFaxRef(firestore, { accountId, faxId }),
    getEntryRef(firestore, accountId, faxId),
  );
  const fax = faxSnapshot.data() as OutgoingFaxRecord | undefined;
  const entry = (entrySnapshot.data() as EntryRecord | undefined) ?? null;
  if (!fax || !entry) return { job: null, entry, updateTimes: new Map() };

  const deliverySnapshots = await transaction.getAll(
    ...(deliveryIds ?? fax.deliveryIds).map((deliveryId) =>
      getDeliveryRef(firestore, { accountId, deliveryId }),
    ),
  );
  return {
    job: { fax, deliveries: deliverySnapshots.flatMap((snapshot) => snapshot.data() ?? []) },
    entry,
    updateTimes: mapUpdateTimes([entrySnapshot, ...deliverySnapshots]),
  };
}

/** Throws `not_found` unless the job exists and is not deleted. */
export function requireJob(
  { job, entry }: StoredJob,
  faxId: string,
): { job: Job; entry: EntryRecord } {
  if (!job || !entry || entry.deleted) throw createFaxNotFoundError(faxId);
  return { job, entry };
}

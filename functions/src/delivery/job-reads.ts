import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import { type EntryRecord, createFaxNotFoundError, getEntryRef } from '../archive/entry-record';
import {
  type DeliveryRecord,
  type Job,
  type JobTarget,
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

export interface JobReadOptions {
  /** Reads the target's delivery only, instead of all of the job's. */
  omitsOtherDeliveries?: boolean;
}

/** Takes one round trip when the target's delivery is the only one to read, and two otherwise. */
export async function readJob(
  firestore: Firestore,
  transaction: Transaction,
  { accountId, faxId, deliveryId }: JobTarget,
  { omitsOtherDeliveries = false }: JobReadOptions = {},
): Promise<StoredJob> {
  const getDeliveryRefs = (ids: string[]): DocumentReference<DeliveryRecord>[] =>
    ids.map((id) => getDeliveryRef(firestore, { accountId, deliveryId: id }));
  const [faxSnapshot, entrySnapshot, ...deliverySnapshots] = await transaction.getAll<
    unknown,
    object
  >(
    getOutgoingFaxRef(firestore, { accountId, faxId }),
    getEntryRef(firestore, accountId, faxId),
    ...getDeliveryRefs(deliveryId ? [deliveryId] : []),
  );
  const fax = faxSnapshot.data() as OutgoingFaxRecord | undefined;
  const entry = (entrySnapshot.data() as EntryRecord | undefined) ?? null;
  if (!fax || !entry) return { job: null, entry, updateTimes: new Map() };

  const otherIds = fax.deliveryIds.filter((id) => id !== deliveryId);
  if (!omitsOtherDeliveries && otherIds.length > 0) {
    deliverySnapshots.push(...(await transaction.getAll(...getDeliveryRefs(otherIds))));
  }
  const deliveries = deliverySnapshots
    .flatMap((snapshot) => (snapshot.data() as DeliveryRecord | undefined) ?? [])
    .sort(
      (first, second) => fax.deliveryIds.indexOf(first.id) - fax.deliveryIds.indexOf(second.id),
    );
  return {
    job: { fax, deliveries },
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

import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import type {
  DeliveryEvent,
  DeliveryPolicy,
  DeliveryState,
} from '@/domain/delivery/delivery-state';
import { applyDeliveryEvent } from '@/domain/delivery/state-machine';
import { getWakeAt } from '@/domain/delivery/timing';
import type { Attempt } from '@/domain/models/delivery';

import { deriveId } from '../documents/records';
import { getAccountCollection } from '../platform/account-scope';
import type { LogFields } from '../platform/server-context';
import type { WakeUp } from '../platform/wake-up-queue';

export interface JobKey {
  accountId: string;
  faxId: string;
}

/** Without `deliveryId`, the target is every recipient. */
export interface JobTarget extends JobKey {
  deliveryId?: string;
}

/** Stored at `outgoingFaxes/<id>`. */
export interface OutgoingFaxRecord extends DeliveryPolicy {
  schemaVersion: number;
  id: string;
  accountId: string;
  documentId: string;
  tiffByteCount: number;
  thumbnailUrl: string;
  coverText: string | null;
  scheduledAt: number | null;
  replyToId: string | null;
  createdAt: number;
  /** In the order of the recipients. */
  deliveryIds: string[];
  /** Incremented by each change that the owner makes. */
  version: number;
  /** Hashes of the `submitFax` request and of the latest edit or cancel, to detect repeats. */
  submitHash: string;
  lastChangeHash: string | null;
}

/** Stored at `deliveries/<id>`. */
export interface DeliveryRecord extends DeliveryState {
  schemaVersion: number;
  accountId: string;
  /** When the server must next examine the delivery. Null once it is final. */
  wakeAt: number | null;
  /** The line of the latest call. */
  lineId: string | null;
  /** The `requestId` of the latest `resendNow` that queued the delivery. */
  resendRequestId: string | null;
}

/** Stored at `attempts/<id>`. */
export interface AttemptRecord extends Attempt {
  schemaVersion: number;
  faxId: string;
}

/** An outgoing fax with its deliveries. */
export interface Job {
  fax: OutgoingFaxRecord;
  deliveries: DeliveryRecord[];
}

export function getOutgoingFaxRef(
  firestore: Firestore,
  { accountId, faxId }: JobKey,
): DocumentReference<OutgoingFaxRecord> {
  return getAccountCollection<OutgoingFaxRecord>(firestore, accountId, 'outgoingFaxes').doc(faxId);
}

export function getDeliveryRef(
  firestore: Firestore,
  { accountId, deliveryId }: WakeUp,
): DocumentReference<DeliveryRecord> {
  return getAccountCollection<DeliveryRecord>(firestore, accountId, 'deliveries').doc(deliveryId);
}

export function getDeliveryKey({ accountId, id }: DeliveryRecord): WakeUp {
  return { accountId, deliveryId: id };
}

export function getDeliveryTarget(delivery: DeliveryRecord): JobTarget {
  return { ...getDeliveryKey(delivery), faxId: delivery.faxId };
}

export function queryAllDeliveries(firestore: Firestore): Query<DeliveryRecord> {
  return firestore.collectionGroup('deliveries') as Query as Query<DeliveryRecord>;
}

export function getAttemptCollection(
  firestore: Firestore,
  accountId: string,
): CollectionReference<AttemptRecord> {
  return getAccountCollection<AttemptRecord>(firestore, accountId, 'attempts');
}

export function queryJobAttempts(firestore: Firestore, key: JobKey): Query<AttemptRecord> {
  return getAttemptCollection(firestore, key.accountId).where('faxId', '==', key.faxId);
}

/** Returns an id that depends only on a JSON value. */
export function hashValue(value: unknown): string {
  return deriveId(JSON.stringify(value));
}

export function getDeliveryLogFields(delivery: DeliveryRecord): LogFields {
  return { ...getDeliveryTarget(delivery), attemptId: delivery.lastAttempt?.id };
}

/** Returns the record after `event`, with its next wake-up. */
export function transitionDelivery(
  delivery: DeliveryRecord,
  event: DeliveryEvent,
  policy: DeliveryPolicy,
  now: number,
): DeliveryRecord {
  const state = applyDeliveryEvent(delivery, event, policy, now);
  return { ...delivery, ...state, wakeAt: getWakeAt(state, delivery.wakeAt, now) };
}

export function replaceDeliveries(job: Job, replacements: DeliveryRecord[]): Job {
  const deliveries = job.deliveries.map(
    (delivery) => replacements.find(({ id }) => id === delivery.id) ?? delivery,
  );
  return { ...job, deliveries };
}

export function findDelivery(job: Job | null, deliveryId: string): DeliveryRecord | undefined {
  return job?.deliveries.find(({ id }) => id === deliveryId);
}

import { isDeepStrictEqual } from 'node:util';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getActiveAttempt } from '@/domain/delivery/delivery-state';
import { summarizeJob } from '@/domain/delivery/job-summary';
import { type Attempt, deliverySchema, isFinalStatus } from '@/domain/models/delivery';

import { createEntry, getEntryRef, updateEntry } from '../archive/entry-record';
import { SCHEMA_VERSION } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import type { StoredJob } from './job-reads';
import {
  type DeliveryRecord,
  type Job,
  findDelivery,
  getAttemptCollection,
  getDeliveryKey,
  getDeliveryRef,
  getOutgoingFaxRef,
} from './job-records';
import { releaseLine } from './lines';

export interface JobChange {
  before: Job | null;
  after: Job;
  /** The preconditions of the writes. */
  updateTimes?: StoredJob['updateTimes'];
}

export interface DeliveryChange {
  before: DeliveryRecord | undefined;
  after: DeliveryRecord;
}

export function listDeliveryChanges(change: JobChange): DeliveryChange[] {
  return change.after.deliveries
    .map((after) => ({ before: findDelivery(change.before, after.id), after }))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

/** Returns the attempt whose call the change ends. */
export function getEndedAttempt({ before, after }: DeliveryChange): Attempt | null {
  const wasInCall = before && getActiveAttempt(before);
  return wasInCall && !getActiveAttempt(after) ? after.lastAttempt : null;
}

/** Returns false for a change that the app cannot see, such as a new `wakeAt`. */
export function isVisibleChange({ before, after }: DeliveryChange): boolean {
  if (!before || !isDeepStrictEqual(before.lastAttempt, after.lastAttempt)) return true;
  return deliverySchema.keyof().options.some((field) => before[field] !== after[field]);
}

function writeDelivery(
  firestore: Firestore,
  transaction: Transaction,
  change: DeliveryChange,
  updateTimes: JobChange['updateTimes'],
): void {
  const { accountId, faxId, toNumber, lastAttempt, lineId } = change.after;
  const deliveryRef = getDeliveryRef(firestore, getDeliveryKey(change.after));
  const lastUpdateTime = updateTimes?.get(deliveryRef.path);
  if (lastUpdateTime) transaction.update(deliveryRef, { ...change.after }, { lastUpdateTime });
  else transaction.set(deliveryRef, change.after);

  if (lastAttempt && !isDeepStrictEqual(lastAttempt, change.before?.lastAttempt)) {
    const attemptRef = getAttemptCollection(firestore, accountId).doc(lastAttempt.id);
    transaction.set(attemptRef, { ...lastAttempt, faxId, schemaVersion: SCHEMA_VERSION });
  }
  const endedAttempt = getEndedAttempt(change);
  if (endedAttempt && lineId !== null) {
    releaseLine(firestore, transaction, { id: lineId, toNumber, attemptId: endedAttempt.id });
  }
}

function writeEntry(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { before, after: { fax, deliveries }, updateTimes }: JobChange,
): void {
  const entryRef = getEntryRef(firestore, fax.accountId, fax.id);
  const summary = summarizeJob(deliveries);
  const fields = {
    ...summary,
    numbers: deliveries.map(({ toNumber }) => toNumber),
    pageCount: fax.pageCount,
    thumbnailUrl: fax.thumbnailUrl,
    finishedAt: isFinalStatus(summary.status) ? clock.now() : null,
    // Nothing changes a failed job until it is resent, so this never overwrites the owner's mark.
    read: summary.status !== 'failed',
  };
  const lastUpdateTime = updateTimes?.get(entryRef.path);
  if (before) {
    updateEntry(transaction, entryRef, fields, lastUpdateTime && { lastUpdateTime });
  } else {
    createEntry(transaction, entryRef, { ...fields, direction: 'sent', createdAt: fax.createdAt });
  }
}

/**
 * Writes the records that differ between the two versions of a job, and its archive entry. The
 * commit fails if one of those deliveries, or the entry, has been written since it was read. Every
 * visible change writes the entry, so visible changes to one job are totally ordered.
 */
export function writeJobChange(
  context: ServerContext,
  transaction: Transaction,
  change: JobChange,
): void {
  const { firestore } = context;
  const { before, after } = change;
  const isFaxChanged = after.fax !== before?.fax;
  if (isFaxChanged) {
    const jobKey = { accountId: after.fax.accountId, faxId: after.fax.id };
    transaction.set(getOutgoingFaxRef(firestore, jobKey), after.fax);
  }
  for (const delivery of before?.deliveries ?? []) {
    const isRemoved = !findDelivery(after, delivery.id);
    if (isRemoved) transaction.delete(getDeliveryRef(firestore, getDeliveryKey(delivery)));
  }
  const deliveryChanges = listDeliveryChanges(change);
  for (const deliveryChange of deliveryChanges) {
    writeDelivery(firestore, transaction, deliveryChange, change.updateTimes);
  }
  if (isFaxChanged || deliveryChanges.some(isVisibleChange)) {
    writeEntry(context, transaction, change);
  }
}

import { FieldValue } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import { HOUR_MS } from '@/domain/limits';
import { isFinalStatus } from '@/domain/models/delivery';

import type { ServerContext } from '../platform/server-context';
import { createFaxNotFoundError, getEntryRef, updateEntry } from './entry-record';

export const RESTORE_WINDOW_MS = HOUR_MS;

/** Hides the fax and schedules its purge. Idempotent. */
export function deleteFax(
  { firestore, clock }: ServerContext,
  accountId: string,
  faxId: string,
): Promise<void> {
  const entryRef = getEntryRef(firestore, accountId, faxId);
  return firestore.runTransaction(async (transaction) => {
    const entry = (await transaction.get(entryRef)).data();
    if (!entry) throw createFaxNotFoundError(faxId);
    if (entry.deleted) return;
    if (entry.direction === 'sent' && !isFinalStatus(entry.status)) {
      throw new ApiError('job_not_final', `Job ${faxId} has the status ${entry.status}`);
    }
    updateEntry(transaction, entryRef, { deleted: true, purgeAt: clock.now() + RESTORE_WINDOW_MS });
  });
}

/** Throws `not_found` once the purge is due. Idempotent. */
export function restoreFax(
  { firestore, clock }: ServerContext,
  accountId: string,
  faxId: string,
): Promise<void> {
  const entryRef = getEntryRef(firestore, accountId, faxId);
  return firestore.runTransaction(async (transaction) => {
    const entry = (await transaction.get(entryRef)).data();
    if (entry && !entry.deleted) return;
    const isRestorable = entry?.purgeAt !== undefined && entry.purgeAt > clock.now();
    if (!isRestorable) throw createFaxNotFoundError(faxId);
    updateEntry(transaction, entryRef, { deleted: false, purgeAt: FieldValue.delete() });
  });
}

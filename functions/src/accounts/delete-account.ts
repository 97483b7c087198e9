import type { Auth } from 'firebase-admin/auth';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/limits';

import {
  ACCOUNT_COLLECTION_NAMES,
  SCHEMA_VERSION,
  getAccountCollection,
  getAccountDirectory,
  getServerCollection,
} from '../platform/account-scope';
import { runIsolated } from '../platform/run-isolated';
import type { ServerContext } from '../platform/server-context';
import { findAccount, getAccountRef } from './account-record';
import { recordFormerUser } from './former-users';
import { quarantineNumber } from './number-pool';

/** Longer than the one-hour lifetime of an ID token. */
export const FINAL_PURGE_DELAY_MS = 2 * HOUR_MS;
/** Records deleted from each collection in one batch. */
export const PURGE_BATCH_SIZE = 300;
const BATCHES_PER_REQUEST = 1;
const BATCHES_PER_SWEEP = 10;
const ACCOUNTS_PER_SWEEP = 20;

/** Stored at `accountDeletions/<accountId>`. While it exists, the account cannot be created. */
interface DeletionRecord {
  schemaVersion: number;
  /** When the sweep next purges the account. */
  purgeAt: number;
  /** After one complete purge, a final one removes what requests in flight wrote meanwhile. */
  isFinalPurge: boolean;
}

export function getDeletionCollection(firestore: Firestore): CollectionReference<DeletionRecord> {
  return getServerCollection<DeletionRecord>(firestore, 'accountDeletions');
}

async function deleteAuthUser(auth: Auth, accountId: string): Promise<void> {
  try {
    await auth.deleteUser(accountId);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') throw error;
  }
}

/** Returns true when no record is left. */
async function deleteRecordBatch(firestore: Firestore, accountId: string): Promise<boolean> {
  const deletedCounts = await Promise.all(
    ACCOUNT_COLLECTION_NAMES.map(async (name) => {
      const collection = getAccountCollection(firestore, accountId, name);
      const { docs } = await collection.select().limit(PURGE_BATCH_SIZE).get();
      const batch = firestore.batch();
      docs.forEach((snapshot) => batch.delete(snapshot.ref));
      if (docs.length > 0) await batch.commit();
      return docs.length;
    }),
  );
  return deletedCounts.every((count) => count < PURGE_BATCH_SIZE);
}

/** Idempotent. The deletion stays due unless every step completes within `maxBatchCount`. */
async function purgeAccount(
  { firestore, auth, fileStore, clock }: ServerContext,
  accountId: string,
  { isFinalPurge, maxBatchCount }: { isFinalPurge: boolean; maxBatchCount: number },
): Promise<void> {
  await deleteAuthUser(auth, accountId);
  let isEmpty = false;
  for (let batchIndex = 0; batchIndex < maxBatchCount && !isEmpty; batchIndex++) {
    isEmpty = await deleteRecordBatch(firestore, accountId);
  }
  if (!isEmpty) return;
  await fileStore.deleteDirectory(getAccountDirectory(accountId));

  const deletionRef = getDeletionCollection(firestore).doc(accountId);
  if (isFinalPurge) await deletionRef.delete();
  else
    await deletionRef.update({ purgeAt: clock.now() + FINAL_PURGE_DELAY_MS, isFinalPurge: true });
}

/**
 * Deleting the account record takes effect at once: no job is dialled and no data is accepted
 * without it. The sweep finishes a purge that is large or interrupted.
 */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const { firestore, clock } = context;
  await firestore.runTransaction(async (transaction) => {
    const account = await findAccount(firestore, accountId, transaction);
    if (account) await recordFormerUser(context, transaction, account);
    const number = account?.incomingFaxNumber;
    if (number) quarantineNumber(context, transaction, number);
    transaction.delete(getAccountRef(firestore, accountId));
    transaction.set(getDeletionCollection(firestore).doc(accountId), {
      schemaVersion: SCHEMA_VERSION,
      purgeAt: clock.now(),
      isFinalPurge: false,
    });
  });
  await runIsolated(context.logger, 'Account purge failed', { accountId }, () =>
    purgeAccount(context, accountId, { isFinalPurge: false, maxBatchCount: BATCHES_PER_REQUEST }),
  );
}

export async function sweepDeletedAccounts(context: ServerContext): Promise<void> {
  const dueDeletions = await getDeletionCollection(context.firestore)
    .where('purgeAt', '<=', context.clock.now())
    .limit(ACCOUNTS_PER_SWEEP)
    .get();
  for (const deletion of dueDeletions.docs) {
    const { isFinalPurge } = deletion.data();
    await runIsolated(context.logger, 'Account purge failed', { accountId: deletion.id }, () =>
      purgeAccount(context, deletion.id, { isFinalPurge, maxBatchCount: BATCHES_PER_SWEEP }),
    );
  }
}

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import type { Account, SendDefaults } from '@/domain/models/account';

import type { DailyAllowance } from '../platform/settings';

/** Stored at `accounts/<id>`. Only the server and the operator write it. */
export interface AccountRecord extends Account {
  schemaVersion: number;
  sendDefaults: SendDefaults;
  /** The operator sets this to false to suspend sending. */
  canSend: boolean;
  /** The operator's override of the server-wide allowances. */
  dailyAllowance?: Partial<DailyAllowance>;
}

export function getAccountRef(
  firestore: Firestore,
  accountId: string,
): DocumentReference<AccountRecord> {
  return firestore.collection('accounts').doc(accountId) as DocumentReference<AccountRecord>;
}

/** Returns null when the account was never created or has been deleted. */
export async function findAccount(
  firestore: Firestore,
  accountId: string,
  transaction?: Transaction,
): Promise<AccountRecord | null> {
  const accountRef = getAccountRef(firestore, accountId);
  const snapshot = await (transaction ? transaction.get(accountRef) : accountRef.get());
  return snapshot.data() ?? null;
}

/**
 * Throws `unauthenticated` when the account does not exist. An ID token outlives its account by up
 * to an hour, so every endpoint that creates data calls this first.
 */
export async function requireAccount(
  firestore: Firestore,
  accountId: string,
  transaction?: Transaction,
): Promise<AccountRecord> {
  const account = await findAccount(firestore, accountId, transaction);
  if (!account) {
    throw new ApiError('unauthenticated', 'The account was deleted, or createAccount has not run');
  }
  return account;
}

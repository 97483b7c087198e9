import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/limits';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { getAccountRef, requireAccount } from './account-record';

/** Senders keep dialling a number long after its owner has left. */
export const NUMBER_QUARANTINE_MS = 180 * DAY_MS;

/** Stored at `faxNumbers/<E.164 number>`. */
interface FaxNumberRecord {
  schemaVersion: number;
  /** Null after the owner's account was deleted. */
  accountId: string | null;
  /** The end of the quarantine. Present only while `accountId` is null. */
  reusableAt?: number;
}

/** Stored at `counters/numberPool`. */
interface PoolCounterRecord {
  schemaVersion: number;
  nextPoolIndex: number;
}

export function getFaxNumberCollection(firestore: Firestore): CollectionReference<FaxNumberRecord> {
  return getServerCollection<FaxNumberRecord>(firestore, 'faxNumbers');
}

/** An unreachable carrier counts as an empty pool, so that sign-in still succeeds. */
async function fetchPoolNumber(context: ServerContext, poolIndex: number): Promise<string | null> {
  try {
    return await context.carrier.assignNumber(poolIndex);
  } catch (error) {
    context.logger.error('carrier.assignNumber failed', { poolIndex, error: String(error) });
    return null;
  }
}

/** Writes to `transaction` only when it returns a number. */
async function takeUnusedNumber(
  context: ServerContext,
  transaction: Transaction,
): Promise<string | null> {
  const { firestore } = context;
  const counters = getServerCollection<PoolCounterRecord>(firestore, 'counters');
  const counter = await transaction.get(counters.doc('numberPool'));

  for (let poolIndex = counter.data()?.nextPoolIndex ?? 0; ; poolIndex++) {
    const number = await fetchPoolNumber(context, poolIndex);
    if (number === null) return null;
    // The operator may have reordered the pool, or listed a number twice.
    if ((await transaction.get(getFaxNumberCollection(firestore).doc(number))).exists) continue;
    transaction.set(counter.ref, { schemaVersion: SCHEMA_VERSION, nextPoolIndex: poolIndex + 1 });
    return number;
  }
}

async function findReusableNumber(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
): Promise<string | null> {
  const query = getFaxNumberCollection(firestore).where('reusableAt', '<=', clock.now()).limit(1);
  return (await transaction.get(query)).docs[0]?.id ?? null;
}

/** Returns the account's number, assigning one if it has none. Null means the pool is empty. */
export function assignIncomingNumber(
  context: ServerContext,
  accountId: string,
): Promise<string | null> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const account = await requireAccount(firestore, accountId, transaction);
    if (account.incomingFaxNumber !== null) return account.incomingFaxNumber;

    const number =
      (await takeUnusedNumber(context, transaction)) ??
      (await findReusableNumber(context, transaction));
    if (number === null) return null;
    transaction.set(getFaxNumberCollection(firestore).doc(number), {
      schemaVersion: SCHEMA_VERSION,
      accountId,
    });
    transaction.update(getAccountRef(firestore, accountId), { incomingFaxNumber: number });
    return number;
  });
}

export function quarantineNumber(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  number: string,
): void {
  transaction.set(getFaxNumberCollection(firestore).doc(number), {
    schemaVersion: SCHEMA_VERSION,
    accountId: null,
    reusableAt: clock.now() + NUMBER_QUARANTINE_MS,
  });
}

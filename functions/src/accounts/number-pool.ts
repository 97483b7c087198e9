import {
  type CollectionReference,
  FieldValue,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import { DAY_MS } from '@/domain/limits';
import { e164Schema } from '@/domain/models/primitives';

import { SCHEMA_VERSION, getServerCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { tryConditionalWrite } from '../platform/write-conflict';
import { getAccountRef } from './account-record';

/** Senders keep dialling a number long after its owner has left. */
export const NUMBER_QUARANTINE_MS = 180 * DAY_MS;
const MAX_CLAIM_ATTEMPTS = 50;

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

function getFaxNumberCollection(firestore: Firestore): CollectionReference<FaxNumberRecord> {
  return getServerCollection<FaxNumberRecord>(firestore, 'faxNumbers');
}

/** Returns the id of the account that receives faxes at `number`, or null. */
export async function findNumberOwnerId(
  firestore: Firestore,
  number: string,
): Promise<string | null> {
  // Any other string may be invalid as a document id.
  if (!e164Schema.safeParse(number).success) return null;
  return (await getFaxNumberCollection(firestore).doc(number).get()).data()?.accountId ?? null;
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

async function claimUnusedNumber(
  context: ServerContext,
  batch: WriteBatch,
  accountId: string,
): Promise<string | null> {
  const counters = getServerCollection<PoolCounterRecord>(context.firestore, 'counters');
  const counter = await counters.doc('numberPool').get();

  for (let poolIndex = counter.data()?.nextPoolIndex ?? 0; ; poolIndex++) {
    const number = await fetchPoolNumber(context, poolIndex);
    if (number === null) return null;
    const numberRef = getFaxNumberCollection(context.firestore).doc(number);
    // The counter is only a starting point: it can lag, and the operator can reorder the pool.
    if ((await numberRef.get()).exists) continue;
    batch.create(numberRef, { schemaVersion: SCHEMA_VERSION, accountId });
    batch.set(counter.ref, { schemaVersion: SCHEMA_VERSION, nextPoolIndex: poolIndex + 1 });
    return number;
  }
}

async function claimReusableNumber(
  { firestore, clock }: ServerContext,
  batch: WriteBatch,
  accountId: string,
): Promise<string | null> {
  const query = getFaxNumberCollection(firestore).where('reusableAt', '<=', clock.now()).limit(1);
  const [record] = (await query.get()).docs;
  if (!record) return null;
  const changes = { accountId, reusableAt: FieldValue.delete() };
  batch.update(record.ref, changes, { lastUpdateTime: record.updateTime });
  return record.id;
}

/** Returns the account's number, assigning one if it has none. Null means the pool is empty. */
export async function assignIncomingNumber(
  context: ServerContext,
  accountId: string,
): Promise<string | null> {
  for (let attemptIndex = 0; attemptIndex < MAX_CLAIM_ATTEMPTS; attemptIndex++) {
    const account = await getAccountRef(context.firestore, accountId).get();
    const currentNumber = account.data()?.incomingFaxNumber ?? null;
    if (!account.exists || currentNumber !== null) return currentNumber;

    const batch = context.firestore.batch();
    const incomingFaxNumber =
      (await claimUnusedNumber(context, batch, accountId)) ??
      (await claimReusableNumber(context, batch, accountId));
    if (incomingFaxNumber === null) return null;
    batch.update(account.ref, { incomingFaxNumber }, { lastUpdateTime: account.updateTime });
    if (await tryConditionalWrite(batch.commit())) return incomingFaxNumber;
  }
  throw new ApiError('server_busy', `${MAX_CLAIM_ATTEMPTS} number claims in a row conflicted`);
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

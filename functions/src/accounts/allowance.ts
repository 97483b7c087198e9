import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { ApiError } from '@/domain/api/errors';
import { DAY_MS } from '@/domain/limits';

import { SCHEMA_VERSION, getAccountCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import type { DailyAllowance } from '../platform/settings';
import type { AccountRecord } from './account-record';

export type AllowanceName = keyof DailyAllowance;

/** Stored at `usage/<AllowanceName>`. One record each, so uploads never contend with calls. */
export interface UsageRecord {
  schemaVersion: number;
  /** Midnight UTC at the start of the day that `usedAmount` counts. */
  dayStartedAt: number;
  usedAmount: number;
}

/** Today's state of one allowance, valid within the transaction that read it. */
export interface Allowance {
  name: AllowanceName;
  limit: number;
  usedAmount: number;
  dayStartedAt: number;
  usageRef: DocumentReference<UsageRecord>;
}

export function getUsageCollection(
  firestore: Firestore,
  accountId: string,
): CollectionReference<UsageRecord> {
  return getAccountCollection<UsageRecord>(firestore, accountId, 'usage');
}

/** The read half: call it before the transaction's first write. */
export async function readAllowance(
  { firestore, clock, settings }: ServerContext,
  transaction: Transaction | null,
  account: AccountRecord,
  name: AllowanceName,
): Promise<Allowance> {
  const usageRef = getUsageCollection(firestore, account.id).doc(name);
  const usage = (await (transaction ? transaction.get(usageRef) : usageRef.get())).data();
  const dayStartedAt = Math.floor(clock.now() / DAY_MS) * DAY_MS;
  return {
    name,
    limit: account.dailyAllowance?.[name] ?? settings.dailyAllowance[name],
    usedAmount: usage?.dayStartedAt === dayStartedAt ? usage.usedAmount : 0,
    dayStartedAt,
    usageRef,
  };
}

export function hasAllowance(allowance: Allowance, amount: number): boolean {
  return allowance.usedAmount + amount <= allowance.limit;
}

/** Throws `allowance_exceeded` when `amount` is more than what remains today. */
function assertAllowance(allowance: Allowance, amount: number): void {
  if (hasAllowance(allowance, amount)) return;
  const { name, limit, usedAmount, dayStartedAt } = allowance;
  throw new ApiError(
    'allowance_exceeded',
    `The daily ${name} allowance is ${limit}: ${usedAmount} used, ${amount} requested`,
    { allowance: name, limit, resetsAt: dayStartedAt + DAY_MS },
  );
}

/** The write half. Throws as `assertAllowance` does; repeated charges accumulate in `allowance`. */
export function chargeAllowance(
  transaction: Transaction,
  allowance: Allowance,
  amount: number,
): void {
  assertAllowance(allowance, amount);
  allowance.usedAmount += amount;
  transaction.set(allowance.usageRef, {
    schemaVersion: SCHEMA_VERSION,
    dayStartedAt: allowance.dayStartedAt,
    usedAmount: allowance.usedAmount,
  });
}

/**
 * Call it before rendering, so that a render that fails is charged too. It uses no transaction,
 * because an account's renders run concurrently; together they can slightly exceed the limit.
 */
export async function chargeRenderedPages(
  context: ServerContext,
  account: AccountRecord,
  pageCount: number,
): Promise<void> {
  const allowance = await readAllowance(context, null, account, 'renderedPages');
  assertAllowance(allowance, pageCount);
  const isFirstChargeToday = allowance.usedAmount === 0;
  const usage = {
    schemaVersion: SCHEMA_VERSION,
    dayStartedAt: allowance.dayStartedAt,
    usedAmount: isFirstChargeToday ? pageCount : FieldValue.increment(pageCount),
  };
  await allowance.usageRef.set(usage, { merge: true });
}

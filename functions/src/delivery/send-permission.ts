import type { Transaction } from 'firebase-admin/firestore';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { ApiError } from '@/domain/api/errors';

import type { AccountRecord } from '../accounts/account-record';
import { chargeAllowance, readAllowance } from '../accounts/allowance';
import type { ServerContext } from '../platform/server-context';
import type { ServerSettings } from '../platform/settings';

/** Returns null when the account may call `toNumber`. A null `account` has been deleted. */
export function getRefusalReason(
  { allowedCountries }: ServerSettings,
  account: AccountRecord | null,
  toNumber: string,
): 'cannot_send' | 'destination_not_allowed' | null {
  if (!account?.canSend) return 'cannot_send';
  if (allowedCountries.length === 0) return null;
  const country = parsePhoneNumberFromString(toNumber)?.country;
  return country && allowedCountries.includes(country) ? null : 'destination_not_allowed';
}

export function assertCanSend(
  settings: ServerSettings,
  account: AccountRecord,
  toNumbers: string[],
): void {
  for (const number of toNumbers) {
    const reason = getRefusalReason(settings, account, number);
    if (reason === 'cannot_send')
      throw new ApiError(reason, 'The account has canSend set to false');
    if (reason) throw new ApiError(reason, 'A recipient is outside ALLOWED_COUNTRIES', { number });
  }
}

/** Reads, then writes: call it between the transaction's other reads and its other writes. */
export async function chargeSending(
  context: ServerContext,
  transaction: Transaction,
  account: AccountRecord,
  { pageCount, callCount }: { pageCount: number; callCount: number },
): Promise<void> {
  const [pageAllowance, callAllowance] = await Promise.all([
    readAllowance(context, transaction, account, 'pages'),
    readAllowance(context, transaction, account, 'calls'),
  ]);
  if (pageCount > 0) chargeAllowance(transaction, pageAllowance, pageCount);
  if (callCount > 0) chargeAllowance(transaction, callAllowance, callCount);
}

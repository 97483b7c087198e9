import { isSupportedCountry } from 'libphonenumber-js/max';

import { ApiError } from '@/domain/api/errors';
import type { SendDefaults } from '@/domain/models/account';

import type { ServerContext } from '../platform/server-context';
import { getAccountRef, requireAccount } from './account-record';

export async function saveSendDefaults(
  { firestore }: ServerContext,
  accountId: string,
  sendDefaults: SendDefaults,
): Promise<void> {
  if (!isSupportedCountry(sendDefaults.defaultCountry)) {
    throw new ApiError(
      'invalid_request',
      `sendDefaults.defaultCountry is not a known country: ${sendDefaults.defaultCountry}`,
    );
  }
  await firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, accountId, transaction);
    transaction.update(getAccountRef(firestore, accountId), { sendDefaults });
  });
}

import { ApiError } from '@/domain/api/errors';
import { type Account, INITIAL_SEND_DEFAULTS, accountSchema } from '@/domain/models/account';

import type { Caller } from '../http/handler-types';
import { SCHEMA_VERSION } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { tryConditionalWrite } from '../platform/write-conflict';
import { type AccountRecord, findAccount, getAccountRef, requireAccount } from './account-record';
import { getDeletionCollection } from './delete-account';
import { assignIncomingNumber } from './number-pool';

async function insertAccount(
  { firestore, clock }: ServerContext,
  caller: Caller,
): Promise<AccountRecord> {
  const { accountId, googleSub, displayName } = caller;
  if ((await getDeletionCollection(firestore).doc(accountId).get()).exists) {
    throw new ApiError('unauthenticated', 'The ID token belongs to a deleted account');
  }

  const account: AccountRecord = {
    schemaVersion: SCHEMA_VERSION,
    id: accountId,
    googleSub,
    displayName,
    incomingFaxNumber: null,
    createdAt: clock.now(),
    sendDefaults: INITIAL_SEND_DEFAULTS,
    canSend: true,
  };
  const isCreated = await tryConditionalWrite(getAccountRef(firestore, accountId).create(account));
  return isCreated ? account : requireAccount(firestore, accountId);
}

/** The app calls this on each launch, so an account that has its number costs one read. */
export async function createAccount(context: ServerContext, caller: Caller): Promise<Account> {
  const account =
    (await findAccount(context.firestore, caller.accountId)) ??
    (await insertAccount(context, caller));
  const incomingFaxNumber =
    account.incomingFaxNumber ?? (await assignIncomingNumber(context, account.id));
  if (incomingFaxNumber === null) {
    context.logger.error('No incoming number is available', { accountId: account.id });
  }
  return accountSchema.parse({ ...account, incomingFaxNumber });
}

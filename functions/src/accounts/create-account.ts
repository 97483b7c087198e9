import { ApiError } from '@/domain/api/errors';
import { type Account, INITIAL_SEND_DEFAULTS, accountSchema } from '@/domain/models/account';

import type { Caller } from '../http/handler-types';
import { SCHEMA_VERSION } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { tryConditionalWrite } from '../platform/write-conflict';
import { type AccountRecord, findAccount, getAccountRef, requireAccount } from './account-record';
import { getUsageCollection } from './allowance';
import { getDeletionCollection } from './delete-account';
import { MAX_QUARANTINED_NUMBER_COUNT, findFormerUser } from './former-users';
import { assignIncomingNumber } from './number-pool';

async function insertAccount(
  { firestore, clock }: ServerContext,
  caller: Caller,
): Promise<AccountRecord> {
  const { accountId, googleSub, displayName } = caller;
  if ((await getDeletionCollection(firestore).doc(accountId).get()).exists) {
    throw new ApiError('unauthenticated', 'The ID token belongs to a deleted account');
  }

  const formerUser = await findFormerUser(firestore, googleSub);
  const account: AccountRecord = {
    schemaVersion: SCHEMA_VERSION,
    id: accountId,
    googleSub,
    displayName,
    incomingFaxNumber: null,
    createdAt: clock.now(),
    sendDefaults: INITIAL_SEND_DEFAULTS,
    canSend: true,
    ...formerUser?.operatorFields,
  };
  const batch = firestore.batch().create(getAccountRef(firestore, accountId), account);
  for (const [name, usage] of Object.entries(formerUser?.usage ?? {})) {
    batch.set(getUsageCollection(firestore, accountId).doc(name), usage);
  }
  const isCreated = await tryConditionalWrite(batch.commit());
  return isCreated ? account : requireAccount(firestore, accountId);
}

async function requestNumber(
  context: ServerContext,
  { id: accountId, googleSub }: AccountRecord,
): Promise<string | null> {
  const formerUser = await findFormerUser(context.firestore, googleSub);
  if (formerUser && formerUser.quarantinedNumberCount >= MAX_QUARANTINED_NUMBER_COUNT) {
    context.logger.warn('The user has deleted too many accounts to get a number', { accountId });
    return null;
  }
  const number = await assignIncomingNumber(context, accountId);
  if (number === null) context.logger.error('No incoming number is available', { accountId });
  return number;
}

/** The app calls this on each launch, so an account that has its number costs one read. */
export async function createAccount(context: ServerContext, caller: Caller): Promise<Account> {
  const account =
    (await findAccount(context.firestore, caller.accountId)) ??
    (await insertAccount(context, caller));
  const incomingFaxNumber = account.incomingFaxNumber ?? (await requestNumber(context, account));
  return accountSchema.parse({ ...account, incomingFaxNumber });
}

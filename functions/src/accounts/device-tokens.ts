import { hash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { ParsedRequest } from '@/domain/api/calls';

import { SCHEMA_VERSION, getAccountCollection } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { requireAccount } from './account-record';

export const MAX_DEVICE_TOKEN_COUNT = 20;

type DeviceToken = ParsedRequest<'registerDeviceToken'>;

/** Stored at `deviceTokens/<id>`. */
interface DeviceTokenRecord extends DeviceToken {
  schemaVersion: number;
  /** The SHA-256 of `pushToken`, which can be too long for a document id. */
  id: string;
  accountId: string;
  registeredAt: number;
}

function getTokenCollection(
  firestore: Firestore,
  accountId: string,
): CollectionReference<DeviceTokenRecord> {
  return getAccountCollection<DeviceTokenRecord>(firestore, accountId, 'deviceTokens');
}

/** Takes the token from any other account, and evicts this account's oldest past the limit. */
export async function registerDeviceToken(
  { firestore, clock }: ServerContext,
  accountId: string,
  deviceToken: DeviceToken,
): Promise<void> {
  const id = hash('sha256', deviceToken.pushToken);
  const collection = getTokenCollection(firestore, accountId);
  await firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, accountId, transaction);
    const [registrations, ownTokens] = await Promise.all([
      transaction.get(firestore.collectionGroup('deviceTokens').where('id', '==', id)),
      transaction.get(collection.orderBy('registeredAt', 'desc')),
    ]);
    const movedTokens = registrations.docs.filter((token) => token.get('accountId') !== accountId);
    const evictedTokens = ownTokens.docs
      .filter((token) => token.id !== id)
      .slice(MAX_DEVICE_TOKEN_COUNT - 1);

    for (const token of [...movedTokens, ...evictedTokens]) transaction.delete(token.ref);
    transaction.set(collection.doc(id), {
      ...deviceToken,
      schemaVersion: SCHEMA_VERSION,
      id,
      accountId,
      registeredAt: clock.now(),
    });
  });
}

export async function unregisterDeviceToken(
  { firestore }: ServerContext,
  accountId: string,
  pushToken: string,
): Promise<void> {
  await getTokenCollection(firestore, accountId).doc(hash('sha256', pushToken)).delete();
}

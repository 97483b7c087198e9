import type { ParsedRequest } from '@/domain/api/calls';
import { ApiError } from '@/domain/api/errors';
import { getSignatureImagePath } from '@/domain/api/file-paths';
import { MAX_SIGNATURE_COUNT, type Signature, signatureSchema } from '@/domain/models/signature';

import { requireAccount } from '../accounts/account-record';
import { SCHEMA_VERSION } from '../platform/account-scope';
import type { ServerContext } from '../platform/server-context';
import { getCollection } from './records';

export function createSignatureNotFoundError(signatureId: string): ApiError {
  return new ApiError('not_found', `Signature ${signatureId} does not exist`);
}

/** A Signature is immutable: saving an id again returns the stored one. */
export async function saveSignature(
  { firestore, clock }: ServerContext,
  accountId: string,
  { signatureId, drawing }: ParsedRequest<'saveSignature'>,
): Promise<Signature> {
  await requireAccount(firestore, accountId);
  const collection = getCollection(firestore, accountId, 'signatures');
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(collection);
    const existing = docs.find(({ id }) => id === signatureId);
    if (existing) return signatureSchema.parse(existing.data());
    if (docs.length >= MAX_SIGNATURE_COUNT) {
      throw new ApiError('too_many_signatures', `The account has ${docs.length} signatures`, {
        maxSignatureCount: MAX_SIGNATURE_COUNT,
      });
    }
    const signature = {
      id: signatureId,
      imageUrl: getSignatureImagePath(signatureId),
      drawing,
      createdAt: clock.now(),
    };
    transaction.set(collection.doc(signatureId), {
      ...signature,
      schemaVersion: SCHEMA_VERSION,
      accountId,
    });
    return signature;
  });
}

/** Newest first. */
export async function listSignatures(
  { firestore }: ServerContext,
  accountId: string,
): Promise<Signature[]> {
  const { docs } = await getCollection(firestore, accountId, 'signatures')
    .orderBy('createdAt', 'desc')
    .get();
  return docs.map((snapshot) => signatureSchema.parse(snapshot.data()));
}

export async function buildSignatureImage(
  { firestore, renderer }: ServerContext,
  accountId: string,
  signatureId: string,
): Promise<Uint8Array> {
  const snapshot = await getCollection(firestore, accountId, 'signatures').doc(signatureId).get();
  const signature = snapshot.data();
  if (!signature) throw createSignatureNotFoundError(signatureId);
  return renderer.runTask('renderSignature', [signature.drawing]);
}

import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import * as z from 'zod/v3';

import { hasErrorCode } from '@/domain/api/errors';
import { getSignatureImagePath } from '@/domain/api/file-paths';
import { type Signature, type SignatureDrawing, signatureSchema } from '@/domain/models/signature';

import { getServerTime } from '../server-clock';
import type { Session } from '../session';

// A signature is "pending" from when it is saved on this device until the server lists it.

export const signatureListSchema = z.array(signatureSchema);

const runExclusively = pLimit(1);

export async function readPendingSignatures({ values }: Session): Promise<Signature[]> {
  return (await values.readValue('pending-signatures', signatureListSchema)) ?? [];
}

function updatePendingSignatures(
  session: Session,
  update: (signatures: Signature[]) => Signature[],
): Promise<Signature[]> {
  return runExclusively(async () => {
    const signatures = update(await readPendingSignatures(session));
    await session.values.writeValue('pending-signatures', signatures);
    return signatures;
  });
}

/** Needs no connection: the next `syncSignatures` uploads it. */
export async function addPendingSignature(
  session: Session,
  drawing: SignatureDrawing,
): Promise<Signature> {
  const id = randomUUID();
  const signature = {
    id,
    drawing,
    imageUrl: getSignatureImagePath(id),
    createdAt: getServerTime(),
  };
  await updatePendingSignatures(session, (pending) => [signature, ...pending]);
  return signature;
}

/** Uploads the pending signatures, and returns all of the account's, newest first. */
export async function syncSignatures(session: Session): Promise<Signature[]> {
  for (const { id, drawing } of await readPendingSignatures(session)) {
    try {
      await session.api.call('saveSignature', { signatureId: id, drawing });
    } catch (error) {
      // Another device filled the account. The signature stays pending until there is room.
      if (!hasErrorCode(error, 'too_many_signatures')) throw error;
    }
  }
  const { signatures } = await session.api.call('listSignatures', {});
  const listedIds = new Set(signatures.map(({ id }) => id));
  const stillPending = await updatePendingSignatures(session, (pending) =>
    pending.filter(({ id }) => !listedIds.has(id)),
  );
  return [...stillPending, ...signatures];
}

/** Needs a connection unless the signature is pending. */
export async function deleteSignature(session: Session, signatureId: string): Promise<void> {
  const isPending = (await readPendingSignatures(session)).some(({ id }) => id === signatureId);
  try {
    await session.api.call('deleteItem', { kind: 'signature', id: signatureId });
  } catch (error) {
    const isAbsentFromServer =
      hasErrorCode(error, 'not_found') || (isPending && hasErrorCode(error, 'offline'));
    if (!isAbsentFromServer) throw error;
  }
  await updatePendingSignatures(session, (pending) =>
    pending.filter(({ id }) => id !== signatureId),
  );
}

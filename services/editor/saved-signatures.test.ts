import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/domain/api/errors';
import type { Signature } from '@/domain/models/signature';
import { type FakeApiHandlers, installFakeApi } from '@/test/app/support/fake-api';
import { createFakeAuth, createFakeServices } from '@/test/app/support/fake-services';
import storedSignatures from '@/test/fixtures/device-v1/pending-signatures.json';

import { createSession } from '../session';
import { addPendingSignature, deleteSignature, syncSignatures } from './saved-signatures';

const DRAWING = { path: 'M3 3L97 47', width: 100, height: 50, strokeWidth: 3 };
const rejectAsOffline = () => Promise.reject(new ApiError('offline', 'No route'));
const OFFLINE_API = {
  saveSignature: rejectAsOffline,
  listSignatures: rejectAsOffline,
  deleteItem: rejectAsOffline,
};

/** Each call is a new run of the app on the same device, against an account with no signatures. */
function startSession(overrides: FakeApiHandlers = {}) {
  const serverSignatures: Signature[] = [];
  installFakeApi({
    saveSignature({ signatureId, drawing }) {
      serverSignatures.unshift({ id: signatureId, drawing, imageUrl: '', createdAt: 1 });
      return { signature: serverSignatures[0] };
    },
    listSignatures: () => ({ signatures: serverSignatures }),
    ...overrides,
  });
  const session = createSession(
    createFakeServices({ auth: createFakeAuth('account-1') }),
    'account-1',
  );
  return { session, serverSignatures };
}

test('a signature saved offline is uploaded once after a restart', async () => {
  const offlineSession = startSession(OFFLINE_API).session;
  const { id } = await addPendingSignature(offlineSession, DRAWING);
  await expect(syncSignatures(offlineSession)).rejects.toMatchObject({ code: 'offline' });

  const { session, serverSignatures } = startSession();
  await syncSignatures(session);
  await syncSignatures(session);

  expect(serverSignatures).toMatchObject([{ id, drawing: DRAWING }]);
});

test('a signature saved and deleted offline is never uploaded', async () => {
  const { session } = startSession(OFFLINE_API);
  await deleteSignature(session, (await addPendingSignature(session, DRAWING)).id);
  expect(await syncSignatures(startSession().session)).toEqual([]);
});

test('deleting an uploaded signature fails offline', async () => {
  await expect(
    deleteSignature(startSession(OFFLINE_API).session, 'uploaded'),
  ).rejects.toMatchObject({ code: 'offline' });
});

test('a signature that a full account refuses stays on the device', async () => {
  const { session } = startSession({
    saveSignature: () => Promise.reject(new ApiError('too_many_signatures', 'Full')),
  });
  const signature = await addPendingSignature(session, DRAWING);
  expect(await syncSignatures(session)).toEqual([signature]);
});

test('pending signatures stored in format version 1 are read', async () => {
  await AsyncStorage.setItem(
    'accounts/account-1/pending-signatures',
    JSON.stringify(storedSignatures),
  );
  expect(await syncSignatures(startSession().session)).toMatchObject([{ id: 'signature-1' }]);
});

import { ApiError, type ApiErrorCode } from '@/domain/api/errors';
import { type FakeApiHandlers, installFakeApi } from '@/test/app/support/fake-api';
import { createFakeAuth } from '@/test/app/support/fake-services';

import { createApiClient } from './api-client';

function createClient(handlers: FakeApiHandlers = {}, signedInAccountId = 'owner') {
  const requests = installFakeApi(handlers);
  const auth = createFakeAuth(signedInAccountId);
  return { api: createApiClient('http://api.test', auth, 'owner'), auth, requests };
}

function createFailingHandler(code: ApiErrorCode) {
  return (): never => {
    throw new ApiError(code, 'Simulated failure');
  };
}

test('requests time out after 20 seconds', async () => {
  const { api, requests } = createClient();
  await api.call('getDefaults', {});
  expect(requests[0].timeout).toBe(20_000);
});

test.each(['timeout', 'offline', 'cannot_send'] as const)('a call reports %s', async (code) => {
  const { api } = createClient({ getDefaults: createFailingHandler(code) });
  await expect(api.call('getDefaults', {})).rejects.toMatchObject({ code });
});

test('a proxy’s 403 with an HTML page is service_unavailable, not cannot_send', async () => {
  const { api } = createClient({ getDefaults: createFailingHandler('service_unavailable') });
  await expect(api.call('getDefaults', {})).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a failed download reports the code in its binary body', async () => {
  const { api } = createClient({ downloadFile: createFailingHandler('not_found') });
  await expect(api.downloadFile('/pages/a/image.png')).rejects.toMatchObject({ code: 'not_found' });
});

test('a 401 repeats the request with a refreshed token', async () => {
  const deleteAccount = jest
    .fn(() => ({}))
    .mockImplementationOnce(createFailingHandler('unauthenticated'));
  const { api, requests } = createClient({ deleteAccount });
  await api.call('deleteAccount', {});
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer token',
    'Bearer refreshed-token',
  ]);
});

test('a second 401 signs out', async () => {
  const { api, auth } = createClient({ getDefaults: createFailingHandler('unauthenticated') });
  await expect(api.call('getDefaults', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(auth.currentUser).toBeNull();
});

test('an expired token that cannot be refreshed offline does not sign out', async () => {
  const { api, auth } = createClient();
  auth.getIdToken.mockRejectedValue({ code: 'auth/network-request-failed' });
  await expect(api.call('getDefaults', {})).rejects.toMatchObject({ code: 'offline' });
  expect(auth.currentUser).not.toBeNull();
});

test('a client sends nothing once another account has signed in', async () => {
  const { api, auth, requests } = createClient({}, 'another-account');
  await expect(api.call('getDefaults', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(requests).toEqual([]);
  expect(auth.currentUser?.uid).toBe('another-account');
});

test('uploading a view sends only the bytes of that view', async () => {
  const uploadBytes = jest.fn();
  const { api } = createClient({ uploadBytes });
  await api.uploadBytes('/uploads/a/chunks/0', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  expect([...uploadBytes.mock.calls[0][1]]).toEqual([2, 3]);
});

import { randomBytes, randomUUID } from 'node:crypto';

import { getUploadChunkPath } from '@/domain/api/file-paths';
import { MAX_FAX_BYTES, MEGABYTE, UPLOAD_CHUNK_BYTES } from '@/domain/limits';
import { readUpload } from '@/functions/src/documents/uploads';
import type { ApiUser } from '@/test/support/api-user';
import { renderSource, uploadChunk } from '@/test/support/documents';
import { createSender } from '@/test/support/sender';
import { type TestServer, startTestServer } from '@/test/support/test-server';

const bytes = randomBytes(2 * UPLOAD_CHUNK_BYTES + 10);
let server: TestServer;
let user: ApiUser;
let uploadId: string;

beforeAll(async () => {
  server = await startTestServer({ DAILY_UPLOAD_ALLOWANCE_MB: '30' });
  user = await server.createUser();
});
afterAll(() => server.close());
beforeEach(() => {
  uploadId = randomUUID();
});

const startUpload = (byteCount = bytes.length) => user.call('startUpload', { uploadId, byteCount });

test('a resumed upload asks only for its missing chunks', async () => {
  await startUpload();
  await uploadChunk(user, uploadId, bytes, 1);
  expect(await startUpload()).toEqual({ missingChunkIndexes: [0, 2] });
});

test('chunks may arrive at once, out of order and twice', async () => {
  await startUpload();
  await Promise.all([2, 0, 1, 2].map((index) => uploadChunk(user, uploadId, bytes, index)));
  const file = await readUpload(server.context, user.accountId, uploadId);
  expect(bytes.equals(file.bytes)).toBe(true);
});

test.each([
  ['0', 10],
  ['3', 10],
  ['first', UPLOAD_CHUNK_BYTES],
])('chunk %s of %i bytes is refused', async (chunkIndex, byteCount) => {
  await startUpload();
  await expect(
    user.putFile(getUploadChunkPath(uploadId, chunkIndex), bytes.subarray(0, byteCount)),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

test('an incomplete upload cannot be rendered', async () => {
  await startUpload();
  await expect(renderSource(user, { kind: 'file', uploadId })).rejects.toMatchObject({
    code: 'upload_missing',
  });
});

test.each([
  [0, 'file_empty'],
  [MAX_FAX_BYTES + 1, 'too_many_bytes'],
])('a byteCount of %i is refused with %s', async (byteCount, code) => {
  await expect(startUpload(byteCount)).rejects.toMatchObject({ code });
});

test('an upload is charged to the allowance once, however often it resumes', async () => {
  const { call } = await server.createUser();
  await call('startUpload', { uploadId, byteCount: MAX_FAX_BYTES });
  await call('startUpload', { uploadId, byteCount: MAX_FAX_BYTES });
  await expect(
    call('startUpload', { uploadId: 'second', byteCount: 11 * MEGABYTE }),
  ).rejects.toMatchObject({ code: 'allowance_exceeded' });
});

test('one-byte uploads are limited in number', async () => {
  const sender = await createSender(server, 1);
  await sender.updateAccount({ dailyAllowance: { uploadBytes: 100_000 } });
  await sender.call('startUpload', { uploadId, byteCount: 1 });
  await expect(
    sender.call('startUpload', { uploadId: 'second', byteCount: 1 }),
  ).rejects.toMatchObject({ code: 'allowance_exceeded' });
});

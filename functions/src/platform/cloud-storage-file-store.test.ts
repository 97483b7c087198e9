import { startCloudStorageDouble } from '@/test/support/cloud-storage-double';

import { createCloudStorageFileStore } from './cloud-storage-file-store';
import type { FileStore } from './file-store';

const BUCKET_NAME = 'demo-hoopoe.firebasestorage.app';
const PATH = 'accounts/a1/pages/p1/page.png';
const BYTES = Buffer.from(Array.from({ length: 256 }, (_, index) => index));

let storage: Awaited<ReturnType<typeof startCloudStorageDouble>>;
let fileStore: FileStore;

beforeEach(async () => {
  storage = await startCloudStorageDouble(BUCKET_NAME);
  fileStore = createCloudStorageFileStore(BUCKET_NAME, {
    apiEndpoint: storage.origin,
    projectId: 'demo-hoopoe',
  });
});
afterEach(() => storage.close());

function writeFiles(paths: string[]) {
  return Promise.all(paths.map((path) => fileStore.writeFile(path, BYTES, 'image/png')));
}

test('reads the bytes that were written', async () => {
  await writeFiles([PATH]);
  expect(await fileStore.readFile(PATH)).toEqual(BYTES);
});

test('stores the content type', async () => {
  await writeFiles([PATH]);
  expect(storage.objects.get(PATH)?.contentType).toBe('image/png');
});

test('writes only the viewed range of a Uint8Array', async () => {
  await fileStore.writeFile(PATH, new Uint8Array([1, 2, 3, 4]).subarray(1, 3), 'image/png');
  expect(await fileStore.readFile(PATH)).toEqual(Buffer.from([2, 3]));
});

test('returns null for a missing file', async () => {
  expect(await fileStore.readFile(PATH)).toBeNull();
});

test('rejects a read that is denied', async () => {
  storage.failureStatuses.push(403);
  await expect(fileStore.readFile(PATH)).rejects.toMatchObject({ code: 403 });
});

test('rejects a download whose checksum differs', async () => {
  await writeFiles([PATH]);
  storage.objects.get(PATH)!.bytes[0] ^= 1;
  await expect(fileStore.readFile(PATH)).rejects.toMatchObject({
    code: 'CONTENT_DOWNLOAD_MISMATCH',
  });
});

test('retries a write after a transient error', async () => {
  storage.failureStatuses.push(503);
  await writeFiles([PATH]);
  expect(storage.objects.get(PATH)?.bytes).toEqual(BYTES);
});

test('deletes a directory across list pages, and no sibling with the same prefix', async () => {
  const siblingPath = 'accounts/a10/0';
  await writeFiles([siblingPath, ...[0, 1, 2, 3, 4].map((index) => `accounts/a1/pages/${index}`)]);
  await fileStore.deleteDirectory('accounts/a1');
  expect([...storage.objects.keys()]).toEqual([siblingPath]);
});

test('allows concurrent deletions of one directory', async () => {
  await writeFiles([PATH]);
  await Promise.all([0, 1, 2].map(() => fileStore.deleteDirectory('accounts/a1')));
  expect(storage.objects.size).toBe(0);
});

import { randomUUID } from 'node:crypto';

import { MEGABYTE } from '@/domain/limits';

import type { ApiClient } from '../api/api-client';
import { createFileCache } from './file-cache';
import { createLocalFileStore } from './local-file-store';
import type { LocalFileStore } from './local-file-store.types';

const IMAGE_PATH = '/pages/a/image.png';

function createTestCache(overrides: Partial<LocalFileStore> = {}) {
  const downloadFile = jest.fn(async () => Uint8Array.of(1, 2, 3));
  const files = { ...createLocalFileStore(randomUUID(), 'cache'), ...overrides };
  return { downloadFile, cache: createFileCache({ downloadFile } as unknown as ApiClient, files) };
}

test('concurrent and later requests for a file share one download', async () => {
  const { cache, downloadFile } = createTestCache();
  await Promise.all([cache.getFileUri(IMAGE_PATH), cache.prefetchFile(IMAGE_PATH)]);
  expect([...(await cache.readFile(IMAGE_PATH))]).toEqual([1, 2, 3]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('on a full disk a page is shown from memory', async () => {
  const { cache } = createTestCache({ writeFile: () => Promise.reject(new Error('ENOSPC')) });
  expect(await cache.getFileUri(IMAGE_PATH)).toBe('data:image/png;base64,AQID');
});

test('over the size cap the oldest files are evicted', async () => {
  const deleteFiles = jest.fn();
  const listFiles = async () =>
    [2, 1, 3].map((time) => ({ name: `file-${time}`, byteCount: 80 * MEGABYTE, modifiedAt: time }));
  await createTestCache({ listFiles, deleteFiles }).cache.prefetchFile(IMAGE_PATH);
  expect(deleteFiles).toHaveBeenCalledWith(['file-1']);
});

import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { createLocalFileStore } from './local-file-store';

const BYTES = Uint8Array.of(1, 2, 3, 4);

test('a file range is clamped to the end of the file', async () => {
  const files = createLocalFileStore(randomUUID(), 'drafts');
  await files.writeFile('scan.jpg', BYTES);
  const bytes = await files.readFile('scan.jpg', { offset: 2, length: 100 });
  expect([...bytes!]).toEqual([3, 4]);
});

test('a failed write leaves no temporary file', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
  const files = createLocalFileStore(randomUUID(), 'drafts');
  await expect(files.writeFile('scan.jpg', BYTES)).rejects.toThrow('ENOSPC');
  expect(Paths.cache.list()).toEqual([]);
});

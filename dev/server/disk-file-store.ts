import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { FileStore } from '@/functions/src/platform/file-store';

/** Stands in for Cloud Storage. */
export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(path, bytes) {
      const filePath = join(rootDirectory, path);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, filePath);
    },
    async readFile(path) {
      try {
        return await readFile(join(rootDirectory, path));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteDirectory(directoryPath) {
      await rm(join(rootDirectory, directoryPath), { recursive: true, force: true });
    },
  };
}

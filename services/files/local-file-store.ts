import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ByteRange, CreateLocalFileStore } from './local-file-store.types';

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open();
  try {
    handle.offset = offset;
    return handle.readBytes(Math.min(length, file.size - offset));
  } finally {
    handle.close();
  }
}

export const createLocalFileStore: CreateLocalFileStore = (accountId, area) => {
  const rootDirectory = area === 'drafts' ? Paths.document : Paths.cache;
  const directory = new Directory(rootDirectory, 'accounts', accountId, area);

  /** Fills a temporary file and renames it, so that a crash leaves no partial file under `name`. */
  async function createFileAtomically(
    name: string,
    fillFile: (file: File) => void | Promise<void>,
  ): Promise<File> {
    directory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
    const targetFile = new File(directory, name);
    try {
      await fillFile(temporaryFile);
      await temporaryFile.move(targetFile, { overwrite: true });
    } catch (error) {
      // It is outside the account's directory, so neither eviction nor sign-out would delete it.
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    return targetFile;
  }

  return {
    async writeFile(name, bytes) {
      await createFileAtomically(name, (file) => file.write(bytes));
    },
    async importFile(name, sourceUri) {
      const file = await createFileAtomically(name, (copy) => new File(sourceUri).copy(copy));
      return file.size;
    },
    async readFile(name, range) {
      const file = new File(directory, name);
      if (!file.exists) return null;
      return range ? readRange(file, range) : file.bytes();
    },
    async getFileUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    async listFiles() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((item) => item instanceof File)
        .map((file) => ({
          name: file.name,
          byteCount: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    },
    async deleteFiles(names) {
      for (const name of names) {
        const file = new File(directory, name);
        if (file.exists) file.delete();
      }
    },
  };
};

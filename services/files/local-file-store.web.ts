import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { CreateLocalFileStore } from './local-file-store.types';

interface StoredFile {
  blob: Blob;
  modifiedAt: number;
}

const database = createStore('hoopoe-files-v1', 'files');

export const createLocalFileStore: CreateLocalFileStore = (accountId, area) => {
  const keyPrefix = `accounts/${accountId}/${area}/`;
  const objectUrlByName = new Map<string, string>();

  function revokeObjectUrl(name: string): void {
    const objectUrl = objectUrlByName.get(name);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlByName.delete(name);
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    await set(keyPrefix + name, { blob, modifiedAt: Date.now() } satisfies StoredFile, database);
    revokeObjectUrl(name);
  }

  async function readBlob(name: string): Promise<Blob | undefined> {
    return (await get<StoredFile>(keyPrefix + name, database))?.blob;
  }

  return {
    writeFile(name, bytes) {
      return writeBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>]));
    },
    async importFile(name, sourceUri) {
      const response = await fetch(sourceUri);
      // A picked File is only a reference to the disk, so its bytes are copied.
      const blob = new Blob([await response.arrayBuffer()]);
      await writeBlob(name, blob);
      return blob.size;
    },
    async readFile(name, range) {
      const blob = await readBlob(name);
      if (!blob) return null;
      const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },
    async getFileUri(name) {
      const blob = await readBlob(name);
      if (!blob) return null;
      const objectUrl = objectUrlByName.get(name) ?? URL.createObjectURL(blob);
      objectUrlByName.set(name, objectUrl);
      return objectUrl;
    },
    async listFiles() {
      const fileKeys = (await keys<string>(database)).filter((key) => key.startsWith(keyPrefix));
      const files = await getMany<StoredFile | undefined>(fileKeys, database);
      return files.flatMap((file, index) => {
        if (!file) return [];
        const name = fileKeys[index].slice(keyPrefix.length);
        return [{ name, byteCount: file.blob.size, modifiedAt: file.modifiedAt }];
      });
    },
    async deleteFiles(names) {
      await delMany(
        names.map((name) => keyPrefix + name),
        database,
      );
      names.forEach(revokeObjectUrl);
    },
  };
};

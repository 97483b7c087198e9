import { fromByteArray } from 'base64-js';

import { MEGABYTE } from '@/domain/limits';

import type { ApiClient } from '../api/api-client';
import type { LocalFileStore } from './local-file-store.types';

const MAX_CACHE_BYTES = 200 * MEGABYTE;
/** Eviction lists every file, so it runs only after this many new bytes. */
const EVICTION_INTERVAL_BYTES = 10 * MEGABYTE;

/** Keeps immutable API files, such as page images and PDFs, on the device. */
export interface FileCache {
  /** Resolves to a local URI for an API path, downloading the file unless it is cached. */
  getFileUri(apiPath: string): Promise<string>;
}

async function evictOldestFiles(files: LocalFileStore): Promise<void> {
  const newestFirst = (await files.listFiles()).sort((a, b) => b.modifiedAt - a.modifiedAt);
  const evictedNames: string[] = [];
  let totalBytes = 0;
  for (const file of newestFirst) {
    totalBytes += file.byteCount;
    if (totalBytes > MAX_CACHE_BYTES - EVICTION_INTERVAL_BYTES) evictedNames.push(file.name);
  }
  await files.deleteFiles(evictedNames);
}

export function createFileCache(api: ApiClient, files: LocalFileStore): FileCache {
  const pendingUriByPath = new Map<string, Promise<string>>();
  let bytesSinceEviction = EVICTION_INTERVAL_BYTES;

  async function storeFile(name: string, bytes: Uint8Array): Promise<string | null> {
    bytesSinceEviction += bytes.length;
    if (bytesSinceEviction >= EVICTION_INTERVAL_BYTES) {
      bytesSinceEviction = 0;
      await evictOldestFiles(files);
    }
    await files.writeFile(name, bytes);
    return files.getFileUri(name);
  }

  async function loadFileUri(apiPath: string): Promise<string> {
    const name = apiPath.replace(/[^\w.-]/g, '_');
    const cachedUri = await files.getFileUri(name).catch(() => null);
    if (cachedUri) return cachedUri;
    const bytes = await api.downloadFile(apiPath);
    // On a full disk the file is shown from memory.
    const storedUri = await storeFile(name, bytes).catch(() => null);
    const mimeType = apiPath.endsWith('.png') ? 'image/png' : 'application/octet-stream';
    return storedUri ?? `data:${mimeType};base64,${fromByteArray(bytes)}`;
  }

  return {
    getFileUri(apiPath) {
      const pendingUri =
        pendingUriByPath.get(apiPath) ??
        loadFileUri(apiPath).finally(() => pendingUriByPath.delete(apiPath));
      pendingUriByPath.set(apiPath, pendingUri);
      return pendingUri;
    },
  };
}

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
  /** Resolves to the file's bytes, downloading the file unless it is cached. */
  readFile(apiPath: string): Promise<Uint8Array>;
  /** Downloads the file unless it is cached. Rejects when it cannot be stored. */
  prefetchFile(apiPath: string): Promise<void>;
}

interface Download {
  bytes: Uint8Array;
  /** Null when the disk is full. */
  storedUri: string | null;
}

function getFileName(apiPath: string): string {
  return apiPath.replace(/[^\w.-]/g, '_');
}

export function createDataUri(apiPath: string, bytes: Uint8Array): string {
  const mimeType = apiPath.endsWith('.png') ? 'image/png' : 'application/octet-stream';
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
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
  const downloadByPath = new Map<string, Promise<Download>>();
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

  async function downloadAndStore(apiPath: string): Promise<Download> {
    const bytes = await api.downloadFile(apiPath);
    return { bytes, storedUri: await storeFile(getFileName(apiPath), bytes).catch(() => null) };
  }

  /** Concurrent calls for one path share a download. */
  function downloadOnce(apiPath: string): Promise<Download> {
    const download =
      downloadByPath.get(apiPath) ??
      downloadAndStore(apiPath).finally(() => downloadByPath.delete(apiPath));
    downloadByPath.set(apiPath, download);
    return download;
  }

  function findCachedUri(apiPath: string): Promise<string | null> {
    return files.getFileUri(getFileName(apiPath)).catch(() => null);
  }

  return {
    async getFileUri(apiPath) {
      const cachedUri = await findCachedUri(apiPath);
      if (cachedUri) return cachedUri;
      const { bytes, storedUri } = await downloadOnce(apiPath);
      // On a full disk the file is shown from memory.
      return storedUri ?? createDataUri(apiPath, bytes);
    },
    async readFile(apiPath) {
      const cachedBytes = await files.readFile(getFileName(apiPath)).catch(() => null);
      return cachedBytes ?? (await downloadOnce(apiPath)).bytes;
    },
    async prefetchFile(apiPath) {
      const uri = (await findCachedUri(apiPath)) ?? (await downloadOnce(apiPath)).storedUri;
      if (!uri) throw new Error(`The file ${apiPath} could not be stored`);
    },
  };
}

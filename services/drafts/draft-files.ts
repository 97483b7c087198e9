import { randomUUID } from 'expo-crypto';

import { type DraftFile, listFileIds } from '@/domain/draft/draft';

import type { LocalFileStore } from '../files/local-file-store.types';
import type { DraftStore } from './draft-store';

/** Copies the file at a camera or picker URI, which the system may delete at any time. */
export async function importDraftFile(files: LocalFileStore, uri: string): Promise<DraftFile> {
  const id = randomUUID();
  return { id, byteCount: await files.importFile(id, uri) };
}

/** Deletes the files that are at least `minAgeMs` old and that the current draft does not use. */
export async function deleteUnusedFiles(
  files: LocalFileStore,
  store: DraftStore,
  minAgeMs: number,
): Promise<void> {
  // File times come from the device's clock, so the server's is not used here.
  const maxModifiedAt = Date.now() - minAgeMs;
  const storedFiles = await files.listFiles();
  const usedIds = new Set(listFileIds(store.getState().draft));
  const unusedFiles = storedFiles.filter(
    ({ name, modifiedAt }) => !usedIds.has(name) && modifiedAt <= maxModifiedAt,
  );
  await files.deleteFiles(unusedFiles.map(({ name }) => name));
}

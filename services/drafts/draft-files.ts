import { randomUUID } from 'expo-crypto';

import { type Draft, type DraftFile, listFileIds } from '@/domain/draft/draft';

import type { LocalFileStore } from '../files/local-file-store.types';

/** Copies the file at a camera or picker URI, which the system may delete at any time. */
export async function importDraftFile(files: LocalFileStore, uri: string): Promise<DraftFile> {
  const id = randomUUID();
  return { id, byteCount: await files.importFile(id, uri) };
}

/** Deletes the files last written before `modifiedBefore` that the current draft does not use. */
export async function deleteUnusedFiles(
  files: LocalFileStore,
  getDraft: () => Draft,
  modifiedBefore: number,
): Promise<void> {
  const storedFiles = await files.listFiles();
  const usedIds = new Set(listFileIds(getDraft()));
  const unusedFiles = storedFiles.filter(
    ({ name, modifiedAt }) => !usedIds.has(name) && modifiedAt <= modifiedBefore,
  );
  await files.deleteFiles(unusedFiles.map(({ name }) => name));
}

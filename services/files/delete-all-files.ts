import type { LocalFileStore } from './local-file-store.types';

export async function deleteAllFiles(files: LocalFileStore): Promise<void> {
  const storedFiles = await files.listFiles();
  await files.deleteFiles(storedFiles.map(({ name }) => name));
}

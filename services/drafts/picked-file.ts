import { File } from 'expo-file-system';

/** Deletes the picker's copy in the cache directory, which would otherwise outlive sign-out. */
export function releasePickedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession } from '@/contexts/session-context';
import { deleteAllFiles } from '@/services/files/delete-all-files';

import { FILE_URI_QUERY_KEY } from './use-file-uri';

const BYTE_COUNT_QUERY_KEY = ['offline-byte-count'];

interface OfflineStorage {
  /** The size of the downloaded faxes. Undefined until it has been measured. */
  byteCount: number | undefined;
  /** Deletes the downloaded faxes. Drafts, list rows and unsynced edits are kept. */
  clear(): Promise<void>;
  isClearing: boolean;
}

export function useOfflineStorage(): OfflineStorage {
  const { cacheFiles, queryClient } = useSession();
  const { data: byteCount } = useQuery({
    queryKey: BYTE_COUNT_QUERY_KEY,
    queryFn: async () =>
      (await cacheFiles.listFiles()).reduce((sum, file) => sum + file.byteCount, 0),
    // A tab stays mounted, so the size is measured each time that it gains focus.
    enabled: useIsFocused(),
    networkMode: 'always',
  });
  const { mutateAsync, isPending } = useMutation({
    async mutationFn() {
      await deleteAllFiles(cacheFiles);
      await queryClient.invalidateQueries({ queryKey: BYTE_COUNT_QUERY_KEY });
      // The URIs of the deleted files are no longer valid.
      void queryClient.resetQueries({ queryKey: [FILE_URI_QUERY_KEY] });
    },
  });
  return { byteCount, clear: () => mutateAsync(), isClearing: isPending };
}

import { type UseQueryResult, skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';

export const FILE_URI_QUERY_KEY = 'file-uri';

/** Resolves an API path, such as a page's `imageUrl`, to a local URI through the file cache. */
export function useFileUri(apiPath: string | null): UseQueryResult<string> {
  const { fileCache } = useSession();
  return useQuery({
    queryKey: [FILE_URI_QUERY_KEY, apiPath],
    queryFn: apiPath === null ? skipToken : () => fileCache.getFileUri(apiPath),
    staleTime: Infinity,
    // A cached file needs no connection, and a failed download is repeated on reconnecting.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

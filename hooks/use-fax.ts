import { useEffect } from 'react';

import { useQuery } from '@tanstack/react-query';

import { useArchive } from '@/contexts/archive-context';
import { useSession } from '@/contexts/session-context';
import { ApiError, hasErrorCode } from '@/domain/api/errors';
import type { Fax } from '@/domain/models/fax';
import { getFaxVersion, loadFax, prefetchFaxFiles } from '@/services/archive/fax-cache';
import { ignoreError } from '@/utils/ignore-error';

import { useEntry, useEntryState } from './use-entries';
import { useIsOnline } from './use-is-online';

interface FaxResult {
  /** May be present beside `error`, when the cached copy could not be brought up to date. */
  fax: Fax | undefined;
  /** `not_found` once the fax is deleted, on any device. */
  error: Error | null;
  refetch(): void;
}

/** A sent or received fax that follows its entry. Opening it makes it available offline. */
export function useFax(faxId: string): FaxResult {
  const session = useSession();
  const { store } = useArchive();
  const isOnline = useIsOnline();
  const isRestored = useEntryState((state) => state.isRestored);
  const entry = useEntry(faxId);

  const query = useQuery<Fax>({
    queryKey: ['fax', faxId, entry && getFaxVersion(entry)],
    queryFn: ({ client, queryKey }) =>
      loadFax(session, store, faxId, (outdatedFax) => client.setQueryData(queryKey, outdatedFax)),
    enabled: isRestored && !entry?.deleted,
    placeholderData: (previousFax) => (previousFax?.entry.id === faxId ? previousFax : undefined),
    networkMode: 'always',
    refetchOnReconnect: true,
    ...(!isOnline && { retry: false }),
  });

  const document = query.data?.document;
  useEffect(() => {
    if (document && isOnline) prefetchFaxFiles(session, { document }).catch(ignoreError);
  }, [session, document, isOnline]);

  const refetch = (): void => void query.refetch();
  if (entry?.deleted || hasErrorCode(query.error, 'not_found', 'invalid_request')) {
    return {
      fax: undefined,
      error: new ApiError('not_found', `No fax has the id ${faxId}`),
      refetch,
    };
  }
  const fax = query.data && entry ? ({ ...query.data, entry } as Fax) : query.data;
  return { fax, error: query.error, refetch };
}

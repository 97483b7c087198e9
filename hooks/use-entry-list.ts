import { useState } from 'react';

import { useMutation, useQuery } from '@tanstack/react-query';

import { useArchive } from '@/contexts/archive-context';
import { useSession } from '@/contexts/session-context';
import { createEntryFilter } from '@/domain/archive/filters';
import { getFiltersKey } from '@/domain/archive/paging';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import type { ArchiveFilters, Entry } from '@/domain/models/entry';
import { loadNextPage, refreshEntries } from '@/services/archive/entry-sync';
import { findLoadedRange, isInRange } from '@/services/archive/loaded-ranges';

import { useEntryState } from './use-entries';
import { useIsOnline } from './use-is-online';
import { showErrorToast } from './use-toast-store';

export interface EntryList {
  /** The rows loaded without a gap or, while the server is unreachable, all `cachedEntries`. */
  entries: Entry[];
  /** Every matching entry on the device. */
  cachedEntries: Entry[];
  /** The state of the rows that follow `entries`. */
  status: 'complete' | 'loading' | 'offline' | 'error';
  /** No row from this time on is missing. Null when that holds for no time, or for all. */
  loadedSince: number | null;
  error: Error | null;
  loadMore(): void;
  retry(): void;
  refresh(): void;
  isRefreshing: boolean;
}

/** Pages through `listFaxes`, starting where the rows already on the device end. */
export function useEntryList(filters: ArchiveFilters): EntryList {
  const { api } = useSession();
  const { store } = useArchive();
  const isOnline = useIsOnline();
  const isRestored = useEntryState((state) => state.isRestored);
  const range = useEntryState((state) => findLoadedRange(state.ranges, filters));
  const cachedEntries = useEntryState((state) => state.entries).filter(createEntryFilter(filters));
  const loadedEntries = cachedEntries.filter((entry) => isInRange(entry, range));

  const isComplete = range?.lastKey === null;
  const nextPageKey = `${getFiltersKey(filters)}/${range?.lastKey?.id}`;
  const [requestedPageKey, setRequestedPageKey] = useState<string | null>(null);
  const isNextPageNeeded =
    loadedEntries.length < ARCHIVE_PAGE_SIZE || requestedPageKey === nextPageKey;
  const { error, refetch } = useQuery({
    queryKey: ['entry-page', nextPageKey],
    // The page goes into the entry store, which moves `nextPageKey` on.
    queryFn: () => loadNextPage(api, store, filters).then(() => null),
    enabled: isRestored && !isComplete && isNextPageNeeded,
  });
  const { mutate: refresh, isPending: isRefreshing } = useMutation({
    mutationFn: () => refreshEntries(api, store, filters),
    onError: showErrorToast,
  });

  let status: EntryList['status'] = 'loading';
  if (isComplete) status = 'complete';
  else if (isRestored && !isOnline) status = 'offline';
  else if (error) status = 'error';

  return {
    entries: status === 'loading' ? loadedEntries : cachedEntries,
    cachedEntries,
    status,
    loadedSince: range?.lastKey?.createdAt ?? null,
    error,
    loadMore: () => setRequestedPageKey(nextPageKey),
    retry: () => void refetch(),
    refresh: () => refresh(),
    isRefreshing,
  };
}

import { encodeCursor } from '@/domain/archive/paging';
import { MINUTE_MS } from '@/domain/limits';
import type { ArchiveFilters } from '@/domain/models/entry';

import type { ApiClient } from '../api/api-client';
import { type EntryDatabase, MICROS_PER_MS } from './entry-database';
import type { EntryStore } from './entry-store';
import { LIVE_JOB_FILTERS, NO_FILTERS } from './list-filters';
import { type LoadedRange, findLoadedRange, isInRange } from './loaded-ranges';

/** `updatedAt` is the time of the request, so a write can commit after a later-stamped one. */
const LISTENER_OVERLAP_MICROS = MINUTE_MS * MICROS_PER_MS;
const MAX_UNREAD_COUNT = 500;

function getRange(store: EntryStore, filters: ArchiveFilters): LoadedRange | null {
  return findLoadedRange(store.getState().ranges, filters);
}

export async function loadNextPage(
  api: ApiClient,
  store: EntryStore,
  filters: ArchiveFilters,
): Promise<void> {
  const lastKey = getRange(store, filters)?.lastKey;
  const cursor = lastKey && encodeCursor(lastKey, filters);
  store.addPage(filters, await api.call('listFaxes', { cursor, filters }));
}

/** Reloads the first page, and continues until it meets the known rows, so that no gap remains. */
export async function refreshEntries(
  api: ApiClient,
  store: EntryStore,
  filters: ArchiveFilters,
  cursor?: string,
): Promise<void> {
  const page = await api.call('listFaxes', { cursor, filters });
  const lastEntry = page.entries.at(-1);
  const hasGap =
    lastEntry && !store.getEntry(lastEntry.id) && isInRange(lastEntry, getRange(store, filters));
  if (hasGap && page.nextCursor) await refreshEntries(api, store, filters, page.nextCursor);
  store.addPage(filters, page);
}

/** Loads what the device keeps whichever list is opened: the newest page and every live job. */
export async function loadInitialEntries(api: ApiClient, store: EntryStore): Promise<void> {
  if (!getRange(store, NO_FILTERS)) await loadNextPage(api, store, NO_FILTERS);
  while (getRange(store, LIVE_JOB_FILTERS)?.lastKey !== null) {
    await loadNextPage(api, store, LIVE_JOB_FILTERS);
  }
}

/** Loads the unread entries of the whole account once. The listener then keeps them current. */
export async function loadUnreadEntries(database: EntryDatabase, store: EntryStore): Promise<void> {
  if (store.getState().hasAllUnreadEntries) return;
  const entries = await database.listUnreadEntries(MAX_UNREAD_COUNT);
  store.mergeEntries(entries, { hasAllUnreadEntries: entries.length < MAX_UNREAD_COUNT });
}

/** Merges every change since the last sync until `signal` aborts. Rejects if the listener fails. */
export function followChanges(
  database: EntryDatabase,
  store: EntryStore,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const { syncedAtMicros } = store.getState();
    if (syncedAtMicros === null || signal.aborted) return resolve();

    let newestMicros = syncedAtMicros;
    const unsubscribe = database.observeChanges(syncedAtMicros - LISTENER_OVERLAP_MICROS, {
      onChanges(entries, isCurrent) {
        for (const entry of entries) newestMicros = Math.max(newestMicros, entry.updatedAtMicros);
        store.mergeEntries(entries, isCurrent ? { syncedAtMicros: newestMicros } : {});
      },
      onError(error) {
        unsubscribe();
        reject(error);
      },
    });
    signal.addEventListener('abort', () => {
      unsubscribe();
      resolve();
    });
  });
}

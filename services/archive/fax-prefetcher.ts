import { hasErrorCode } from '@/domain/api/errors';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import type { EntryStatus } from '@/domain/models/entry';

import type { Session } from '../session';
import type { EntryStore } from './entry-store';
import { loadFax, prefetchFaxFiles } from './fax-cache';

/** Returns a task that makes the newest faxes available offline. */
export function createFaxPrefetcher(
  session: Session,
  store: EntryStore,
  signal: AbortSignal,
): () => Promise<void> {
  // Keyed on the status, so that the page progress of a call causes no requests.
  const prefetchedStatusById = new Map<string, EntryStatus>();

  return async function prefetchNewestFaxes() {
    for (const { id, status } of store.getState().entries.slice(0, ARCHIVE_PAGE_SIZE)) {
      if (signal.aborted) return;
      if (prefetchedStatusById.get(id) === status) continue;
      try {
        await prefetchFaxFiles(session, await loadFax(session, store, id));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      prefetchedStatusById.set(id, status);
    }
  };
}

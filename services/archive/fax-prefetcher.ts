import { hasErrorCode } from '@/domain/api/errors';
import { ARCHIVE_PAGE_SIZE } from '@/domain/limits';
import type { Entry } from '@/domain/models/entry';

import type { Session } from '../session';
import type { EntryStore } from './entry-store';
import { getFaxVersion, loadFax, prefetchFaxFiles } from './fax-cache';

/** Stays the same throughout a call, so that its page progress causes no requests. */
function getPrefetchKey(entry: Entry): string {
  return entry.status === 'sending' ? entry.status : String(getFaxVersion(entry));
}

/** Returns a task that makes the newest faxes available offline. */
export function createFaxPrefetcher(
  session: Session,
  store: EntryStore,
  signal: AbortSignal,
): () => Promise<void> {
  const prefetchedKeyById = new Map<string, string>();

  return async function prefetchNewestFaxes() {
    for (const entry of store.getState().entries.slice(0, ARCHIVE_PAGE_SIZE)) {
      if (signal.aborted) return;
      const key = getPrefetchKey(entry);
      if (prefetchedKeyById.get(entry.id) === key) continue;
      try {
        await prefetchFaxFiles(session, await loadFax(session, store, entry.id));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      prefetchedKeyById.set(entry.id, key);
    }
  };
}

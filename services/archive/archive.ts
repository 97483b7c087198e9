import { onlineManager } from '@tanstack/react-query';

import type { Entry } from '@/domain/models/entry';
import type { Fax } from '@/domain/models/fax';
import { ignoreError } from '@/utils/ignore-error';

import type { Session } from '../session';
import { createBackgroundTask } from './background-task';
import type { EntryDatabase } from './entry-database';
import { createEntryStorage } from './entry-storage';
import { type EntryEdit, type EntryStore, createEntryStore } from './entry-store';
import { followChanges, loadInitialEntries, loadUnreadEntries } from './entry-sync';
import { deleteCachedFax, loadFax } from './fax-cache';
import { createFaxPrefetcher } from './fax-prefetcher';
import { addPendingEdit, readPendingEdits, sendPendingEdits } from './pending-edits';

/** One account's faxes on this device. */
export interface Archive extends Pick<EntryStore, 'subscribeToChanges'> {
  store: EntryStore;
  /** Restores the device's copy and keeps it in sync. Returns the function that stops it. */
  start(): () => void;
  /** Shows an entry from an API response without waiting for the listener. */
  putEntry(entry: Entry): void;
  /** Takes effect at once, and reaches the server when there is a connection. */
  editEntry(faxId: string, edit: EntryEdit): void;
  loadFax(faxId: string): Promise<Fax>;
  deleteFax(faxId: string): Promise<void>;
  restoreFax(faxId: string): Promise<void>;
}

export function createArchive(
  session: Session,
  openDatabase: () => Promise<EntryDatabase>,
): Archive {
  const { api, values } = session;
  const store = createEntryStore();
  const storage = createEntryStorage(values);

  async function restoreEntries(): Promise<void> {
    const [{ entries, ...syncState }, pendingEdits] = await Promise.all([
      storage.readEntries(),
      readPendingEdits(values),
    ]);
    if (store.getState().isRestored) return;
    store.mergeEntries(entries, { ...syncState, pendingEdits, isRestored: true });
  }

  function startTasks(signal: AbortSignal): void {
    if (signal.aborted) return;
    const createNetworkTask = (task: () => Promise<void>): (() => void) =>
      createBackgroundTask(signal, async () => {
        if (onlineManager.isOnline()) await task();
      });
    // Firestore is read only after the first page, whose read time is where the listener starts.
    const createDatabaseTask = (task: (database: EntryDatabase) => Promise<void>): (() => void) =>
      createNetworkTask(async () => {
        if (store.getState().syncedAtMicros !== null) await task(await openDatabase());
      });

    const requestSave = createBackgroundTask(signal, () => storage.writeEntries(store.getState()));
    const requestPrefetch = createNetworkTask(createFaxPrefetcher(session, store, signal));
    const requestEditUpload = createDatabaseTask((database) =>
      sendPendingEdits(values, store, database),
    );
    const networkTasks = [
      createNetworkTask(() => loadInitialEntries(api, store)),
      createDatabaseTask((database) => followChanges(database, store, signal)),
      createDatabaseTask((database) => loadUnreadEntries(database, store)),
      requestEditUpload,
      requestPrefetch,
    ];
    const requestSync = (): void => networkTasks.forEach((requestRun) => requestRun());

    const subscriptions = [
      onlineManager.subscribe(requestSync),
      store.subscribe((state, previous) => {
        requestSave();
        if (previous.syncedAtMicros === null && state.syncedAtMicros !== null) requestSync();
        if (state.entries !== previous.entries) requestPrefetch();
        if (state.pendingEdits !== previous.pendingEdits) requestEditUpload();
      }),
      store.subscribeToChanges((entry) => {
        if (entry.deleted) deleteCachedFax(session, entry.id).catch(ignoreError);
      }),
    ];
    signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
    requestSync();
  }

  /** The version step outranks responses in flight, and is outranked by the server's own write. */
  function setDeleted(faxId: string, deleted: boolean): void {
    const entry = store.getEntry(faxId);
    if (!entry || entry.deleted === deleted) return;
    store.mergeEntries([{ ...entry, deleted, updatedAtMicros: entry.updatedAtMicros + 1 }]);
  }

  return {
    store,
    subscribeToChanges: store.subscribeToChanges,
    start() {
      const controller = new AbortController();
      void restoreEntries().then(() => startTasks(controller.signal));
      return () => controller.abort();
    },
    putEntry: (entry) => store.mergeEntries([entry]),
    editEntry: (faxId, edit) => addPendingEdit(values, store, faxId, edit),
    loadFax: (faxId) => loadFax(session, store, faxId),
    async deleteFax(faxId) {
      await api.call('deleteItem', { kind: 'fax', id: faxId });
      setDeleted(faxId, true);
    },
    async restoreFax(faxId) {
      await api.call('restoreFax', { faxId });
      setDeleted(faxId, false);
    },
  };
}

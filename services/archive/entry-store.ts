import { replaceEqualDeep } from '@tanstack/react-query';
import { type StoreApi, createStore } from 'zustand/vanilla';

import type { CallResponse } from '@/domain/api/calls';
import { compareEntries, decodeCursor } from '@/domain/archive/paging';
import type { ArchiveFilters, Entry } from '@/domain/models/entry';

import { type LoadedRange, addLoadedRange } from './loaded-ranges';

export type EntryEdit = Partial<Pick<Entry, 'read' | 'note'>>;
export type EntryChangeListener = (entry: Entry, previous: Entry | undefined) => void;

export interface SyncState {
  ranges: LoadedRange[];
  /** The entries reflect every write up to this Firestore time. Null before the first page. */
  syncedAtMicros: number | null;
  hasAllUnreadEntries: boolean;
}

export interface EntryState extends SyncState {
  /** False until the device's copy has been read. */
  isRestored: boolean;
  /** Each entry as the server last reported it, including tombstones. */
  serverEntries: ReadonlyMap<string, Entry>;
  /** Edits that the server has not confirmed, by fax id. */
  pendingEdits: ReadonlyMap<string, EntryEdit>;
  /** What the lists show: newest first, with pending edits and without tombstones. */
  entries: Entry[];
}

/** Holds each known entry once. Every list is a filter over it, so no two lists can disagree. */
export interface EntryStore extends StoreApi<EntryState> {
  getEntry(faxId: string): Entry | undefined;
  /** Keeps the newer version of each entry, and applies `stateChanges` in the same update. */
  mergeEntries(entries: Entry[], stateChanges?: Partial<EntryState>): void;
  /** `page` must be the first page, or start inside the loaded range of `filters`. */
  addPage(filters: ArchiveFilters, page: CallResponse<'listFaxes'>): void;
  /** Reports entries that were written since the last session, but not older ones being paged in. */
  subscribeToChanges(listener: EntryChangeListener): () => void;
}

function listVisibleEntries({ serverEntries, pendingEdits }: EntryState): Entry[] {
  return [...serverEntries.values()]
    .filter((entry) => !entry.deleted)
    .map((entry) =>
      pendingEdits.has(entry.id) ? { ...entry, ...pendingEdits.get(entry.id) } : entry,
    )
    .sort(compareEntries);
}

function isNewerVersion(entry: Entry, previous: Entry | undefined): boolean {
  if (!previous) return true;
  const isEqual = replaceEqualDeep(previous, entry) === previous;
  return !isEqual && entry.updatedAtMicros >= previous.updatedAtMicros;
}

export function createEntryStore(): EntryStore {
  const store = createStore<EntryState>(() => ({
    isRestored: false,
    serverEntries: new Map(),
    pendingEdits: new Map(),
    entries: [],
    ranges: [],
    syncedAtMicros: null,
    hasAllUnreadEntries: false,
  }));
  const changeListeners = new Set<EntryChangeListener>();
  let firstSyncedAtMicros: number | null = null;

  function mergeEntries(entries: Entry[], stateChanges: Partial<EntryState> = {}): void {
    const previousEntries = store.getState().serverEntries;
    const newEntries = entries.filter((entry) =>
      isNewerVersion(entry, previousEntries.get(entry.id)),
    );
    const serverEntries = new Map(previousEntries);
    for (const entry of newEntries) serverEntries.set(entry.id, entry);

    const state = { ...store.getState(), ...stateChanges, serverEntries };
    const hasVisibleChange = newEntries.length > 0 || stateChanges.pendingEdits !== undefined;
    store.setState(hasVisibleChange ? { ...state, entries: listVisibleEntries(state) } : state);

    for (const entry of newEntries) {
      const previous = previousEntries.get(entry.id);
      if (previous || entry.updatedAtMicros > (firstSyncedAtMicros ?? Infinity)) {
        changeListeners.forEach((listener) => listener(entry, previous));
      }
    }
    firstSyncedAtMicros ??= state.syncedAtMicros;
  }

  return {
    ...store,
    mergeEntries,
    getEntry: (faxId) => store.getState().serverEntries.get(faxId),
    addPage(filters, { entries, nextCursor, readTimeMicros }) {
      const { ranges, syncedAtMicros } = store.getState();
      const lastKey = nextCursor === null ? null : decodeCursor(nextCursor, filters);
      mergeEntries(entries, {
        ranges: addLoadedRange(ranges, { filters, lastKey }),
        // Only the listener advances this, because a page says nothing of entries outside it.
        syncedAtMicros: syncedAtMicros ?? readTimeMicros,
      });
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => void changeListeners.delete(listener);
    },
  };
}

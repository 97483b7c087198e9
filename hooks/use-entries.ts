import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useArchive } from '@/contexts/archive-context';
import type { Entry, ReceivedEntry, SentEntry } from '@/domain/models/entry';
import type { EntryState } from '@/services/archive/entry-store';

interface UnreadEntries {
  receivedFaxes: ReceivedEntry[];
  failedJobs: SentEntry[];
}

/** Renders again only when the selected value differs by a shallow comparison. */
export function useEntryState<Value>(selectValue: (state: EntryState) => Value): Value {
  return useStore(useArchive().store, useShallow(selectValue));
}

/** The fax's live entry, which may be a tombstone, if the device has it. */
export function useEntry(faxId: string): Entry | undefined {
  return useEntryState(({ serverEntries, pendingEdits }) => {
    const entry = serverEntries.get(faxId);
    return entry && { ...entry, ...pendingEdits.get(faxId) };
  });
}

/** Covers the whole account, not only the loaded pages. Newest first. */
export function useUnreadEntries(): UnreadEntries {
  const unreadEntries = useEntryState(({ entries }) => entries.filter((entry) => !entry.read));
  return {
    receivedFaxes: unreadEntries.filter((entry) => entry.direction === 'received'),
    failedJobs: unreadEntries.filter((entry): entry is SentEntry => entry.status === 'failed'),
  };
}

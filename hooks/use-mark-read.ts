import { useEffect, useEffectEvent } from 'react';

import { useIsFocused } from 'expo-router';

import { useArchive } from '@/contexts/archive-context';
import type { Entry } from '@/domain/models/entry';

/** Marks a fax as read when it comes into view or changes status there, so "Mark as unread" holds. */
export function useMarkRead(entry: Entry | undefined): void {
  const archive = useArchive();
  const isFocused = useIsFocused();
  const markRead = useEffectEvent(() => {
    if (entry && !entry.read) archive.editEntry(entry.id, { read: true });
  });
  useEffect(() => {
    if (isFocused) markRead();
  }, [entry?.id, entry?.status, isFocused]);
}

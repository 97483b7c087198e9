import { useEffect, useState } from 'react';

import { useArchive } from '@/contexts/archive-context';
import { type FaxEvent, createEventDetector } from '@/domain/fax-events';
import type { Entry } from '@/domain/models/entry';
import { markServerTime } from '@/services/server-clock';

import { useUnreadEntries } from './use-entries';

export interface FaxNotice {
  event: FaxEvent;
  entry: Entry;
  /** Above 1 when the notice stands for several failures, of which `entry` is the newest. */
  faxCount: number;
  dismiss(): void;
}

/** The in-app banner to show: the newest live event, or else failures from before the launch. */
export function useFaxNotice(shouldShowLiveEvents: boolean): FaxNotice | null {
  const archive = useArchive();
  const { failedJobs } = useUnreadEntries();
  const [getLaunchTime] = useState(markServerTime);
  const [liveEvent, setLiveEvent] = useState<Pick<FaxNotice, 'event' | 'entry'> | null>(null);
  const [announcedFailureIds, setAnnouncedFailureIds] = useState<string[]>([]);

  useEffect(() => {
    if (!shouldShowLiveEvents) return;
    const detectEvent = createEventDetector(markServerTime());
    return archive.subscribeToChanges((entry) => {
      const event = detectEvent(entry);
      if (!event) return;
      // A failure needs the user's action, so another fax's success does not replace its banner.
      setLiveEvent((current) =>
        current?.event === 'failed' && event !== 'failed' && current.entry.id !== entry.id
          ? current
          : { event, entry },
      );
    });
  }, [archive, shouldShowLiveEvents]);

  if (liveEvent) return { ...liveEvent, faxCount: 1, dismiss: () => setLiveEvent(null) };

  const earlierFailures = failedJobs.filter(
    ({ id, finishedAt }) =>
      (finishedAt ?? 0) < getLaunchTime() && !announcedFailureIds.includes(id),
  );
  if (earlierFailures.length === 0) return null;
  return {
    event: 'failed',
    entry: earlierFailures[0],
    faxCount: earlierFailures.length,
    dismiss: () => setAnnouncedFailureIds(failedJobs.map(({ id }) => id)),
  };
}

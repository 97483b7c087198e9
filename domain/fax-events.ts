import type { Entry } from './models/entry';

export type FaxEvent = 'received' | 'delivered' | 'failed';

function getLatestEvent(entry: Entry): { event: FaxEvent; time: number } | null {
  if (entry.deleted) return null;
  if (entry.direction === 'received')
    return entry.read ? null : { event: 'received', time: entry.createdAt };
  const { status, finishedAt } = entry;
  if (finishedAt === null || (status !== 'delivered' && status !== 'failed')) return null;
  return { event: status, time: finishedAt };
}

/**
 * Returns a function that reports each event once, however often its entry is seen. Events before
 * `getStartTime()` are not reported. A resent job that fails again is a new event.
 */
export function createEventDetector(getStartTime: () => number): (entry: Entry) => FaxEvent | null {
  const reportedKeys = new Set<string>();
  return (entry) => {
    const latest = getLatestEvent(entry);
    if (!latest || latest.time < getStartTime()) return null;
    const key = `${entry.id}/${latest.time}`;
    if (reportedKeys.has(key)) return null;
    reportedKeys.add(key);
    return latest.event;
  };
}

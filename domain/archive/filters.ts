import { deliveryStatusSchema } from '../models/delivery';
import {
  type ArchiveFilters,
  type Entry,
  type EntryStatus,
  entryStatusSchema,
  receivedStatusSchema,
} from '../models/entry';
import { matchesSearchToken, parseSearchToken } from './search-tokens';

export const STATUSES_BY_DIRECTION: Record<Entry['direction'], EntryStatus[]> = {
  sent: deliveryStatusSchema.options,
  received: receivedStatusSchema.options,
};

/** The canonical form of ArchiveFilters: equivalent filters normalize to equal values. */
export interface NormalizedFilters {
  /** Each status implies a direction, so this also expresses the direction filter. */
  statuses: EntryStatus[];
  fromTime: number | null;
  toTime: number | null;
  searchToken: string | null;
}

export function normalizeFilters(filters: ArchiveFilters): NormalizedFilters {
  const statuses = filters.direction
    ? STATUSES_BY_DIRECTION[filters.direction]
    : entryStatusSchema.options;
  return {
    statuses: statuses.filter((status) => filters.statuses?.includes(status) ?? true),
    fromTime: filters.fromTime ?? null,
    toTime: filters.toTime ?? null,
    searchToken: parseSearchToken(filters.search),
  };
}

/** Returns a predicate that selects exactly the entries that `listFaxes` returns for `filters`. */
export function createEntryFilter(filters: ArchiveFilters): (entry: Entry) => boolean {
  const { statuses, fromTime, toTime, searchToken } = normalizeFilters(filters);
  return (entry) =>
    !entry.deleted &&
    statuses.includes(entry.status) &&
    (fromTime === null || entry.createdAt >= fromTime) &&
    (toTime === null || entry.createdAt < toTime) &&
    (searchToken === null ||
      entry.numbers.some((number) => matchesSearchToken(number, searchToken)));
}

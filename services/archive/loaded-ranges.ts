import { normalizeFilters } from '@/domain/archive/filters';
import { type EntrySortKey, compareEntries, getFiltersKey } from '@/domain/archive/paging';
import type { ArchiveFilters } from '@/domain/models/entry';

/** States that the device has every entry that matches `filters`, from the newest to `lastKey`. */
export interface LoadedRange {
  filters: ArchiveFilters;
  /** Null when the range reaches the oldest entry. */
  lastKey: EntrySortKey | null;
}

/** Returns true when every entry that matches `inner` also matches `outer`. */
function includesFilters(outer: ArchiveFilters, inner: ArchiveFilters): boolean {
  const outerFilters = normalizeFilters(outer);
  const innerFilters = normalizeFilters(inner);
  return (
    innerFilters.statuses.every((status) => outerFilters.statuses.includes(status)) &&
    (outer.fromTime ?? 0) <= (inner.fromTime ?? 0) &&
    (outer.toTime ?? Infinity) >= (inner.toTime ?? Infinity) &&
    [null, innerFilters.searchToken].includes(outerFilters.searchToken)
  );
}

export function isInRange(key: EntrySortKey, range: LoadedRange | null): boolean {
  return range !== null && (range.lastKey === null || compareEntries(key, range.lastKey) <= 0);
}

/** Returns how far `filters` is loaded, counting pages that were loaded with broader filters. */
export function findLoadedRange(
  ranges: LoadedRange[],
  filters: ArchiveFilters,
): LoadedRange | null {
  const { fromTime = 0, toTime = Infinity } = filters;
  let longestRange: LoadedRange | null = null;
  for (const { lastKey } of ranges.filter((range) => includesFilters(range.filters, filters))) {
    if (lastKey === null || lastKey.createdAt < fromTime) return { filters, lastKey: null };
    if (lastKey.createdAt < toTime && !isInRange(lastKey, longestRange)) {
      longestRange = { filters, lastKey };
    }
  }
  return longestRange;
}

export function addLoadedRange(ranges: LoadedRange[], newRange: LoadedRange): LoadedRange[] {
  const { filters, lastKey } = newRange;
  if (lastKey && isInRange(lastKey, findLoadedRange(ranges, filters))) return ranges;
  const filtersKey = getFiltersKey(filters);
  return [...ranges.filter((range) => getFiltersKey(range.filters) !== filtersKey), newRange];
}

/** Shortens each range that extends past `lastKey`. */
export function truncateRanges(
  ranges: LoadedRange[],
  { createdAt, id }: EntrySortKey,
): LoadedRange[] {
  const lastKey = { createdAt, id };
  return ranges.map((range) => (isInRange(lastKey, range) ? { ...range, lastKey } : range));
}

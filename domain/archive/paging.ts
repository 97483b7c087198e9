import * as z from 'zod/v3';

import { ApiError } from '../api/errors';
import type { ArchiveFilters, Entry } from '../models/entry';
import { epochMsSchema, idSchema } from '../models/primitives';
import { normalizeFilters } from './filters';

export type EntrySortKey = Pick<Entry, 'createdAt' | 'id'>;

const CURSOR_VERSION = '1';
const CURSOR_SEPARATOR = ':';

const cursorPartsSchema = z.tuple([
  z.literal(CURSOR_VERSION),
  z.string().regex(/^\d+$/).transform(Number).pipe(epochMsSchema),
  idSchema,
  z.string(),
]);

/** Orders newest first. Ties order by id in descending byte order, as Firestore does. */
export function compareEntries(first: EntrySortKey, second: EntrySortKey): number {
  if (first.createdAt !== second.createdAt) return second.createdAt - first.createdAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

/** Returns the same string for filters that select the same entries. */
export function getFiltersKey(filters: ArchiveFilters): string {
  const { statuses, fromTime, toTime, searchToken } = normalizeFilters(filters);
  return [statuses.join(), fromTime, toTime, searchToken].map(String).join('/');
}

/** Returns the cursor of the page that follows `lastEntry`. It is valid only with `filters`. */
export function encodeCursor(lastEntry: EntrySortKey, filters: ArchiveFilters): string {
  const parts = [CURSOR_VERSION, lastEntry.createdAt, lastEntry.id, getFiltersKey(filters)];
  return parts.join(CURSOR_SEPARATOR);
}

/** Throws `invalid_cursor` when `cursor` is malformed or was encoded for other filters. */
export function decodeCursor(cursor: string, filters: ArchiveFilters): EntrySortKey {
  const result = cursorPartsSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) {
    throw new ApiError('invalid_cursor', 'cursor is malformed; pass the nextCursor of a response');
  }
  const [, createdAt, id, filtersKey] = result.data;
  if (filtersKey !== getFiltersKey(filters)) {
    throw new ApiError('invalid_cursor', 'cursor belongs to other filters; omit it to start over');
  }
  return { createdAt, id };
}
